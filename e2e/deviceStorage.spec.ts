import { times } from "lodash";

import { getText, pressButton } from "./support/controls";
import { deleteEntries, readEntries } from "./support/database";
import { getBodyField, getCard, getCards, startEntry, writeLockedEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, restartApp, terminateApp } from "./support/lifecycle";
import { scrollUntilVisible } from "./support/lists";
import { getFunctionUrlPattern } from "./support/network";
import { createEntries } from "./support/testData";

/** Android's AsyncStorage cannot read back a larger value. */
const MAX_VALUE_BYTES = 2_000_000;

function limitValueSize(maxByteCount) {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function setLimitedItem(key, value) {
    if (new TextEncoder().encode(value).length > maxByteCount) {
      throw new Error(`The value of key ${key} exceeds maxByteCount ${maxByteCount}`);
    }
    setItem.call(this, key, value);
  };
}

function failOutboxAccess(methodName) {
  const method = Storage.prototype[methodName];
  Storage.prototype[methodName] = function accessItem(key, ...args) {
    if (key.includes("outbox")) {
      throw new Error(`${methodName} failed for key ${key}`);
    }
    return method.call(this, key, ...args);
  };
}

/** Keeps new entries in the outbox, while all other requests succeed. */
async function blockEntrySync(page) {
  await page.route(getFunctionUrlPattern("createEntry"), (route) => route.abort());
}

test.afterEach(({ author }) => deleteEntries(author));

test("the draft and the outbox survive scrolling 12 pages of the longest Hangul posts", async ({
  page,
  user,
  author,
}) => {
  test.slow();
  const posts = await createEntries(
    author,
    times(240, (index) => ({
      hashtags: user.interests,
      body: `${index} `.padEnd(2999, "가나다 ") + ".",
    })),
  );
  await page.addInitScript(limitValueSize, MAX_VALUE_BYTES);
  await launchApp(page, user);
  await blockEntrySync(page);
  await writeLockedEntry(page, "A queued entry.");
  await startEntry(page, "A draft.");
  await pressButton(page, "Close");

  await scrollUntilVisible(getCards(page), getCard(page, posts.at(-1).body), 10_000);
  await terminateApp(page);
  await page.unrouteAll();
  await restartApp(page);

  await pressButton(page, "Write");
  await expect(getBodyField(page)).toHaveValue("A draft.");
  await expect.poll(() => readEntries(user)).toMatchObject([{ body: "A queued entry." }]);
});

test("queued entries survive a launch at which the outbox cannot be read", async ({
  page,
  user,
}) => {
  const bodies = ["First.", "Second.", "Third."];
  await launchApp(page, user);
  await blockEntrySync(page);
  for (const body of bodies) {
    await writeLockedEntry(page, body);
  }

  const failureScript = await page.addInitScript(failOutboxAccess, "getItem");
  await page.reload();
  await expect(getText(page, "Something went wrong")).toBeVisible();
  await failureScript.dispose();
  await page.unrouteAll();
  await restartApp(page);

  await expect.poll(() => readEntries(user)).toMatchObject(bodies.map((body) => ({ body })));
});

test("an entry that the device cannot store stays in the Composer", async ({ page, user }) => {
  await launchApp(page, user);
  await startEntry(page, "No room for this.");
  await page.evaluate(failOutboxAccess, "setItem");

  await pressButton(page, "Save");

  await expect(page.getByText("Not saved, but your text is still here.")).toBeVisible();
  await expect(getBodyField(page)).toHaveValue("No room for this.");
});
