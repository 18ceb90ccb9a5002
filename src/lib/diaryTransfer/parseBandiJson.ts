import get from "lodash/get";
import partition from "lodash/partition";
import * as z from "zod";

import { clientIdSchema, importedEntrySchema } from "@bandi/domain";

import { EXPORT_FORMAT, EXPORT_VERSION } from "./exportFormat";
import { createSkippedRow, isSkippedRow } from "./skippedRows";
import { DiaryFileError, type ImportRow, type ParsedDiary, type SkippedRow } from "./types";

/** More than ten entries a day for fifty years. */
const MAX_JSON_ENTRY_COUNT = 200_000;

const envelopeSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.number(),
  entries: z.unknown().optional(),
});
const exportedEntrySchema = importedEntrySchema
  .omit({ sourceKey: true, originalEntryId: true })
  .extend({ id: clientIdSchema });

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    // The cause is dropped, because the message of a SyntaxError quotes the text.
    throw new DiaryFileError("unreadable-file", `text is not JSON with format ${EXPORT_FORMAT}`);
  }
}

function formatInvalidValue(item: unknown, error: z.ZodError): string {
  const path = error.issues[0]?.path ?? [];
  const value: unknown = path.length === 0 ? item : get(item, path, "");
  return typeof value === "string" ? value : JSON.stringify(value);
}

function parseEntry(item: unknown, lineNumber: number, now: number): ImportRow | SkippedRow {
  const result = exportedEntrySchema.safeParse(item);
  if (!result.success) {
    return createSkippedRow(lineNumber, "invalid-entry", formatInvalidValue(item, result.error));
  }

  const { id, localDate, createdAt, emotion, body, hashtags } = result.data;
  if (createdAt > now) return createSkippedRow(lineNumber, "future-date", localDate);

  return {
    lineNumber,
    sourceKey: `bandi:${id}`,
    originalEntryId: id,
    localDate,
    createdAt,
    mood: emotion,
    emotion,
    text: body,
    hashtags,
  };
}

function skipRepeatedIds(rows: (ImportRow | SkippedRow)[]): (ImportRow | SkippedRow)[] {
  const sourceKeys = new Set<string>();
  return rows.map((row) => {
    if (isSkippedRow(row)) return row;
    if (sourceKeys.has(row.sourceKey)) {
      return createSkippedRow(row.lineNumber, "invalid-entry", row.originalEntryId ?? "");
    }
    sourceKeys.add(row.sourceKey);
    return row;
  });
}

export function parseBandiJson(text: string, now: number): ParsedDiary {
  const { version, entries } = parseEnvelope(text);
  if (version !== EXPORT_VERSION) {
    const message = `expected version ${EXPORT_VERSION}, received ${version}`;
    throw new DiaryFileError("unsupported-version", message, { value: String(version) });
  }
  if (!Array.isArray(entries)) {
    throw new DiaryFileError("unreadable-file", "entries is not an array");
  }
  if (entries.length > MAX_JSON_ENTRY_COUNT) {
    const message = `entry count ${entries.length} is above ${MAX_JSON_ENTRY_COUNT}`;
    throw new DiaryFileError("too-many-rows", message, { limit: MAX_JSON_ENTRY_COUNT });
  }

  const results = entries.map((item, index) => parseEntry(item, index + 1, now));
  const [skippedRows, rows] = partition(skipRepeatedIds(results), isSkippedRow);
  return { source: "bandi", rows, skippedRows, moods: [] };
}
