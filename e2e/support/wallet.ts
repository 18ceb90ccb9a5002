import { answerPrompt, getBalanceButton, pressButton } from "./controls";

export const BUY_BUTTON_NAME = "Buy 300 watts · ₩3,900";

export async function openWallet(page) {
  await getBalanceButton(page).click();
}

export function getWalletBalance(page) {
  return page.getByTestId("watt-balance");
}

export async function buyWatts(page, checkoutChoice = "Pay") {
  await pressButton(page, BUY_BUTTON_NAME);
  await answerPrompt(page, checkoutChoice);
}
