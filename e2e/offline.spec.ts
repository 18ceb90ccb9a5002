import { openSetting, signOut, submitCredentials } from "./support/account";
import { getCommentField, submitComment } from "./support/comments";
import {
  confirmDialog,
  getBalanceButton,
  getButton,
  getHeading,
  getText,
  pressButton,
  selectTab,
} from "./support/controls";
import { readEntries } from "./support/database";
import { getCard, getEmpathyButton, openEntry, writeLockedEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, waitUntilStored } from "./support/lifecycle";
import { goOffline, goOnline, restartAppOffline, stallFirestore } from "./support/network";
import { getTrack, playTrack } from "./support/player";
import { createEntry, createUnlock, createUser } from "./support/testData";
import { BUY_BUTTON_NAME, openWallet } from "./support/wallet";

const OFFLINE_NOTICE = "Offline. Showing what was saved earlier.";

test("acceptance 11: an entry written offline waits, then syncs and earns its reward", async ({
  page,
  user,
}) => {
  const card = getCard(page, "Written in a tunnel.");
  await launchApp(page, user);
  await goOffline(page);
  await writeLockedEntry(page, "Written in a tunnel.");
  await selectTab(page, "Profile");
  await expect(card).toContainText("Waiting to sync");

  await goOnline(page);

  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 10 watts");
  await expect(card).not.toContainText("Waiting to sync");
  expect(await readEntries(user)).toMatchObject([{ body: "Written in a tunnel." }]);
});

test("a cold start offline shows the cached feed and the recent diary", async ({
  page,
  user,
  post,
}) => {
  const entry = await createEntry(user, { isLocked: true });
  await launchApp(page, user);
  await waitUntilStored(page, post.body);
  await waitUntilStored(page, entry.body);

  await restartAppOffline(page);

  await expect(getText(page, OFFLINE_NOTICE)).toBeVisible();
  await expect(getCard(page, post.body)).toBeVisible();
  await selectTab(page, "Profile");
  await expect(getCard(page, entry.body)).toBeVisible();
});

test("a cold start offline plays an unlocked track that was played before", async ({
  page,
  user,
}) => {
  await createUnlock(user, "body-scan");
  await launchApp(page, user);
  await playTrack(page, "Meditate", "Body scan");
  await waitUntilStored(page, "body-scan.m4a");

  await restartAppOffline(page);

  await selectTab(page, "Meditate");
  await expect(getTrack(page, "Body scan")).toContainText("Unlocked");
  await playTrack(page, "Meditate", "Body scan");
});

test("a stalled connection times out into the offline state", async ({ page, user }) => {
  await page.clock.install();
  await launchApp(page, user);
  await expect(getText(page, "No posts yet — write the first one")).toBeVisible();
  await stallFirestore(page);
  await selectTab(page, "All");
  await expect(page.getByRole("progressbar")).toBeVisible();

  await page.clock.fastForward(10_000);

  await expect(getText(page, "Needs a connection")).toBeVisible();
  await expect(getButton(page, "Retry")).toBeVisible();
});

test("empathy needs a connection", async ({ page, user, post }) => {
  await launchApp(page, user);
  await openEntry(page, post.body);
  await expect(getHeading(page, "No comments yet")).toBeVisible();
  await goOffline(page);

  await getEmpathyButton(page).click();

  await expect(getText(page, "Needs a connection")).toBeVisible();
  await expect(getEmpathyButton(page)).not.toBeChecked();
});

test("a comment needs a connection, and keeps its text", async ({ page, user, post }) => {
  await launchApp(page, user);
  await openEntry(page, post.body);
  await goOffline(page);

  await submitComment(page, "Thinking of you.");

  await expect(page.getByRole("alert")).toHaveText("Needs a connection");
  await expect(getCommentField(page)).toHaveValue("Thinking of you.");
});

test("an unlock needs a connection", async ({ page }) => {
  await launchApp(page, await createUser({ wattBalance: 20 }));
  await selectTab(page, "Meditate");
  await getTrack(page, "Body scan").click();
  await goOffline(page);

  await pressButton(page, "Unlock");

  await expect(page.getByRole("alert")).toHaveText("Needs a connection");
});

test("a purchase needs a connection", async ({ page, user }) => {
  await launchApp(page, user);
  await openWallet(page);
  await expect(getText(page, "Your first entry earns your first watts")).toBeVisible();
  await goOffline(page);

  await pressButton(page, BUY_BUTTON_NAME);

  await expect(getText(page, "Needs a connection")).toBeVisible();
  await expect(page.getByTestId("stand-in-prompt")).toBeHidden();
});

test("the next account neither sees nor sends a queued entry, which waits for its author", async ({
  page,
  user,
  author,
}) => {
  await launchApp(page, author);
  await goOffline(page);
  await writeLockedEntry(page, "Only mine.");
  await openSetting(page, "Sign out");
  await expect(page.getByRole("alertdialog")).toContainText("1 item hasn't synced.");
  await confirmDialog(page, "Sign out");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await goOnline(page);

  await submitCredentials(page, user);
  await selectTab(page, "Profile");

  await expect(getText(page, "Your diary starts with one line")).toBeVisible();
  await signOut(page);
  expect(await readEntries(user)).toEqual([]);
  expect(await readEntries(author)).toEqual([]);
  await submitCredentials(page, author);
  await expect.poll(() => readEntries(author)).toMatchObject([{ body: "Only mine." }]);
});
