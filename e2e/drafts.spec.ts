import { confirmDialog, getButton, getRadio, pressButton } from "./support/controls";
import {
  addHashtags,
  chooseEntryAction,
  getBodyField,
  getLockSwitch,
  startEntry,
} from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, restartApp, setAppState } from "./support/lifecycle";
import { createEntry } from "./support/testData";

const DRAFT_BODY = "Half a thought, and";

async function startDraft(page) {
  await startEntry(page, DRAFT_BODY, "Lonely");
  await addHashtags(page, ["evening"]);
  await getLockSwitch(page).click();
}

async function expectRestoredDraft(page) {
  await expect(getBodyField(page)).toHaveValue(DRAFT_BODY);
  await expect(getRadio(page, "Lonely")).toBeChecked();
  await expect(getButton(page, "Remove #evening")).toBeVisible();
  await expect(getLockSwitch(page)).not.toBeChecked();
}

test("a draft returns after leaving the Composer", async ({ page, user }) => {
  await launchApp(page, user);
  await startDraft(page);

  await pressButton(page, "Close");
  await pressButton(page, "Write");

  await expectRestoredDraft(page);
});

test("a draft returns after the app is killed in the background", async ({ page, user }) => {
  await launchApp(page, user);
  await startDraft(page);

  await setAppState(page, "background");
  await restartApp(page);
  await pressButton(page, "Write");

  await expectRestoredDraft(page);
});

test("the drafts of a new entry and of an edit both survive", async ({ page, user }) => {
  const entry = await createEntry(user, { hashtags: user.interests });
  await launchApp(page, user);
  await startDraft(page);
  await pressButton(page, "Close");

  await chooseEntryAction(page, entry.body, "Edit");
  await getBodyField(page).fill("An unfinished edit");
  await pressButton(page, "Close");

  await pressButton(page, "Write");
  await expectRestoredDraft(page);
  await pressButton(page, "Close");
  await chooseEntryAction(page, entry.body, "Edit");
  await expect(getBodyField(page)).toHaveValue("An unfinished edit");
});

test("a discarded draft does not return", async ({ page, user }) => {
  await launchApp(page, user);
  await startEntry(page, DRAFT_BODY);
  await pressButton(page, "Close");
  await pressButton(page, "Write");

  await pressButton(page, "Discard draft");
  await confirmDialog(page, "Discard");

  await pressButton(page, "Write");
  await expect(getBodyField(page)).toHaveValue("");
});
