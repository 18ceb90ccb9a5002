import type { Comment, Entry, Tombstone } from "@bandi/domain";

export function createTombstone(id: string, authorId: string): Tombstone {
  return { id, authorId, status: "deleted" };
}

/** False for a missing document and for a tombstone. */
export function hasContent<Content extends Entry | Comment>(
  document: Content | Tombstone | undefined,
): document is Content {
  return document !== undefined && document.status !== "deleted";
}
