import { randomUUID } from "node:crypto";

import {
  callAddComment,
  callCreateEntry,
  callDeleteComment,
  callDeleteEntry,
  callImportEntries,
  callReport,
  callResolveReports,
  callSetEntryLock,
  callUpdateEntry,
  expectRefusal,
  reportAsNewUsers,
} from "../support/callables";
import { createTestEntry, createTestUser, findCollectionsContaining } from "../support/database";

let commenter;
let entry;
let comment;

// The entry was shared, commented on and reported before its author locked it.
beforeAll(async () => {
  const author = await createTestUser();
  commenter = await createTestUser();
  const content = { body: "secret_body", hashtags: ["secret_hashtag"], isLocked: false };
  ({ entry } = await callCreateEntry(author, content));
  ({ comment } = await callAddComment(commenter, entry, { body: "secret_comment" }));
  await reportAsNewUsers(entry, 1);
  await reportAsNewUsers(comment, 1);
  await callSetEntryLock(author, entry, true);
});

it.each([
  ["secret_body", "entries"],
  ["secret_hashtag", "entries"],
  ["secret_comment", "comments"],
])("stores %s only in %s", async (text, collectionName) => {
  expect(await findCollectionsContaining(text)).toEqual([collectionName]);
});

describe.each(["member", "moderator"])("for another %s", (role) => {
  let user;

  beforeAll(async () => {
    user = await createTestUser({ role });
  });

  it.each([
    ["addComment", (target) => callAddComment(user, target)],
    ["report", (target) => callReport(user, target)],
    ["setEntryLock", (target) => callSetEntryLock(user, target, true)],
    ["updateEntry", (target) => callUpdateEntry(user, target, { revision: 9 })],
  ])("%s rejects the locked entry exactly as a missing one", async (_name, call) => {
    const missingEntryError = await call({ ...entry, id: randomUUID() }).catch((error) => error);

    await expect(call(entry)).rejects.toMatchObject({
      message: missingEntryError.message,
      details: { reason: "not-found" },
    });
  });

  it("createEntry does not return it as a repeat", async () => {
    await expectRefusal(callCreateEntry(user, { entryId: entry.id }), "id-conflict");
  });

  it("deleteEntry rejects it", async () => {
    await expectRefusal(callDeleteEntry(user, entry), "not-found");
  });

  it("importEntries does not confirm a guess of its body", async () => {
    const row = { originalEntryId: entry.id, body: "secret_body" };

    expect(await callImportEntries(user, [row])).toEqual({ outcomes: ["imported"] });
  });

  it("report rejects its comment", async () => {
    await expectRefusal(callReport(user, comment), "not-found");
  });

  it("deleteComment rejects its comment", async () => {
    await expectRefusal(callDeleteComment(user, comment), "not-found");
  });
});

describe("for its commenter", () => {
  it("addComment does not return the comment as a repeat", async () => {
    await expectRefusal(callAddComment(commenter, entry, { commentId: comment.id }), "not-found");
  });

  it("addComment does not return the comment through another entry", async () => {
    const ownEntry = await createTestEntry(commenter);

    const addPromise = callAddComment(commenter, ownEntry, { commentId: comment.id });

    await expectRefusal(addPromise, "id-conflict");
  });
});

it("resolveReports returns nothing of it to a moderator", async () => {
  const moderator = await createTestUser({ role: "moderator" });

  expect(await callResolveReports(moderator, entry, "dismiss")).toBeUndefined();
});
