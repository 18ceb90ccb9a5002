import type { Entry } from "@bandi/domain";

export const EXPORT_FORMAT = "bandi-diary";
/** Users keep exports for years: a change of version must keep every earlier one importable. */
export const EXPORT_VERSION = 1;

/** An allowlist, so that a field added to `Entry` is not exported by accident. */
export const EXPORTED_FIELDS = [
  "id",
  "localDate",
  "createdAt",
  "updatedAt",
  "emotion",
  "hashtags",
  "isLocked",
  "body",
] as const satisfies (keyof Entry)[];
