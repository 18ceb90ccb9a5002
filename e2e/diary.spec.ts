import { getComment } from "./support/comments";
import {
  confirmDialog,
  getBalanceButton,
  getText,
  pressButton,
  selectTab,
} from "./support/controls";
import { readEntries, readTransactions } from "./support/database";
import {
  addHashtags,
  chooseEntryAction,
  deleteEntry,
  fillComposer,
  getBodyField,
  getCard,
  getCards,
  getLockSwitch,
  openEntry,
  submitComposer,
  writeLockedEntry,
} from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { readBodiesUntil } from "./support/lists";
import { createComments, createEntry, createUniqueName } from "./support/testData";

/** Draws enough of "All" that the posts of parallel tests cannot push a new post out of it. */
const TALL_DEVICE = { viewport: { width: 390, height: 2400 } };

test("acceptance 1: a new entry is in the private diary and in no other account's feed", async ({
  page,
  user,
  author,
}) => {
  const olderPost = await createEntry(author, { hashtags: user.interests, createdAt: Date.now() });
  const body = createUniqueName("Private");
  await launchApp(page, author);

  await pressButton(page, "Write");
  await fillComposer(page, body);
  await addHashtags(page, user.interests);
  await expect(getLockSwitch(page)).toBeChecked();
  await submitComposer(page);

  await expect(getText(page, "+10 watts for today's entry")).toBeVisible();
  await selectTab(page, "Profile");
  await selectTab(page, "My private diary");
  await expect(getCard(page, body)).toBeVisible();
  await launchApp(page, user);
  expect(await readBodiesUntil(page, olderPost.body)).not.toContain(body);
  await selectTab(page, "All");
  expect(await readBodiesUntil(page, olderPost.body)).not.toContain(body);
});

test("acceptance 2: an unlocked entry reaches another account's feed within 10 seconds", async ({
  page,
  user,
  author,
  launchOtherDevice,
}) => {
  const readerPage = await launchOtherDevice(user, TALL_DEVICE);
  await selectTab(readerPage, "All");
  const { body } = await createEntry(author, { isLocked: true, createdAt: Date.now() });
  await launchApp(page, author);
  await selectTab(page, "Profile");

  await chooseEntryAction(page, body, "Unlock and share");
  await confirmDialog(page, "Share");

  await expect(getCard(readerPage, body)).toBeVisible({ timeout: 10_000 });
});

test("acceptance 3: a re-locked entry leaves the feed, and its author still sees the comments", async ({
  page,
  user,
  author,
  post,
  launchOtherDevice,
}) => {
  await createComments(post, user, ["Same here.", "Take care."]);
  const readerPage = await launchOtherDevice(user);
  await expect(getCard(readerPage, post.body)).toBeVisible();
  await launchApp(page, author);
  await selectTab(page, "Profile");
  await selectTab(page, "My shared posts");

  await chooseEntryAction(page, post.body, "Lock");

  await expect(getCard(readerPage, post.body)).toBeHidden({ timeout: 10_000 });
  await selectTab(page, "My private diary");
  await openEntry(page, post.body);
  await expect(getComment(page, "Same here.")).toBeVisible();
  await expect(getComment(page, "Take care.")).toBeVisible();
  await expect(getText(page, "Only you can see these now.")).toBeVisible();
});

test("acceptance 5: two entries on one day earn 10 watts in one transaction", async ({
  page,
  user,
}) => {
  await launchApp(page, user);

  await writeLockedEntry(page, "The morning was slow.");
  await writeLockedEntry(page, "The afternoon was better.");

  await expect.poll(() => readEntries(user)).toHaveLength(2);
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 10 watts");
  expect(await readTransactions(user)).toMatchObject([{ reason: "entry", amount: 10 }]);
});

test("an edit replaces the text and the emotion", async ({ page, user }) => {
  const entry = await createEntry(user, { hashtags: user.interests });
  await launchApp(page, user);

  await chooseEntryAction(page, entry.body, "Edit");
  await expect(getBodyField(page)).toHaveValue(entry.body);
  await fillComposer(page, "On second thought, a good day.", "Joy");
  await submitComposer(page, "Share");

  await expect(getCards(page)).toHaveText([/Joy.*On second thought, a good day\./]);
  expect(await readEntries(user)).toMatchObject([
    { body: "On second thought, a good day.", emotion: "joy" },
  ]);
});

test("deleting today's entry erases it and takes its reward back", async ({ page, user }) => {
  await launchApp(page, user);
  await writeLockedEntry(page, "Written in haste.");
  await expect(getText(page, "+10 watts for today's entry")).toBeVisible();
  await selectTab(page, "Profile");

  await deleteEntry(page, "Written in haste.");

  await expect(getText(page, "Deleted. 10 watts were taken back.")).toBeVisible();
  await expect(getText(page, "Your diary starts with one line")).toBeVisible();
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 0 watts");
  expect(JSON.stringify(await readEntries(user))).not.toContain("Written in haste.");
});

test("an edit that began before a lock keeps its text and stays locked", async ({ page, user }) => {
  const entry = await createEntry(user, { hashtags: user.interests });
  await launchApp(page, user);
  await chooseEntryAction(page, entry.body, "Edit");
  await getBodyField(page).fill("More than I meant to share.");
  await pressButton(page, "Close");
  await selectTab(page, "Profile");
  await selectTab(page, "My shared posts");
  await chooseEntryAction(page, entry.body, "Lock");
  await selectTab(page, "My private diary");

  await chooseEntryAction(page, entry.body, "Edit");
  await submitComposer(page);

  expect(await readEntries(user)).toMatchObject([
    { body: "More than I meant to share.", isLocked: true },
  ]);
});
