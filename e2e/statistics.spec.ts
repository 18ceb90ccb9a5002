import { getText, selectTab } from "./support/controls";
import { getTimestampDaysAgo } from "./support/dates";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { createEntries, createSessions } from "./support/testData";

function getEmotionRows(page) {
  return page.getByRole("img", { name: /%$/ });
}

function buildDiaryDay(daysAgo, emotion, hashtags = []) {
  return { isLocked: true, createdAt: getTimestampDaysAgo(daysAgo), emotion, hashtags };
}

async function openStatistics(page, user, rangeName) {
  await launchApp(page, user);
  await selectTab(page, "Statistics");
  await selectTab(page, rangeName);
}

test("acceptance 10: the 7-day range counts only the entries of the last 7 days", async ({
  page,
  user,
}) => {
  await createEntries(user, [buildDiaryDay(2, "sadness"), buildDiaryDay(10, "joy")]);

  await openStatistics(page, user, "7 days");

  await expect(getEmotionRows(page)).toHaveAccessibleName("Sadness: 1 entry, 100%");
});

test("equally frequent emotions are shown as a tie", async ({ page, user }) => {
  await createEntries(user, [buildDiaryDay(2, "sadness"), buildDiaryDay(29, "joy")]);

  await openStatistics(page, user, "30 days");

  await expect(getText(page, "Equally often: Joy, Sadness")).toBeVisible();
  await expect(getEmotionRows(page)).toHaveText([/50%/, /50%/]);
});

test("a range without entries shows the empty state", async ({ page, user }) => {
  await createEntries(user, [buildDiaryDay(4, "calm")]);

  await openStatistics(page, user, "3 days");

  await expect(getText(page, "Record an emotion to see your statistics")).toBeVisible();
});

test("insights give the counts for a hashtag and for days with a meditation", async ({
  page,
  user,
}) => {
  await createEntries(user, [
    ...[1, 2, 3].map((daysAgo) => buildDiaryDay(daysAgo, "calm")),
    ...[4, 5, 6].map((daysAgo) => buildDiaryDay(daysAgo, "tired", ["work"])),
    buildDiaryDay(7, "joy", ["work"]),
  ]);
  await createSessions(user, [1, 2, 3].map(getTimestampDaysAgo));

  await openStatistics(page, user, "30 days");

  await expect(getText(page, "With #work, you chose Tired in 3 of 4 entries.")).toBeVisible();
  await expect(
    page.getByText("on 3 of 3 days with a meditation, and on 1 of 4 days without."),
  ).toBeVisible();
});
