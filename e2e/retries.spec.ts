import { getCalendarDay } from "./support/calendar";
import { getCommentField, getComments, submitComment } from "./support/comments";
import { getText, pressButton, selectTab } from "./support/controls";
import {
  readComments,
  readDocument,
  readEntries,
  readSessions,
  readTransactions,
} from "./support/database";
import {
  chooseEntryAction,
  deleteEntry,
  fillComposer,
  getBodyField,
  getCard,
  openEntry,
  submitComposer,
  writeLockedEntry,
  writeSharedEntry,
} from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, restartApp, terminateApp, waitUntilStored } from "./support/lifecycle";
import {
  delayFirestoreResponses,
  dropNextResponse,
  dropResponses,
  goOffline,
  goOnline,
  keepAssetsAvailableOffline,
} from "./support/network";
import { playTrack, raisePlaybackRate } from "./support/player";

test("an entry whose response is lost is stored and rewarded once", async ({ page, user }) => {
  await launchApp(page, user);
  await dropNextResponse(page, "createEntry");

  await writeLockedEntry(page, "Sent twice.");

  await selectTab(page, "Profile");
  await expect(getCard(page, "Sent twice.")).not.toContainText("Waiting to sync");
  expect(await readEntries(user)).toHaveLength(1);
  expect(await readTransactions(user)).toMatchObject([{ amount: 10 }]);
});

test("an entry that syncs during a slow read of its list is in that list", async ({
  page,
  user,
}) => {
  await launchApp(page, user);
  await waitUntilStored(page, user.nickname);
  await terminateApp(page);
  const releaseResponses = await delayFirestoreResponses(page);
  await restartApp(page);
  await selectTab(page, "Profile");
  await pressButton(page, /^Write about this day/);
  await fillComposer(page, "Faster than the calendar.");
  await submitComposer(page);
  await expect(getText(page, "+10 watts for today's entry")).toBeVisible();

  releaseResponses();

  await expect(page.getByRole("progressbar")).toHaveCount(0);
  // On a busy machine the delayed read times out, and the app repeats it after 15 seconds.
  await expect(getCalendarDay(page, Date.now())).toHaveAccessibleName(/Calm$/, { timeout: 30_000 });
});

test("a comment whose response is lost keeps its text, and is stored and rewarded once", async ({
  page,
  user,
  post,
}) => {
  await launchApp(page, user);
  await openEntry(page, post.body);
  await dropNextResponse(page, "addComment");
  await submitComment(page, "Sent twice.");
  await expect(page.getByRole("alert")).toHaveText("Needs a connection");

  await pressButton(page, "Send");

  await expect(getCommentField(page)).toHaveValue("");
  await expect(getComments(page)).toHaveText([/Sent twice\./]);
  expect(await readComments(user)).toHaveLength(1);
  expect(await readTransactions(user)).toMatchObject([{ amount: 2 }]);
});

test("a session that ends offline and loses a response is stored and rewarded once", async ({
  page,
  user,
}) => {
  await launchApp(page, user);
  await keepAssetsAvailableOffline(page);
  await playTrack(page, "Sounds", "Window seat");
  await goOffline(page);
  await raisePlaybackRate(page);
  await expect(getText(page, "Session complete · Waiting to sync")).toBeVisible({
    timeout: 30_000,
  });
  await dropNextResponse(page, "completeSession");

  await goOnline(page);

  await expect(getText(page, "Session complete · +5 watts")).toBeVisible();
  expect(await readSessions(user)).toHaveLength(1);
  expect(await readTransactions(user)).toMatchObject([{ amount: 5 }]);
});

test.describe("a shared entry that is stored but still queued", () => {
  const BODY = "Shared too quickly.";
  let entryId;
  let restoreResponses;

  test.beforeEach(async ({ page, user }) => {
    await launchApp(page, user);
    restoreResponses = await dropResponses(page, "createEntry");
    await writeSharedEntry(page, BODY, user.interests);
    await expect.poll(() => readEntries(user)).toMatchObject([{ isLocked: false }]);
    [{ id: entryId }] = await readEntries(user);
    await expect(getCard(page, BODY)).toContainText("Waiting to sync");
  });

  test("ends locked after Lock", async ({ page, user }) => {
    await chooseEntryAction(page, BODY, "Lock");
    restoreResponses();

    await expect.poll(() => readEntries(user)).toMatchObject([{ id: entryId, isLocked: true }]);
  });

  test("ends edited, with one reward, after Edit", async ({ page, user }) => {
    await chooseEntryAction(page, BODY, "Edit");
    await getBodyField(page).fill("Put more carefully.");
    await submitComposer(page, "Share");
    restoreResponses();

    await expect
      .poll(() => readEntries(user))
      .toMatchObject([{ id: entryId, body: "Put more carefully." }]);
    expect(await readTransactions(user)).toHaveLength(1);
  });

  test("ends deleted after Delete", async ({ page }) => {
    await deleteEntry(page, BODY);
    restoreResponses();

    await expect.poll(() => readDocument("entries", entryId)).toMatchObject({ status: "deleted" });
    await expect(getText(page, "No posts yet — write the first one")).toBeVisible();
  });
});
