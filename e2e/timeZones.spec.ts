import { getButton, selectTab } from "./support/controls";
import { readEntries } from "./support/database";
import { writeLockedEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";

test.use({ timezoneId: "America/Los_Angeles" });

test("an entry that was written in Seoul keeps its day in Los Angeles", async ({
  page,
  user,
  launchOtherDevice,
}) => {
  const seoulPage = await launchOtherDevice(user, { timezoneId: "Asia/Seoul" });
  await seoulPage.clock.setSystemTime("2026-01-10T08:00:00+09:00");
  await writeLockedEntry(seoulPage, "At the airport.");
  await expect.poll(() => readEntries(user)).toHaveLength(1);

  await page.clock.setSystemTime("2026-01-11T12:00:00-08:00");
  await launchApp(page, user);
  await selectTab(page, "Profile");

  await expect(getButton(page, "Saturday, 10 Jan · Calm")).toBeVisible();
  await expect(getButton(page, "Friday, 9 Jan")).toBeVisible();
});

test("an entry at 23:59 before a clock change stays on its day", async ({ page, user }) => {
  await page.clock.setSystemTime("2027-03-13T23:59:00-08:00");
  await launchApp(page, user);
  await writeLockedEntry(page, "One minute to midnight.");
  await expect.poll(() => readEntries(user)).toHaveLength(1);

  await page.clock.setSystemTime("2027-03-14T12:00:00-07:00");
  await selectTab(page, "Profile");

  await expect(getButton(page, "Saturday, 13 Mar · Calm")).toBeVisible();
  await expect(getButton(page, "Sunday, 14 Mar")).toBeEnabled();
});
