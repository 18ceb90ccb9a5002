import { buildComment, buildUser } from "../../../dev/documentBuilders";
import {
  createTestEntry,
  createTestUser,
  createTestUserBlock,
  writeDocuments,
} from "../support/database";
import {
  getAllowedActors,
  getDocumentReaders,
  getQueryReaders,
  isAllowed,
  REGISTERED_ACTORS,
  setUpRulesEnvironment,
} from "../support/rulesEnvironment";

setUpRulesEnvironment();

/** By default, `member` comments on a shared entry of `owner`. */
async function createTestComment(commentOverrides = {}, entryOverrides = {}) {
  const entry = await createTestEntry(buildUser({ id: "owner" }), entryOverrides);
  const comment = buildComment(entry, { authorId: "member", ...commentOverrides });
  await writeDocuments("comments", [comment]);
  return comment;
}

function updateComment(comment, changes = { body: "Edited." }) {
  return (client) => client.doc(`comments/${comment.id}`).update(changes);
}

describe.each([
  [{ isLocked: false }, REGISTERED_ACTORS],
  [{ status: "hidden" }, ["owner", "moderator"]],
  [{ isLocked: true }, ["owner"]],
  [{ isLocked: true, authorId: "unregistered" }, []],
])("an active comment on an entry with %j is open to %j", (entryOverrides, expectedActors) => {
  it("by id", async () => {
    const comment = await createTestComment({}, entryOverrides);

    expect(await getDocumentReaders(`comments/${comment.id}`)).toEqual(expectedActors);
  });

  it("in the query for its entry", async () => {
    const { entryId } = await createTestComment({}, entryOverrides);
    const filters = [
      ["entryId", "==", entryId],
      ["status", "==", "active"],
    ];

    expect(await getQueryReaders("comments", filters, ["createdAt"])).toEqual(expectedActors);
  });
});

describe.each([
  [{ isLocked: false }, ["member", "moderator"]],
  [{ isLocked: true }, []],
])("a hidden comment on an entry with %j is open to %j", (entryOverrides, expectedActors) => {
  it("by id", async () => {
    const comment = await createTestComment({ status: "hidden" }, entryOverrides);

    expect(await getDocumentReaders(`comments/${comment.id}`)).toEqual(expectedActors);
  });

  it("in the query for its entry and author", async () => {
    const { entryId } = await createTestComment({ status: "hidden" }, entryOverrides);
    const filters = [
      ["entryId", "==", entryId],
      ["authorId", "==", "member"],
      ["status", "==", "hidden"],
    ];

    expect(await getQueryReaders("comments", filters)).toEqual(expectedActors);
  });
});

describe("a query across entries", () => {
  it("is allowed for the activity of the entries' author", async () => {
    const filters = [
      ["entryAuthorId", "==", "owner"],
      ["isByEntryAuthor", "==", false],
      ["status", "==", "active"],
    ];

    expect(await getQueryReaders("comments", filters, ["createdAt", "desc"])).toEqual(["owner"]);
  });

  it.each([
    ["authorId", "member"],
    ["entryAuthorId", "owner"],
    ["status", "active"],
    ["status", "hidden"],
  ])("is denied by %s == %s alone", async (field, value) => {
    expect(await getQueryReaders("comments", [[field, "==", value]])).toEqual([]);
  });

  it("is denied when one of the entries is locked", async () => {
    const sharedComment = await createTestComment();
    const lockedComment = await createTestComment({}, { isLocked: true });
    const filters = [
      ["entryId", "in", [sharedComment.entryId, lockedComment.entryId]],
      ["status", "==", "active"],
    ];

    expect(await getQueryReaders("comments", filters)).toEqual(["owner"]);
  });
});

describe("an edit", () => {
  it("is allowed only for the comment's author", async () => {
    expect(await getAllowedActors(updateComment(await createTestComment()))).toEqual(["member"]);
  });

  it.each([
    ["500 letters", true, "a".repeat(500)],
    ["500 Hangul syllables", true, "가".repeat(500)],
    ["500 emoji", true, "🌙".repeat(500)],
    ["several lines", true, "One.\n\nTwo."],
    ["501 letters", false, "a".repeat(501)],
    ["501 emoji", false, "🌙".repeat(501)],
    ["no character", false, ""],
    ["only white space", false, " \n\u3000"],
    ["only Hangul fillers", false, "\u3164\u3164"],
    ["a number", false, 7],
  ])("to a body of %s is allowed: %s", async (_description, expected, body) => {
    const comment = await createTestComment();

    expect(await isAllowed("member", updateComment(comment, { body }))).toBe(expected);
  });

  it.each(["authorNickname", "entryId", "status", "extra"])("of %s is denied", async (field) => {
    const comment = await createTestComment();

    expect(await isAllowed("member", updateComment(comment, { [field]: "changed" }))).toBe(false);
  });

  it.each([
    ["the comment is hidden", { status: "hidden" }, {}],
    ["the entry is locked", {}, { isLocked: true }],
    ["its author has no users document", { authorId: "unregistered" }, {}],
  ])("is denied when %s", async (_description, commentOverrides, entryOverrides) => {
    const comment = await createTestComment(commentOverrides, entryOverrides);

    expect(await getAllowedActors(updateComment(comment))).toEqual([]);
  });

  it("is denied for a suspended author", async () => {
    const user = await createTestUser({ isSuspended: true });
    const comment = await createTestComment({ authorId: user.id });

    expect(await isAllowed(user.id, updateComment(comment))).toBe(false);
  });

  it("is denied for an author whom the entry's author has blocked", async () => {
    const user = await createTestUser();
    const comment = await createTestComment({ authorId: user.id });
    await createTestUserBlock({ id: "owner" }, user);

    expect(await isAllowed(user.id, updateComment(comment))).toBe(false);
  });
});
