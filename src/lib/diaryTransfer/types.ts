import type { Emotion, LocalDate } from "@bandi/domain";

/** One row of a Daylio CSV, or one entry of a Bandi export. */
export interface ImportRow {
  /** The physical line on which the row starts, or the 1-based entry index in JSON. */
  lineNumber: number;
  sourceKey: string;
  originalEntryId: string | null;
  localDate: LocalDate;
  createdAt: number;
  /** The `name` of one of the diary's `moods`. In a Bandi export, the emotion. */
  mood: string;
  /** Null where the user chooses the emotion for `mood`. */
  emotion: Emotion | null;
  /** Normalized, but possibly longer than `MAX_ENTRY_LENGTH`. */
  text: string;
  hashtags: string[];
}

export type SkipReason =
  | "invalid-date"
  | "future-date"
  | "invalid-time"
  | "missing-mood"
  | "malformed-row"
  | "invalid-entry";

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The offending cell, shortened. It may be empty, and it may hold diary text: never log it. */
  value: string;
}

export interface MoodSummary {
  name: string;
  rowCount: number;
  suggestedEmotion: Emotion | null;
}

export interface ParsedDiary {
  source: "bandi" | "daylio";
  /** In file order. Empty if every row was skipped. */
  rows: ImportRow[];
  skippedRows: SkippedRow[];
  /** Most frequent first. Empty for a Bandi export. */
  moods: MoodSummary[];
}

export type DiaryFileErrorReason =
  | "file-too-large"
  | "too-many-rows"
  | "missing-date-column"
  | "ambiguous-date"
  | "unsupported-version"
  | "unreadable-file"
  | "no-entries";

export interface DiaryFileErrorDetails {
  /** Megabytes for `file-too-large`, rows for `too-many-rows`. */
  limit?: number;
  lineNumber?: number;
  value?: string;
}

/** The refusal of a whole file. `message` never holds diary text. */
export class DiaryFileError extends Error {
  readonly reason: DiaryFileErrorReason;
  readonly details: DiaryFileErrorDetails;

  constructor(reason: DiaryFileErrorReason, message: string, details: DiaryFileErrorDetails = {}) {
    super(message);
    this.name = "DiaryFileError";
    this.reason = reason;
    this.details = details;
  }
}
