import { openSetting } from "./support/account";
import { getComment } from "./support/comments";
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getTab,
  openDrawerItem,
  pressButton,
  selectTab,
} from "./support/controls";
import { readDocument } from "./support/database";
import { getCard, openEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, restartApp, setAppState } from "./support/lifecycle";
import { createComments, createEntry, createUniqueName } from "./support/testData";

test("a new nickname shows on earlier posts and comments", async ({ page, user }) => {
  const nickname = createUniqueName("moss");
  const entry = await createEntry(user, { hashtags: user.interests });
  await createComments(entry, user, ["A note to myself."]);
  await launchApp(page, user);
  await openSetting(page, "Nickname");

  await getField(page, "Nickname").fill(nickname);
  await pressButton(page, "Save");

  await pressButton(page, "Back");
  await expect(getCard(page, entry.body)).toContainText(nickname);
  await openEntry(page, entry.body);
  await expect(getComment(page, "A note to myself.")).toContainText(nickname);
});

test("interests are edited from Profile", async ({ page, user }) => {
  await launchApp(page, user);
  await selectTab(page, "Profile");
  await pressButton(page, "Edit interests");

  await page.getByRole("checkbox", { name: "#grief", exact: true }).check();
  await page.getByRole("checkbox", { name: `#${user.interests[0]}` }).uncheck();
  await pressButton(page, "Save");

  await expect(getButton(page, /^#/)).toHaveText(["#grief"]);
  expect(await readDocument("users", user.id)).toMatchObject({ interests: ["grief"] });
});

test("the chosen language applies at once and survives a restart", async ({ page, user }) => {
  await launchApp(page, user);
  await openSetting(page, "Language");

  await getRadio(page, "한국어").click();

  await expect(getHeading(page, "설정")).toBeVisible();
  await setAppState(page, "background");
  await page.reload();
  await expect(getTab(page, "명상")).toBeVisible();
});

test("the chosen appearance survives a restart", async ({ page, user }) => {
  await launchApp(page, user);
  await openDrawerItem(page, "Settings");
  const heading = getHeading(page, "Settings");
  const lightColor = await heading.evaluate((element) => getComputedStyle(element).color);

  await selectTab(page, "Dark");
  await getRadio(page, "Violet").click();

  await setAppState(page, "background");
  await restartApp(page);
  await openDrawerItem(page, "Settings");
  await expect(getRadio(page, "Violet")).toBeChecked();
  await expect(heading).not.toHaveCSS("color", lightColor);
});
