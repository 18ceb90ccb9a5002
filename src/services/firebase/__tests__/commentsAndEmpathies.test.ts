import times from "lodash/times";

import { connectNewUser, setUpClients } from "./support/clients";
import { recordValues } from "./support/listeners";
import { fetchAllPages, getItems } from "./support/pages";
import { buildComment } from "../../../../dev/documentBuilders";
import {
  createTestEntry,
  createTestUserBlock,
  findDocuments,
  getDocument,
  writeDocuments,
} from "../../../../functions/__tests__/support/database";

const DENIAL = { reason: "permission-denied" };

let author;
let reader;
let entry;

setUpClients();
beforeEach(async () => {
  [author, reader] = await Promise.all([connectNewUser(), connectNewUser()]);
  entry = await createTestEntry(author.user);
});

/** Writes the reader's comments on `entry`, oldest first. */
async function createComments(overridesList) {
  const comments = overridesList.map((overrides, createdAt) =>
    buildComment(entry, { authorId: reader.userId, createdAt, ...overrides }),
  );
  await writeDocuments("comments", comments);
  return comments;
}

function lockEntry() {
  return writeDocuments("entries", [{ ...entry, isLocked: true }]);
}

function fetchCommentPages({ comments, userId }) {
  return fetchAllPages((cursor) => comments.fetchCommentPage(entry.id, userId, cursor));
}

describe("fetchCommentPage", () => {
  it("pages comments oldest first, through a tie at the end of a page", async () => {
    const comments = await createComments(
      times(25, (index) => ({ id: `comment-${10 + index}`, createdAt: Math.min(index, 15) })),
    );

    const pages = await fetchCommentPages(reader);

    expect(getItems(pages)).toEqual(comments);
    expect(pages).toHaveLength(2);
  });

  it("returns a hidden comment to its author once, however many pages follow", async () => {
    const [hiddenComment] = await createComments([{ status: "hidden" }, ...times(21, () => ({}))]);

    const comments = getItems(await fetchCommentPages(reader));

    expect(comments.filter(({ status }) => status === "hidden")).toEqual([hiddenComment]);
  });

  it("leaves out the hidden comment of another user", async () => {
    await createComments([{ status: "hidden" }]);

    expect(getItems(await fetchCommentPages(author))).toEqual([]);
  });

  it("returns the comments of a locked entry to its author", async () => {
    const comments = await createComments([{}, {}]);
    await lockEntry();

    expect(getItems(await fetchCommentPages(author))).toEqual(comments);
  });

  it("refuses the comments of a locked entry to the commenter", async () => {
    await createComments([{}]);
    await lockEntry();

    await expect(fetchCommentPages(reader)).rejects.toMatchObject(DENIAL);
  });
});

describe("fetchComment", () => {
  it("returns a hidden comment to a moderator", async () => {
    const moderator = await connectNewUser({ role: "moderator" });
    const [comment] = await createComments([{ status: "hidden" }]);

    expect(await moderator.comments.fetchComment(comment.id)).toEqual(comment);
  });

  it("returns null to a moderator once the entry is locked", async () => {
    const moderator = await connectNewUser({ role: "moderator" });
    const [comment] = await createComments([{}]);
    await lockEntry();

    expect(await moderator.comments.fetchComment(comment.id)).toBeNull();
  });
});

describe("updateCommentBody", () => {
  it("changes only the body", async () => {
    const [comment] = await createComments([{}]);

    await reader.comments.updateCommentBody(comment.id, "힘내요");

    expect(await getDocument("comments", comment.id)).toEqual({ ...comment, body: "힘내요" });
  });

  it("refuses the comment of another user", async () => {
    const [comment] = await createComments([{}]);

    const updatePromise = author.comments.updateCommentBody(comment.id, "Changed.");

    await expect(updatePromise).rejects.toMatchObject(DENIAL);
  });
});

describe("activity", () => {
  it("lists the active comments of others on the user's entries, newest first", async () => {
    const [older, newer] = await createComments([
      {},
      {},
      { status: "hidden" },
      { authorId: author.userId },
    ]);

    const page = await author.comments.fetchActivityPage(author.userId, null);

    expect(page).toEqual({ items: [newer, older], nextCursor: null });
  });

  it("reports the newest three comments as they arrive", async () => {
    const activity = recordValues((listener) =>
      author.comments.subscribeToLatestActivity(author.userId, listener),
    );
    await activity.waitForValue();

    const comments = await createComments([{}, {}, {}, {}]);

    const latestComments = await activity.waitForValue((values) => values.length > 0);
    expect(latestComments).toEqual([comments[3], comments[2], comments[1]]);
  });
});

describe("empathies", () => {
  function setHasEmpathy(hasEmpathy) {
    return reader.empathies.setHasEmpathy(reader.userId, entry.id, hasEmpathy);
  }

  it("answers each lookup of a batch for its own entry", async () => {
    await setHasEmpathy(true);

    const results = await Promise.all(
      ["other", entry.id, entry.id].map((id) =>
        reader.empathies.fetchHasEmpathy(reader.userId, id),
      ),
    );

    expect(results).toEqual([false, true, true]);
  });

  it("does not report the empathy of another user", async () => {
    await setHasEmpathy(true);

    expect(await author.empathies.fetchHasEmpathy(author.userId, entry.id)).toBe(false);
  });

  it("reports a withdrawal after an earlier lookup", async () => {
    await setHasEmpathy(true);
    await reader.empathies.fetchHasEmpathy(reader.userId, entry.id);

    await setHasEmpathy(false);

    expect(await reader.empathies.fetchHasEmpathy(reader.userId, entry.id)).toBe(false);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("accepts a repeated setHasEmpathy(%s)", async (hasEmpathy, expectedCount) => {
    await setHasEmpathy(hasEmpathy);
    await setHasEmpathy(hasEmpathy);

    expect(await findDocuments("empathies", { entryId: entry.id })).toHaveLength(expectedCount);
  });

  it("refuses an empathy with a locked entry", async () => {
    await lockEntry();

    await expect(setHasEmpathy(true)).rejects.toMatchObject(DENIAL);
  });

  it("refuses an empathy from a user whom the author has blocked", async () => {
    await createTestUserBlock(author.user, reader.user);

    await expect(setHasEmpathy(true)).rejects.toMatchObject(DENIAL);
  });
});
