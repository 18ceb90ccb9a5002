import times from "lodash/times";

import { connectClient, setUpClients } from "./support/clients";
import { fetchAllPages, getIds, getItems } from "./support/pages";
import { writeDocuments } from "../../../../functions/__tests__/support/database";
import { firestore } from "../../../../functions/src/common/firebase";

const { moderation } = connectClient("moderator");

setUpClients();

function buildReport(id, overrides = {}) {
  return { id, reason: "spam", status: "open", createdAt: 1, ...overrides };
}

function buildFlags(id, overrides = {}) {
  return { id, nickname: id, isSuspended: false, hasRefundFlag: false, createdAt: 1, ...overrides };
}

describe("fetchOpenReports", () => {
  afterEach(() => firestore.recursiveDelete(firestore.collection("reports")));

  it("returns the open reports, oldest first", async () => {
    await writeDocuments("reports", [
      buildReport("newer", { createdAt: 2 }),
      buildReport("older", { createdAt: 1 }),
      buildReport("dismissed", { status: "dismissed" }),
      buildReport("actioned", { status: "actioned", reason: "self_harm_concern" }),
    ]);

    expect(getIds(await moderation.fetchOpenReports())).toEqual(["older", "newer"]);
  });

  it("returns a self-harm concern that is behind a full queue of older reports", async () => {
    const backlog = times(101, (index) => buildReport(`spam-${index}`, { createdAt: index }));
    const concern = buildReport("concern", { reason: "self_harm_concern", createdAt: 500 });
    await writeDocuments("reports", [...backlog, concern]);

    expect(await moderation.fetchOpenReports()).toEqual([concern, ...backlog.slice(0, 100)]);
  });
});

describe("fetchHiddenTargetPage", () => {
  it("pages the hidden targets, newest first", async () => {
    const targets = times(21, (index) => ({ id: `entry_${index}`, createdAt: 99 - index }));
    await writeDocuments("hiddenTargets", targets);

    const pages = await fetchAllPages((cursor) => moderation.fetchHiddenTargetPage(cursor));

    expect(getItems(pages)).toEqual(targets);
    expect(pages).toHaveLength(2);
  });
});

describe("fetchAccountFlags", () => {
  it("returns the flags of a member", async () => {
    await writeDocuments("accountFlags", [buildFlags("moss")]);

    expect(await moderation.fetchAccountFlags("moss")).toEqual(buildFlags("moss"));
  });

  it("returns null for a deleted account", async () => {
    expect(await moderation.fetchAccountFlags("deleted")).toBeNull();
  });
});

describe("fetchFlaggedAccounts", () => {
  it("returns each suspended or refund-flagged account once", async () => {
    await writeDocuments("accountFlags", [
      buildFlags("both", { isSuspended: true, hasRefundFlag: true }),
      buildFlags("refunded", { hasRefundFlag: true }),
      buildFlags("suspended", { isSuspended: true }),
      buildFlags("unflagged"),
    ]);

    const accounts = await moderation.fetchFlaggedAccounts();

    expect(getIds(accounts)).toEqual(["both", "refunded", "suspended"]);
  });
});

describe("for a member", () => {
  it.each(["fetchOpenReports", "fetchHiddenTargetPage", "fetchFlaggedAccounts"])(
    "refuses %s",
    async (methodName) => {
      const resultPromise = connectClient("member").moderation[methodName](null);

      await expect(resultPromise).rejects.toMatchObject({ reason: "permission-denied" });
    },
  );

  it("returns null for the flags of another account", async () => {
    expect(await connectClient("member").moderation.fetchAccountFlags("owner")).toBeNull();
  });
});
