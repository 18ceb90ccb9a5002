import { sumBy } from "lodash";

import { getBalanceButton, pressButton, selectTab } from "./support/controls";
import { findDocuments, readEntries, readTransactions } from "./support/database";
import { deleteEntry, writeLockedEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { getTrack, requestUnlock, unlockTrack } from "./support/player";
import { createUser } from "./support/testData";
import { getWalletBalance } from "./support/wallet";

/** Costs 50 watts. */
const MEDITATION_TITLE = "The road so far";

test("acceptance 7: 40 watts do not unlock a meditation that costs 50", async ({ page }) => {
  const user = await createUser({ wattBalance: 40 });
  await launchApp(page, user);

  await requestUnlock(page, MEDITATION_TITLE);

  await expect(page.getByRole("alert")).toHaveText(
    "Not enough watts yet. Get watts to unlock this.",
  );
  await pressButton(page, "Get watts");
  await expect(getWalletBalance(page)).toHaveText("40 watts");
  expect(await findDocuments("unlocks", "userId", user.id)).toEqual([]);
});

test("an unlock debits the price and plays the meditation", async ({ page }) => {
  await launchApp(page, await createUser({ wattBalance: 60 }));

  await unlockTrack(page, MEDITATION_TITLE);

  await pressButton(page, "Minimise");
  await pressButton(page, "Stop");
  await expect(getTrack(page, MEDITATION_TITLE)).toContainText("Unlocked");
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 10 watts");
});

test("a spent reward is not earned again by deleting the entry and writing another", async ({
  page,
}) => {
  const user = await createUser({ wattBalance: 40 });
  await launchApp(page, user);
  await writeLockedEntry(page, "The first entry.");
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 50 watts");
  await unlockTrack(page, MEDITATION_TITLE);
  await pressButton(page, "Minimise");
  await selectTab(page, "Profile");
  await deleteEntry(page, "The first entry.");
  await selectTab(page, "Feed");

  await writeLockedEntry(page, "The second entry.");

  await expect
    .poll(() => readEntries(user))
    .toContainEqual(expect.objectContaining({ body: "The second entry." }));
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 0 watts");
  expect(sumBy(await readTransactions(user), "amount")).toBe(0);
});
