import { randomUUID } from "node:crypto";

import { getEmpathyId } from "@bandi/domain";

import { getRef } from "../../src/common/documents";

/** A test's project has no triggers, so this returns the event of `write` for the test to deliver. */
export async function captureEmpathyEvent(entry, userId, write) {
  const ref = getRef("empathies", getEmpathyId(entry.id, userId));
  const before = await ref.get();
  await write(ref);
  return { id: randomUUID(), data: { before, after: await ref.get() } };
}

export function writeEmpathy(entry, userId) {
  return captureEmpathyEvent(entry, userId, (ref) =>
    ref.set({ id: ref.id, entryId: entry.id, userId, createdAt: 0 }),
  );
}

export function deleteEmpathy(entry, userId) {
  return captureEmpathyEvent(entry, userId, (ref) => ref.delete());
}
