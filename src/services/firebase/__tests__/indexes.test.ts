import without from "lodash/without";

import { connectClient, setUpClients } from "./support/clients";
import { findMissingIndexes, formatIndex } from "./support/indexUsage";
import { buildEntry } from "../../../../dev/documentBuilders";
import { indexes } from "../../../../firestore.indexes.json";
import { writeDocuments } from "../../../../functions/__tests__/support/database";

setUpClients();

// setUpIndexCheck.ts checks the queries of every test file. This file shows that the check detects
// the loss of each index, which also shows that no index is unused.
beforeAll(async () => {
  const { userId, ...client } = connectClient("moderator");
  const dateRange = { startDate: "2027-01-01", endDate: "2027-01-31" };
  const entryFilters = [
    { scope: "feed", hashtags: null },
    { scope: "feed", hashtags: ["music", "sleep"] },
    { scope: "profile", authorId: userId, isLocked: true },
    { scope: "dateRange", authorId: userId, ...dateRange },
    { scope: "wholeDiary", authorId: userId },
  ];
  await writeDocuments("entries", [buildEntry({ id: "post" })]);

  await Promise.all([
    ...entryFilters.map((filter) => client.entries.fetchEntryPage(filter, null)),
    client.comments.fetchCommentPage("post", userId, null),
    client.comments.fetchActivityPage(userId, null),
    client.empathies.fetchHasEmpathy(userId, "post"),
    client.meditations.fetchSessions(userId, dateRange),
    client.moderation.fetchOpenReports(),
    client.users.fetchTransactionPage(userId, null),
  ]);
});

it("declares every composite index that the repositories need", async () => {
  expect(await findMissingIndexes(indexes)).toEqual([]);
});

it.each(indexes.map((index) => [formatIndex(index), index]))(
  "detects the removal of %s",
  async (indexText, index) => {
    expect(await findMissingIndexes(without(indexes, index))).toEqual([indexText]);
  },
);

it("requires no index for the equality filters of the empathy query", async () => {
  expect(await findMissingIndexes([])).not.toContainEqual(expect.stringContaining("empathies"));
});
