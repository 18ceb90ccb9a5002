import * as z from "zod";

import { localDateSchema, timestampSchema } from "./dates";
import { entryContentSchema } from "./entries";
import { clientIdSchema, userIdSchema } from "./ids";

export const MAX_IMPORT_BATCH_SIZE = 200;

export const importedEntrySchema = entryContentSchema.omit({ isLocked: true }).extend({
  /** Identifies the source row. The server derives the entry's id from it and the caller's uid. */
  sourceKey: z.string().min(1).max(200),
  /** The id in a Bandi export. While the caller still owns that entry, it is not imported again. */
  originalEntryId: clientIdSchema.nullable(),
  createdAt: timestampSchema,
  localDate: localDateSchema,
});
export type ImportedEntry = z.infer<typeof importedEntrySchema>;

/**
 * An import never overwrites. Where the entry exists, the outcome is `duplicate` for the same body,
 * `conflict` for another body, and `deleted` if the user has deleted the imported copy.
 */
export type ImportOutcome = "imported" | "duplicate" | "conflict" | "deleted";

export const importEntriesRequestSchema = z.object({
  userId: userIdSchema,
  entries: z.array(importedEntrySchema).min(1).max(MAX_IMPORT_BATCH_SIZE),
});
