import { WriteBatch } from "firebase-admin/firestore";
import times from "lodash/times";

import { buildEntry } from "../../../dev/documentBuilders";
import { updateEmpathyCount } from "../../src";
import { callDeleteEntry } from "../support/callables";
import { DAY_MS, NOW, setClock } from "../support/clock";
import { createTestEntry, createTestUser, getDocument } from "../support/database";
import { deleteEmpathy, writeEmpathy } from "../support/empathyEvents";

let author;
let entry;

async function getEmpathyCount() {
  return (await getDocument("entries", entry.id)).empathyCount;
}

beforeEach(async () => {
  setClock(NOW);
  author = await createTestUser();
  entry = await createTestEntry(author);
});

it("counts 50 parallel empathies as 50", async () => {
  const events = await Promise.all(times(50, (index) => writeEmpathy(entry, `user-${index}`)));

  await Promise.all(events.map((event) => updateEmpathyCount.run(event)));

  expect(await getEmpathyCount()).toBe(50);
});

it("lowers the count for a deleted empathy", async () => {
  await updateEmpathyCount.run(await writeEmpathy(entry, "mina"));
  await updateEmpathyCount.run(await writeEmpathy(entry, "juno"));

  await updateEmpathyCount.run(await deleteEmpathy(entry, "mina"));

  expect(await getEmpathyCount()).toBe(1);
});

it("counts a redelivered event once", async () => {
  const event = await writeEmpathy(entry, "mina");

  await updateEmpathyCount.run(event);
  await updateEmpathyCount.run(event);

  expect(await getEmpathyCount()).toBe(1);
});

it("counts an overwritten empathy once", async () => {
  await updateEmpathyCount.run(await writeEmpathy(entry, "mina"));
  await updateEmpathyCount.run(await writeEmpathy(entry, "mina"));

  expect(await getEmpathyCount()).toBe(1);
});

it("ignores a missing entry", async () => {
  const missingEntry = buildEntry();

  await updateEmpathyCount.run(await writeEmpathy(missingEntry, "mina"));

  expect(await getDocument("entries", missingEntry.id)).toBeUndefined();
});

it("writes no count to a tombstone", async () => {
  const event = await writeEmpathy(entry, "mina");
  await callDeleteEntry(author, entry);

  await updateEmpathyCount.run(event);

  expect(await getEmpathyCount()).toBeUndefined();
});

it("fails when its write fails, so that the event is redelivered", async () => {
  const event = await writeEmpathy(entry, "mina");
  jest.spyOn(WriteBatch.prototype, "commit").mockRejectedValueOnce(new Error("unavailable"));

  await expect(updateEmpathyCount.run(event)).rejects.toThrow("unavailable");
});

it("marks an event with only its id and an expiry time", async () => {
  const event = await writeEmpathy(entry, "mina");

  await updateEmpathyCount.run(event);

  const { expiresAt, ...otherFields } = await getDocument("processedEvents", event.id);
  expect(expiresAt.toMillis()).toBe(NOW + 7 * DAY_MS);
  expect(otherFields).toEqual({ id: event.id });
});
