import { v5 as createUuidV5, version as getUuidVersion } from "uuid";

/** Changing this value would make every repeated import create duplicates. */
const IMPORT_NAMESPACE = "5f0c1b0e-7a54-4c0b-9d2e-6b1f3c8a47d9";

export function getImportedEntryId(userId: string, sourceKey: string): string {
  return createUuidV5(Buffer.from(`${userId}/${sourceKey}`), IMPORT_NAMESPACE);
}

/**
 * Only an import may create a document with such an id. Anyone can compute one, so claiming it
 * would reveal whether another user has imported a given row, and would block that import.
 */
export function isImportedEntryId(entryId: string): boolean {
  return getUuidVersion(entryId) === 5;
}
