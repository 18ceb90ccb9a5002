import { answerPrompt, getText, openDrawerItem, pressButton, selectTab } from "./support/controls";
import { readDocument } from "./support/database";
import { getBodyField } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, restartApp, terminateApp } from "./support/lifecycle";
import { createUser } from "./support/testData";

/** Where the preview's stand-in keeps the system's schedule. */
const SCHEDULE_KEY = "preview:reminder";

const PERMISSION_NOTICE = "Notifications are off for Bandi";

function readScheduledReminder(page) {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)), SCHEDULE_KEY);
}

function getReminderSwitch(page) {
  return page.getByRole("switch", { name: "Daily reminder" });
}

/** Accepts the time that the picker offers, 21:00. */
async function setReminder(page, permissionChoice) {
  await openDrawerItem(page, "Settings");
  await getReminderSwitch(page).click();
  await pressButton(page, "Save");
  await answerPrompt(page, permissionChoice);
}

test("a reminder is scheduled at its wall-clock time until it is turned off", async ({
  page,
  user,
}) => {
  await launchApp(page, user);

  await setReminder(page, "Allow");

  await expect(getText(page, "Every day at 9:00 pm")).toBeVisible();
  await expect.poll(() => readScheduledReminder(page)).toMatchObject({ hour: 21, minute: 0 });
  await getReminderSwitch(page).click();
  await expect.poll(() => readScheduledReminder(page)).toBeNull();
});

test("a refused permission turns the reminder off and says why", async ({ page, user }) => {
  await launchApp(page, user);

  await setReminder(page, "Don't allow");

  await expect(getText(page, PERMISSION_NOTICE)).toBeVisible();
  await expect(getReminderSwitch(page)).not.toBeChecked();
  expect(await readScheduledReminder(page)).toBeNull();
});

test("a reminder that the system has lost is scheduled again at launch", async ({ page, user }) => {
  await launchApp(page, user);
  await setReminder(page, "Allow");
  await expect.poll(() => readDocument("users", user.id)).toMatchObject({ reminderTime: "21:00" });
  await terminateApp(page);
  await page.evaluate((key) => localStorage.removeItem(key), SCHEDULE_KEY);

  await restartApp(page);

  await expect.poll(() => readScheduledReminder(page)).toMatchObject({ hour: 21, minute: 0 });
});

test("on a new device without the permission, Settings says why there is no reminder", async ({
  page,
}) => {
  await launchApp(page, await createUser({ reminderTime: "21:00" }));

  await openDrawerItem(page, "Settings");

  await expect(getText(page, PERMISSION_NOTICE)).toBeVisible();
});

test("a tapped reminder opens the Composer", async ({ page, user }) => {
  await launchApp(page, user);
  await selectTab(page, "Sounds");

  await page.evaluate(() => dispatchEvent(new Event("reminderTap")));

  await expect(getBodyField(page)).toBeVisible();
});
