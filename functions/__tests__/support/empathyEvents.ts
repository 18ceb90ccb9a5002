import { randomUUID } from "node:crypto";

import { getEmpathyId } from "@bandi/domain";

import { getRef } from "../../src/common/documents";

// No trigger is registered in a test's project, so these return the event for the test to deliver.

async function captureEvent(ref, write) {
  const before = await ref.get();
  await write();
  return { id: randomUUID(), data: { before, after: await ref.get() } };
}

export function writeEmpathy(entry, userId) {
  const ref = getRef("empathies", getEmpathyId(entry.id, userId));
  return captureEvent(ref, () => ref.set({ id: ref.id, entryId: entry.id, userId, createdAt: 0 }));
}

export function deleteEmpathy(entry, userId) {
  const ref = getRef("empathies", getEmpathyId(entry.id, userId));
  return captureEvent(ref, () => ref.delete());
}
