import { buildEntry } from "../../../dev/documentBuilders";
import { getRef } from "../../src/common/documents";
import {
  callAddComment,
  callCreateEntry,
  callFunction,
  callResolveReports,
  callSetEntryLock,
  expectRefusal,
  reportAsNewUsers,
} from "../support/callables";
import { createTestEntry, createTestUser, findDocuments, getDocument } from "../support/database";

let moderator;
let author;
let entry;

async function getEntryStatus() {
  return (await getDocument("entries", entry.id)).status;
}

beforeEach(async () => {
  [moderator, author] = await Promise.all([
    createTestUser({ role: "moderator" }),
    createTestUser(),
  ]);
  entry = await createTestEntry(author);
});

describe("resolveReports", () => {
  it.each([
    ["hide", "actioned"],
    ["dismiss", "dismissed"],
    ["restore", "dismissed"],
  ])("with %s marks the open reports as %s", async (action, status) => {
    await reportAsNewUsers(entry, 2);

    await callResolveReports(moderator, entry, action);

    const reports = await findDocuments("reports", { targetId: entry.id });
    expect(reports).toMatchObject([{ status }, { status }]);
  });

  it("hides an entry that was locked after its report", async () => {
    await reportAsNewUsers(entry, 1);
    await callSetEntryLock(author, entry, true);

    await callResolveReports(moderator, entry, "hide");

    expect(await getEntryStatus()).toBe("hidden");
  });

  it.each(["dismiss", "restore"])("with %s undoes an automatic hide", async (action) => {
    await reportAsNewUsers(entry, 3);

    await callResolveReports(moderator, entry, action);

    expect(await getEntryStatus()).toBe("active");
    expect(await findDocuments("hiddenTargets", { targetId: entry.id })).toEqual([]);
  });

  it.each([
    ["dismiss", "hidden"],
    ["restore", "active"],
  ])("with %s after a confirmed hide leaves the entry %s", async (action, expectedStatus) => {
    await reportAsNewUsers(entry, 3);
    await callResolveReports(moderator, entry, "hide");

    await callResolveReports(moderator, entry, action);

    expect(await getEntryStatus()).toBe(expectedStatus);
  });

  it("excludes dismissed reports from the next automatic hide", async () => {
    await reportAsNewUsers(entry, 2);
    await callResolveReports(moderator, entry, "dismiss");

    await reportAsNewUsers(entry, 2);

    expect(await getEntryStatus()).toBe("active");
  });

  it("counts the hashtags of a restored entry again", async () => {
    ({ entry } = await callCreateEntry(author, { hashtags: ["restored"], isLocked: false }));
    await callResolveReports(moderator, entry, "hide");

    await callResolveReports(moderator, entry, "restore");

    expect(await findDocuments("hashtags", { name: "restored" })).toMatchObject([{ postCount: 1 }]);
  });

  it("publishes nothing when it restores a locked entry", async () => {
    entry = await createTestEntry(author, { isLocked: true, hashtags: ["private"] });
    await callResolveReports(moderator, entry, "hide");

    await callResolveReports(moderator, entry, "restore");

    expect(await getDocument("entries", entry.id)).toMatchObject({ isLocked: true });
    expect(await findDocuments("hashtags", { name: "private" })).toEqual([]);
  });

  it.each([
    ["hide", 0],
    ["restore", 1],
  ])("with a repeated %s of a comment leaves commentCount at %i", async (action, commentCount) => {
    const { comment } = await callAddComment(author, entry);
    await callResolveReports(moderator, comment, "hide");

    await callResolveReports(moderator, comment, action);
    await callResolveReports(moderator, comment, action);

    expect(await getDocument("entries", entry.id)).toMatchObject({ commentCount });
  });

  it("rejects a missing target", async () => {
    await expectRefusal(callResolveReports(moderator, buildEntry(), "hide"), "not-found");
  });
});

describe("setUserSuspension", () => {
  it.each([true, false])("sets isSuspended to %s", async (isSuspended) => {
    const user = await createTestUser({ isSuspended: !isSuspended });

    await callFunction("setUserSuspension", moderator, { userId: user.id, isSuspended });

    expect(await getDocument("accountFlags", user.id)).toMatchObject({ isSuspended });
  });

  it("rejects an unknown user", async () => {
    const request = { userId: "unknown", isSuspended: true };

    await expectRefusal(callFunction("setUserSuspension", moderator, request), "not-found");
  });
});

describe("clearRefundFlag", () => {
  it("clears only the refund flag", async () => {
    await getRef("accountFlags", author.id).update({ hasRefundFlag: true, isSuspended: true });

    await callFunction("clearRefundFlag", moderator, { userId: author.id });

    expect(await getDocument("accountFlags", author.id)).toMatchObject({
      hasRefundFlag: false,
      isSuspended: true,
    });
  });
});
