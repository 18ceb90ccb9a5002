import { getBalanceButton, getButton, getText } from "./support/controls";
import { readTransactions } from "./support/database";
import { expect, test } from "./support/fixtures";
import { launchApp, restartApp } from "./support/lifecycle";
import { dropNextResponse, getFunctionUrlPattern } from "./support/network";
import { BUY_BUTTON_NAME, buyWatts, getWalletBalance, openWallet } from "./support/wallet";

test.beforeEach(async ({ page, user }) => {
  await launchApp(page, user);
  await openWallet(page);
});

test("acceptance 8: a payment that is notified twice adds exactly 300 watts", async ({
  page,
  user,
}) => {
  await buyWatts(page, "Pay and notify twice");

  await expect(getText(page, "300 watts added. Thank you!")).toBeVisible();
  await expect(getWalletBalance(page)).toHaveText("300 watts");
  await expect(getText(page, "Bought watts")).toHaveCount(1);
  expect(await readTransactions(user)).toMatchObject([{ reason: "purchase", amount: 300 }]);
});

test("a cancelled checkout shows no error and adds nothing", async ({ page }) => {
  await buyWatts(page, "Cancel");

  await expect(getButton(page, BUY_BUTTON_NAME)).toBeEnabled();
  // Counted at once, because a retrying assertion would outlast the toast.
  expect(await getText(page, "That didn't work. Please try again.").count()).toBe(0);
  await expect(getWalletBalance(page)).toHaveText("0 watts");
});

test("a failed payment is reported and adds nothing", async ({ page, user }) => {
  await buyWatts(page, "Fail");

  await expect(getText(page, "The payment didn't go through.")).toBeVisible();
  expect(await readTransactions(user)).toEqual([]);
});

test("a refund takes the 300 watts back", async ({ page }) => {
  await buyWatts(page);
  await expect(getWalletBalance(page)).toHaveText("300 watts");

  await buyWatts(page, "Refund the last payment");

  await expect(getWalletBalance(page)).toHaveText("0 watts");
  await expect(getText(page, "Purchase refunded")).toBeVisible();
});

test("a purchase whose response is lost is credited once", async ({ page, user }) => {
  await dropNextResponse(page, "verifyPurchase");

  await buyWatts(page);

  await expect(
    getText(page, "Your watts will arrive as soon as the payment is confirmed."),
  ).toBeVisible();
  await expect(getWalletBalance(page)).toHaveText("300 watts");
  expect(await readTransactions(user)).toHaveLength(1);
});

test("a purchase is credited once when the app is killed before verification", async ({
  page,
  user,
}) => {
  const verificationUrl = getFunctionUrlPattern("verifyPurchase");
  await page.route(verificationUrl, (route) => route.abort());
  await Promise.all([page.waitForRequest(verificationUrl), buyWatts(page)]);

  await restartApp(page);

  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 300 watts");
  expect(await readTransactions(user)).toHaveLength(1);
});
