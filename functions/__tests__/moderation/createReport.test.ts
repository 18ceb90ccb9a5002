import times from "lodash/times";

import { buildComment } from "../../../dev/documentBuilders";
import {
  callAddComment,
  callCreateEntry,
  callReport,
  expectRefusal,
  reportAsNewUsers,
} from "../support/callables";
import { NOW, setClock } from "../support/clock";
import { createTestEntry, createTestUser, findDocuments, getDocument } from "../support/database";

let author;
let reporter;
let entry;

beforeEach(async () => {
  setClock(NOW);
  [author, reporter] = await Promise.all([createTestUser(), createTestUser()]);
  entry = await createTestEntry(author);
});

it("stores an open report without the text", async () => {
  await callReport(reporter, entry, "self_harm_concern");

  expect(await findDocuments("reports", { targetId: entry.id })).toEqual([
    {
      id: `entry_${entry.id}_${reporter.id}`,
      targetType: "entry",
      targetId: entry.id,
      entryId: entry.id,
      targetAuthorId: author.id,
      reporterId: reporter.id,
      reason: "self_harm_concern",
      status: "open",
      createdAt: NOW,
    },
  ]);
});

it("keeps an entry active after three reports from two users", async () => {
  await reportAsNewUsers(entry, 1);
  await callReport(reporter, entry, "spam");
  await callReport(reporter, entry, "other");

  expect(await getDocument("entries", entry.id)).toMatchObject({ status: "active" });
});

it("hides an entry that three users report in parallel", async () => {
  await Promise.all(times(3, () => reportAsNewUsers(entry, 1)));

  expect(await getDocument("entries", entry.id)).toEqual({ ...entry, status: "hidden" });
});

it("accepts a repeat of the report that hid the entry", async () => {
  await reportAsNewUsers(entry, 2);
  await callReport(reporter, entry);

  await callReport(reporter, entry);

  expect(await findDocuments("reports", { targetId: entry.id, status: "open" })).toHaveLength(3);
});

it("removes a hidden entry from the hashtag counts", async () => {
  const response = await callCreateEntry(author, { hashtags: ["reported"], isLocked: false });

  await reportAsNewUsers(response.entry, 3);

  expect(await findDocuments("hashtags", { name: "reported" })).toEqual([]);
});

describe("a comment that three users report", () => {
  let comment;

  beforeEach(async () => {
    ({ comment } = await callAddComment(await createTestUser(), entry));
    await reportAsNewUsers(comment, 3);
  });

  it("is hidden", async () => {
    expect(await getDocument("comments", comment.id)).toMatchObject({ status: "hidden" });
  });

  it("leaves the commentCount of its entry", async () => {
    expect(await getDocument("entries", entry.id)).toEqual({ ...entry, commentCount: 0 });
  });

  it("is listed as automatically hidden", async () => {
    expect(await getDocument("hiddenTargets", `comment_${comment.id}`)).toEqual({
      id: `comment_${comment.id}`,
      targetType: "comment",
      targetId: comment.id,
      entryId: entry.id,
      targetAuthorId: comment.authorId,
      isAutomatic: true,
      createdAt: NOW,
    });
  });

  it("accepts no further report", async () => {
    await expectRefusal(callReport(reporter, comment), "not-found");
  });
});

it("rejects the caller's own entry", async () => {
  await expectRefusal(callReport(author, entry), "own-content");
});

it("rejects the caller's own comment", async () => {
  const { comment } = await callAddComment(reporter, entry);

  await expectRefusal(callReport(reporter, comment), "own-content");
});

it("rejects a missing comment", async () => {
  await expectRefusal(callReport(reporter, buildComment(entry)), "not-found");
});

it("rejects a suspended user", async () => {
  const suspendedUser = await createTestUser({ isSuspended: true });

  await expectRefusal(callReport(suspendedUser, entry), "suspended");
});

it("rejects the 51st report of a day", async () => {
  const dailyActions = { date: "2027-01-10", counts: { report: 49 } };
  const user = await createTestUser({ dailyActions });
  await callReport(user, await createTestEntry(author));

  await expectRefusal(callReport(user, entry), "daily-limit-reached");
});
