import {
  chooseCommentAction,
  getComment,
  getCommentField,
  postComment,
  submitComment,
} from "./support/comments";
import {
  confirmDialog,
  getBalanceButton,
  getButton,
  getField,
  getHeading,
  getText,
  pressButton,
} from "./support/controls";
import { readComments, readTransactions } from "./support/database";
import { openEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { createComments } from "./support/testData";

test("acceptance 6: six comments on one day earn 10 watts", async ({ page, user, post }) => {
  await launchApp(page, user);
  await openEntry(page, post.body);

  for (const commentNumber of [1, 2, 3, 4, 5, 6]) {
    await postComment(page, `Kind word number ${commentNumber}.`);
  }

  await expect(getHeading(page, "6 comments")).toBeVisible();
  await pressButton(page, "Back");
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 10 watts");
  expect(await readTransactions(user)).toHaveLength(5);
});

test("a member edits their comment", async ({ page, user, post }) => {
  await createComments(post, user, ["Hang in their."]);
  await launchApp(page, user);
  await openEntry(page, post.body);

  await chooseCommentAction(page, "Hang in their.", "Edit");
  await getField(page, "Your comment").fill("Hang in there.");
  await pressButton(page, "Save");

  await expect(getComment(page, "Hang in there.")).toBeVisible();
  expect(await readComments(user)).toMatchObject([{ body: "Hang in there." }]);
});

test("deleting today's comment takes its reward back", async ({ page, user, post }) => {
  await launchApp(page, user);
  await openEntry(page, post.body);
  await postComment(page, "Wrong post, sorry.");

  await chooseCommentAction(page, "Wrong post, sorry.", "Delete");
  await confirmDialog(page, "Delete");

  await expect(getText(page, "Deleted. 2 watts were taken back.")).toBeVisible();
  await expect(getHeading(page, "No comments yet")).toBeVisible();
});

test("a comment of 501 characters is refused and kept", async ({ page, user, post }) => {
  const body = "가".repeat(501);
  await launchApp(page, user);
  await openEntry(page, post.body);

  await submitComment(page, body);

  await expect(page.getByRole("alert")).toHaveText("A comment can have up to 500 characters.");
  await expect(getCommentField(page)).toHaveValue(body);
});

test("Activity marks a new comment as unread until it is opened", async ({
  page,
  user,
  author,
  post,
}) => {
  await launchApp(page, author);

  await createComments(post, user, ["You are not alone."]);

  await pressButton(page, "Activity, new comments");
  await expect(getButton(page, /New.*You are not alone\./)).toBeVisible();
  await pressButton(page, "Back");
  await expect(getButton(page, "Activity")).toBeVisible();
});
