import truncate from "lodash/truncate";

import type { ImportRow, SkippedRow, SkipReason } from "./types";

const MAX_VALUE_LENGTH = 40;
/** `truncate` splits its whole input into symbols, which is slow for a cell of megabytes. */
const MAX_INSPECTED_LENGTH = 1000;

export function createSkippedRow(lineNumber: number, reason: SkipReason, cell: string): SkippedRow {
  const singleLine = cell.slice(0, MAX_INSPECTED_LENGTH).replace(/\s+/g, " ");
  const value = truncate(singleLine, { length: MAX_VALUE_LENGTH, omission: "…" });
  return { lineNumber, reason, value };
}

export function isSkippedRow(row: ImportRow | SkippedRow): row is SkippedRow {
  return "reason" in row;
}
