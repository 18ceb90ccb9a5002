import { getTimestampInPreviousMonth, selectDayInPreviousMonth } from "./support/calendar";
import { getButton, getSheet, getText, pressButton } from "./support/controls";
import { readEntries } from "./support/database";
import { getLocalDate } from "./support/dates";
import {
  addHashtags,
  getBodyField,
  getHashtagField,
  startEntry,
  submitComposer,
  writeLockedEntry,
  writeSharedEntry,
} from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";

test.beforeEach(({ page, user }) => launchApp(page, user));

/** The toast repeats the message of the field. */
function getError(page, message) {
  return getText(page, message).first();
}

test("the empty feed leads to the Composer, which requires an emotion", async ({ page }) => {
  await expect(getText(page, "No posts yet — write the first one")).toBeVisible();
  await pressButton(page, "Write an entry");
  await getBodyField(page).fill("Not sure what this is.");

  await pressButton(page, "Save");

  await expect(getError(page, "Choose how you feel.")).toBeVisible();
  await expect(getBodyField(page)).toHaveValue("Not sure what this is.");
});

for (const { description, body, message } of [
  { description: "only spaces", body: "   ", message: "Write a few words first." },
  {
    description: "3,001 characters",
    body: "가".repeat(3001),
    message: "An entry can have up to 3,000 characters.",
  },
]) {
  test(`a body of ${description} is refused and kept`, async ({ page }) => {
    await startEntry(page, body);

    await pressButton(page, "Save");

    await expect(getError(page, message)).toBeVisible();
    await expect(getBodyField(page)).toHaveValue(body);
  });
}

test("a body of 3,000 emoji is accepted", async ({ page, user }) => {
  const body = "🌙".repeat(3000);

  await writeLockedEntry(page, body);

  await expect.poll(() => readEntries(user)).toMatchObject([{ body }]);
});

test("a sixth hashtag is refused and kept in its field", async ({ page }) => {
  await startEntry(page, "So many things at once.");

  await addHashtags(page, ["one", "two", "three", "four", "five", "six"]);

  await expect(getError(page, "An entry can have up to 5 hashtags.")).toBeVisible();
  await expect(getHashtagField(page)).toHaveValue("six");
});

test("spellings of one hashtag are stored once", async ({ page, user }) => {
  await startEntry(page, "A song helped.");

  await addHashtags(page, ["#Music", " music ", "＃music", "공황", "공황".normalize("NFD")]);
  await submitComposer(page);

  await expect.poll(() => readEntries(user)).toMatchObject([{ hashtags: ["music", "공황"] }]);
});

test("a hashtag in the form of a reserved Firestore id can be shared", async ({ page, user }) => {
  await writeSharedEntry(page, "An odd hashtag.", ["__a__"]);

  await expect
    .poll(() => readEntries(user))
    .toMatchObject([{ hashtags: ["__a__"], isLocked: false }]);
});

test("a hashtag that is typed but not confirmed is saved", async ({ page, user }) => {
  await startEntry(page, "Slept at last.");
  await pressButton(page, "Hashtag");
  await getHashtagField(page).fill("rest");

  await submitComposer(page);

  await expect.poll(() => readEntries(user)).toMatchObject([{ hashtags: ["rest"] }]);
});

test("the fields leave text unchanged while a Hangul syllable is composed", async ({ page }) => {
  const cdpSession = await page.context().newCDPSession(page);
  await pressButton(page, "Write");
  await pressButton(page, "Hashtag");

  for (const field of [getBodyField(page), getHashtagField(page)]) {
    await field.pressSequentially(" A ");
    for (const text of ["ㄱ", "고", "공"]) {
      await cdpSession.send("Input.imeSetComposition", {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
    }
    await page.keyboard.insertText("공");

    await expect(field).toHaveValue(" A 공");
    await expect(field).not.toHaveAttribute("maxlength");
  }
});

test("an entry for an earlier day is stored on that day", async ({ page, user }) => {
  const timestamp = getTimestampInPreviousMonth();
  await startEntry(page, "I forgot to write this down.");

  await pressButton(page, "Change day");
  await selectDayInPreviousMonth(getSheet(page), timestamp);
  await pressButton(page, "Write about this day");
  await submitComposer(page);

  await expect
    .poll(() => readEntries(user))
    .toMatchObject([{ localDate: getLocalDate(timestamp) }]);
});

test("a crisis phrase shows the help card, and does not block saving", async ({ page, user }) => {
  await startEntry(page, "배고파 죽겠다");
  await expect(getButton(page, "Need help right now?")).toBeVisible();

  await getBodyField(page).fill("죽고 싶다");

  await expect(getButton(page, "Talk to someone")).toBeVisible();
  await submitComposer(page);
  await expect.poll(() => readEntries(user)).toMatchObject([{ body: "죽고 싶다" }]);
});

test("an anxious entry is followed by a suggestion that can be dismissed", async ({ page }) => {
  const suggestion = getButton(page, /this may help a little/);

  await writeLockedEntry(page, "My heart is racing.", "Anxiety");

  await expect(suggestion).toContainText("When panic rises");
  await pressButton(page, "Not now");
  await expect(suggestion).toBeHidden();
});
