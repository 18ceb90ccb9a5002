import {
  answerPrompt,
  getHeading,
  getTab,
  getText,
  openDrawerItem,
  pressButton,
} from "./support/controls";
import { getBodyField, startEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, setAppState } from "./support/lifecycle";

test.beforeEach(async ({ page, user }) => {
  await launchApp(page, user);
  await openDrawerItem(page, "Settings");
  await page.getByRole("switch", { name: "App lock" }).click();
  await answerPrompt(page, "Authenticate");
  await pressButton(page, "Back");
});

test("the app locks in the background, and returns to the open draft", async ({ page }) => {
  await startEntry(page, "Nobody else should read this.");

  await setAppState(page, "background");
  await setAppState(page, "active");

  await expect(getText(page, "Bandi is locked")).toBeVisible();
  await expect(getBodyField(page)).toBeHidden();
  await pressButton(page, "Open Bandi");
  await answerPrompt(page, "Authenticate");
  await expect(getBodyField(page)).toHaveValue("Nobody else should read this.");
});

test("without authentication, a restarted app offers only crisis help", async ({ page }) => {
  await page.reload();

  await pressButton(page, "Open Bandi");
  await answerPrompt(page, "Cancel");
  await pressButton(page, "Need help right now?");

  await expect(getHeading(page, "Helplines")).toBeVisible();
  await pressButton(page, "Close");
  await expect(getText(page, "Bandi is locked")).toBeVisible();
  await expect(getTab(page, "Profile")).toBeHidden();
});
