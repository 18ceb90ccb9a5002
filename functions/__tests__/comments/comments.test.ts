import { buildComment } from "../../../dev/documentBuilders";
import {
  callAddComment,
  callDeleteComment,
  callDeleteEntry,
  callSetEntryLock,
  expectRefusal,
  reportAsNewUsers,
} from "../support/callables";
import { NOW, setClock } from "../support/clock";
import {
  createTestEntry,
  createTestUser,
  createTestUserBlock,
  findDocuments,
  getDocument,
  getTransactionAmounts,
  writeDocuments,
} from "../support/database";

let author;
let commenter;
let entry;

async function getCommentCount() {
  return (await getDocument("entries", entry.id)).commentCount;
}

beforeEach(async () => {
  setClock(NOW);
  [author, commenter] = await Promise.all([createTestUser(), createTestUser()]);
  entry = await createTestEntry(author);
});

describe("addComment", () => {
  it("stores the comment", async () => {
    const { comment } = await callAddComment(commenter, entry, { body: " Me too. " });

    expect(await getDocument("comments", comment.id)).toEqual({
      id: comment.id,
      entryId: entry.id,
      entryAuthorId: author.id,
      isByEntryAuthor: false,
      authorId: commenter.id,
      authorNickname: commenter.nickname,
      body: "Me too.",
      status: "active",
      createdAt: NOW,
    });
  });

  it("earns nothing on the caller's own entry", async () => {
    const response = await callAddComment(author, entry);

    expect(response).toMatchObject({ comment: { isByEntryAuthor: true }, earnedWatts: 0 });
  });

  it("counts and rewards a repeated request once", async () => {
    const { comment } = await callAddComment(commenter, entry);

    const response = await callAddComment(commenter, entry, { commentId: comment.id });

    expect(response).toEqual({ comment, earnedWatts: 2 });
    expect(await getCommentCount()).toBe(1);
    expect(await getTransactionAmounts(commenter)).toEqual([2]);
  });

  it("accepts the author of a locked entry", async () => {
    await callSetEntryLock(author, entry, true);

    await callAddComment(author, entry);

    expect(await getCommentCount()).toBe(1);
  });

  it.each([0, 501])("rejects a body of %i characters", async (length) => {
    const addPromise = callAddComment(commenter, entry, { body: "a".repeat(length) });

    await expectRefusal(addPromise, "invalid-request");
  });

  it("rejects a hidden entry", async () => {
    const hiddenEntry = await createTestEntry(author, { status: "hidden" });

    await expectRefusal(callAddComment(commenter, hiddenEntry), "not-found");
  });

  it("rejects a deleted entry", async () => {
    await callDeleteEntry(author, entry);

    await expectRefusal(callAddComment(commenter, entry), "not-found");
  });

  it("rejects the id of another user's comment", async () => {
    const { comment } = await callAddComment(author, entry);

    await expectRefusal(callAddComment(commenter, entry, { commentId: comment.id }), "id-conflict");
  });

  it("does not recreate a deleted comment", async () => {
    const { comment } = await callAddComment(commenter, entry);
    await callDeleteComment(commenter, comment);

    await expectRefusal(callAddComment(commenter, entry, { commentId: comment.id }), "not-found");
  });

  it("rejects a user whom the author has blocked", async () => {
    await createTestUserBlock(author, commenter);

    await expectRefusal(callAddComment(commenter, entry), "blocked");
  });

  it("rejects a suspended user", async () => {
    const suspendedUser = await createTestUser({ isSuspended: true });

    await expectRefusal(callAddComment(suspendedUser, entry), "suspended");
  });

  it("rejects the 301st comment of a day", async () => {
    const dailyActions = { date: "2027-01-10", counts: { comment: 299 } };
    const user = await createTestUser({ dailyActions });
    await callAddComment(user, entry);

    await expectRefusal(callAddComment(user, entry), "daily-limit-reached");
  });
});

describe("deleteComment", () => {
  let comment;

  beforeEach(async () => {
    ({ comment } = await callAddComment(commenter, entry));
  });

  it("replaces the comment with a tombstone", async () => {
    await callDeleteComment(commenter, comment);

    expect(await getDocument("comments", comment.id)).toEqual({
      id: comment.id,
      authorId: commenter.id,
      status: "deleted",
    });
  });

  it("lowers the count and reverses the reward once when repeated", async () => {
    await callDeleteComment(commenter, comment);

    expect(await callDeleteComment(commenter, comment)).toEqual({ reversedWatts: 2 });
    expect(await getCommentCount()).toBe(0);
    expect(await getTransactionAmounts(commenter)).toEqual([-2, 2]);
  });

  it("works while the entry is locked", async () => {
    await callSetEntryLock(author, entry, true);

    await callDeleteComment(commenter, comment);

    expect(await getCommentCount()).toBe(0);
  });

  it("writes no count to the tombstone of its entry", async () => {
    const tombstone = { id: entry.id, authorId: author.id, status: "deleted" };
    await writeDocuments("entries", [tombstone]);

    await callDeleteComment(commenter, comment);

    expect(await getDocument("entries", entry.id)).toEqual(tombstone);
  });

  it("closes the comment's reports", async () => {
    await reportAsNewUsers(comment, 1);

    await callDeleteComment(commenter, comment);

    const reports = await findDocuments("reports", { targetId: comment.id });
    expect(reports).toMatchObject([{ status: "dismissed" }]);
  });

  it("does not lower the count again for a hidden comment", async () => {
    await reportAsNewUsers(comment, 3);

    await callDeleteComment(commenter, comment);

    expect(await getCommentCount()).toBe(0);
  });

  it("removes a hidden comment from the hidden targets", async () => {
    await reportAsNewUsers(comment, 3);

    await callDeleteComment(commenter, comment);

    expect(await findDocuments("hiddenTargets", { targetId: comment.id })).toEqual([]);
  });

  it("rejects the author of the entry", async () => {
    await expectRefusal(callDeleteComment(author, comment), "not-found");
  });

  it("rejects a missing comment", async () => {
    await expectRefusal(callDeleteComment(commenter, buildComment(entry)), "not-found");
  });
});
