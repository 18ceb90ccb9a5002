import times from "lodash/times";

import { buildComment, buildEntry } from "../../../dev/documentBuilders";
import {
  callAddComment,
  callCreateEntry,
  callDeleteEntry,
  expectRefusal,
  reportAsNewUsers,
} from "../support/callables";
import { NOW, setClock } from "../support/clock";
import {
  createTestEntry,
  createTestUser,
  findDocuments,
  getDocument,
  getWattBalance,
  writeDocuments,
} from "../support/database";
import { writeEmpathy } from "../support/empathyEvents";

let author;
let reader;
let entry;

beforeEach(async () => {
  setClock(NOW);
  [author, reader] = await Promise.all([createTestUser(), createTestUser()]);
  entry = await createTestEntry(author);
});

it("replaces the entry with a tombstone", async () => {
  await callDeleteEntry(author, entry);

  expect(await getDocument("entries", entry.id)).toEqual({
    id: entry.id,
    authorId: author.id,
    status: "deleted",
  });
});

it("replaces its comments with tombstones", async () => {
  const { comment } = await callAddComment(reader, entry);

  await callDeleteEntry(author, entry);

  expect(await getDocument("comments", comment.id)).toEqual({
    id: comment.id,
    authorId: reader.id,
    status: "deleted",
  });
});

it("erases several pages of comments", async () => {
  await writeDocuments(
    "comments",
    times(350, () => buildComment(entry)),
  );

  await callDeleteEntry(author, entry);

  expect(await findDocuments("comments", { entryId: entry.id })).toEqual([]);
});

it("leaves the rewards of commenters", async () => {
  await callAddComment(reader, entry);

  await callDeleteEntry(author, entry);

  expect(await getWattBalance(reader)).toBe(2);
});

it("deletes its empathies", async () => {
  await writeEmpathy(entry, reader.id);

  await callDeleteEntry(author, entry);

  expect(await findDocuments("empathies", { entryId: entry.id })).toEqual([]);
});

it("closes the reports on it and on its comments", async () => {
  const { comment } = await callAddComment(reader, entry);
  await reportAsNewUsers(comment, 1);
  await reportAsNewUsers(entry, 1);

  await callDeleteEntry(author, entry);

  const reports = await findDocuments("reports", { entryId: entry.id });
  expect(reports.map(({ status }) => status)).toEqual(["dismissed", "dismissed"]);
});

it("removes it and its comments from the hidden targets", async () => {
  const { comment } = await callAddComment(reader, entry);
  await reportAsNewUsers(comment, 3);
  await reportAsNewUsers(entry, 3);

  await callDeleteEntry(author, entry);

  expect(await findDocuments("hiddenTargets", { entryId: entry.id })).toEqual([]);
});

it("finishes an interrupted deletion when repeated", async () => {
  await callAddComment(reader, entry);
  await writeDocuments("entries", [{ id: entry.id, authorId: author.id, status: "deleted" }]);

  await callDeleteEntry(author, entry);

  expect(await findDocuments("comments", { entryId: entry.id })).toEqual([]);
});

it("blocks a creation that arrives after the deletion", async () => {
  const queuedEntry = buildEntry();

  await callDeleteEntry(author, queuedEntry);

  await expectRefusal(callCreateEntry(author, { entryId: queuedEntry.id }), "not-found");
});

it("rejects the entry of another user", async () => {
  await expectRefusal(callDeleteEntry(reader, entry), "not-found");
  expect(await getDocument("entries", entry.id)).toEqual(entry);
});
