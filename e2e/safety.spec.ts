import { times } from "lodash";

import { openSetting } from "./support/account";
import { chooseCommentAction, getComment } from "./support/comments";
import {
  confirmDialog,
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
  openDrawerItem,
  pressButton,
  selectTab,
} from "./support/controls";
import { readEntries } from "./support/database";
import { getCard, openEntry, writeLockedEntry, writeSharedEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { readDrawnBodies } from "./support/lists";
import { goOffline } from "./support/network";
import { createComments, createEntries, createEntry, hideEntry } from "./support/testData";

test("the author of a hidden post sees it marked, with a link to help", async ({
  page,
  author,
  post,
}) => {
  await hideEntry(post);
  await launchApp(page, author);

  await selectTab(page, "Profile");
  await selectTab(page, "My shared posts");

  await expect(getCard(page, post.body)).toContainText("Hidden after review");
  await pressButton(page, "If things are hard, help is here");
  await expect(getHeading(page, "Helplines")).toBeVisible();
});

test("a suspended member's post stays on the device and does not hold up the diary", async ({
  page,
  suspendedUser,
}) => {
  await launchApp(page, suspendedUser);

  await writeSharedEntry(page, "For everyone.", suspendedUser.interests);
  await writeLockedEntry(page, "Only for me.");

  await expect.poll(() => readEntries(suspendedUser)).toMatchObject([{ body: "Only for me." }]);
  await selectTab(page, "Profile");
  await selectTab(page, "My shared posts");
  await expect(getCard(page, "For everyone.")).toContainText(
    "Only on this phone. Sharing is paused",
  );
});

test("a blocked member's posts and comments vanish until they are unblocked", async ({
  page,
  user,
  author,
  post,
}) => {
  const ownPost = await createEntry(user, { hashtags: user.interests });
  await createComments(ownPost, author, ["An unkind remark."]);
  await launchApp(page, user);
  await openEntry(page, ownPost.body);

  await chooseCommentAction(page, "An unkind remark.", "Block this person");
  await confirmDialog(page, "Block");

  await expect(getComment(page, "An unkind remark.")).toBeHidden();
  await pressButton(page, "Back");
  await expect.poll(() => readDrawnBodies(page)).toEqual([ownPost.body]);

  await openSetting(page, "Blocked people");
  await pressButton(page, "Unblock");

  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await expect(getCard(page, post.body)).toBeVisible();
});

test("a muted word hides a whole page of posts without ending the feed", async ({
  page,
  user,
  author,
}) => {
  const hashtags = user.interests;
  await createEntries(author, [
    ...times(20, (index) => ({ hashtags, body: `Exam number ${index} is tomorrow.` })),
    { hashtags, body: "A walk by the river." },
  ]);
  await launchApp(page, user);
  await openSetting(page, "Muted words");

  await getField(page, "A word or #hashtag").fill("exam");
  await pressButton(page, "Add");

  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await expect.poll(() => readDrawnBodies(page)).toEqual(["A walk by the river."]);
});

test("crisis help lists a chosen country's helplines, signed out and offline", async ({ page }) => {
  await page.goto("/");
  await expect(getField(page, "E-mail")).toBeVisible();
  await goOffline(page);
  await pressButton(page, "Need help right now?");
  await expect(getButton(page, /^Call /)).toHaveText([/988/, /911/]);

  await pressButton(page, "United States");
  await getRadio(page, "South Korea").click();

  await expect(getButton(page, /^Call /)).toHaveText([/109/, /1577-0199/, /119/]);
});

test("Breathe paces six breaths, then leads through grounding", async ({ page, user }) => {
  await page.clock.install();
  await launchApp(page, user);

  await openDrawerItem(page, "Breathe");

  for (let breathIndex = 0; breathIndex < 6; breathIndex += 1) {
    await expect(getText(page, "Breathe in")).toBeVisible();
    await page.clock.fastForward(4000);
    await expect(getText(page, "Breathe out")).toBeVisible();
    await page.clock.fastForward(6000);
  }
  for (const sense of ["see", "feel", "hear", "smell", "taste"]) {
    await expect(page.getByText(`you can ${sense}`)).toBeVisible();
    await pressButton(page, "Next");
  }
  await expect(getText(page, "You are here")).toBeVisible();
});
