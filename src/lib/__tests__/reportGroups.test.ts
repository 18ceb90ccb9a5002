import { groupReports } from "../reportGroups";
import { getIds } from "./support/builders";

function buildReport(targetId, reason, createdAt, targetType = "entry") {
  const target = { targetType, targetId, entryId: "post", targetAuthorId: "radio" };
  return { ...target, id: `report${createdAt}`, reporterId: "mina", reason, createdAt };
}

it("counts the reasons of a target, and names no reporter", () => {
  const reports = ["spam", "other", "spam"].map((reason, index) =>
    buildReport("post", reason, index),
  );

  expect(groupReports(reports)).toEqual([
    {
      id: "entry_post",
      targetType: "entry",
      targetId: "post",
      entryId: "post",
      targetAuthorId: "radio",
      reasonCounts: { spam: 2, other: 1 },
    },
  ]);
});

it("counts a report once when two queries returned it", () => {
  const report = buildReport("post", "self_harm_concern", 1);

  expect(groupReports([report, { ...report }])[0].reasonCounts).toEqual({ self_harm_concern: 1 });
});

it("keeps an entry and a comment with the same id apart", () => {
  const reports = [buildReport("a", "spam", 1, "entry"), buildReport("a", "spam", 2, "comment")];

  expect(getIds(groupReports(reports))).toEqual(["entry_a", "comment_a"]);
});

it("lists self-harm concerns first, and otherwise the oldest report first", () => {
  const reports = [
    buildReport("newerConcern", "self_harm_concern", 5),
    buildReport("newerSpam", "spam", 2),
    buildReport("olderConcern", "self_harm_concern", 4),
    buildReport("olderSpam", "spam", 3),
    buildReport("olderSpam", "spam", 1),
  ];

  const targetIds = groupReports(reports).map(({ targetId }) => targetId);

  expect(targetIds).toEqual(["olderConcern", "newerConcern", "olderSpam", "newerSpam"]);
});
