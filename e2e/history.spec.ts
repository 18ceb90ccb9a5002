import {
  getCalendarDay,
  getTimestampInPreviousMonth,
  selectDayInPreviousMonth,
} from "./support/calendar";
import {
  getButton,
  getField,
  getHeading,
  getText,
  pressButton,
  selectTab,
} from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { readDrawnBodies } from "./support/lists";
import { createEntries, createEntry, createSessions } from "./support/testData";

test("a tapped calendar day lists its entries and sessions", async ({ page, user }) => {
  const createdAt = getTimestampInPreviousMonth();
  const entry = await createEntry(user, { isLocked: true, emotion: "gratitude", createdAt });
  await createSessions(user, [createdAt]);
  await launchApp(page, user);
  await selectTab(page, "Profile");

  await selectDayInPreviousMonth(page, createdAt);

  await expect(getCalendarDay(page, createdAt)).toHaveAccessibleName(/Gratitude · Meditated$/);
  await expect(getButton(page, new RegExp(`^${entry.body}`))).toBeVisible();
  await expect(getText(page, "Looking back on today")).toBeVisible();
});

test("a cell of the year overview opens its day", async ({ page, user }) => {
  const previousYear = new Date().getUTCFullYear() - 1;
  const createdAt = new Date().setUTCFullYear(previousYear, 5, 15);
  const entry = await createEntry(user, { isLocked: true, emotion: "joy", createdAt });
  await launchApp(page, user);
  await selectTab(page, "Profile");
  await pressButton(page, "Year in colours");
  await pressButton(page, "Previous year");

  await page.getByRole("link", { name: `15 Jun ${previousYear} · Joy` }).click();

  await expect(getHeading(page, `June ${previousYear}`)).toBeVisible();
  await expect(getButton(page, new RegExp(`^${entry.body}`))).toBeVisible();
});

test("search narrows the diary by text, emotion and hashtag", async ({ page, user }) => {
  await createEntries(user, [
    { isLocked: true, body: "Tea with my sister.", emotion: "joy", hashtags: ["family"] },
    { isLocked: true, body: "Tea in the sun.", emotion: "joy" },
    { isLocked: true, body: "Cold tea at my desk.", emotion: "tired" },
    { isLocked: true, body: "A call from home.", emotion: "joy", hashtags: ["family"] },
  ]);
  await launchApp(page, user);
  await selectTab(page, "Profile");
  await pressButton(page, "Search my diary");

  await getField(page, "Words or #hashtags").fill("tea");
  await expect(getText(page, "3 entries")).toBeVisible();
  await page.getByRole("checkbox", { name: "Joy" }).click();
  await expect(getText(page, "2 entries")).toBeVisible();
  await page.getByRole("checkbox", { name: "#family" }).click();

  await expect.poll(() => readDrawnBodies(page)).toEqual(["Tea with my sister."]);
});
