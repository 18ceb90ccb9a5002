import { expect } from "@playwright/test";

import { confirmDialog, getField, getRadio, getSheet, pressButton } from "./controls";

export function getCards(page) {
  return page.getByTestId("entry-card").filter({ has: page.getByRole("link") });
}

export function getCard(page, body) {
  return getCards(page).filter({ has: page.getByText(body, { exact: true }) });
}

export function getEmpathyButton(scope) {
  return scope.getByRole("checkbox", { name: "I feel this too" });
}

export function getBodyField(page) {
  return getField(page, "Your entry");
}

export function getHashtagField(page) {
  return getField(page, "Add a hashtag");
}

export function getLockSwitch(page) {
  return page.getByRole("switch", { name: "Locked, so only you can read this" });
}

export async function addHashtags(page, hashtags) {
  await pressButton(page, "Hashtag");
  for (const hashtag of hashtags) {
    await getHashtagField(page).fill(hashtag);
    await getHashtagField(page).press("Enter");
  }
}

/** Opens the Composer from the Feed and fills it, without saving. */
export async function startEntry(page, body, emotion = "Calm") {
  await pressButton(page, emotion);
  await getBodyField(page).fill(body);
}

export async function fillComposer(page, body, emotion = "Calm") {
  await getRadio(page, emotion).click();
  await getBodyField(page).fill(body);
}

/** Waits until the Composer has closed, which may be before the entry has synced. */
export async function submitComposer(page, buttonName = "Save") {
  await pressButton(page, buttonName);
  await expect(getBodyField(page)).toBeHidden();
}

export async function writeLockedEntry(page, body, emotion) {
  await startEntry(page, body, emotion);
  await submitComposer(page);
}

export async function writeSharedEntry(page, body, hashtags) {
  await startEntry(page, body);
  await addHashtags(page, hashtags);
  await getLockSwitch(page).click();
  await submitComposer(page, "Share");
}

export async function openEntry(page, body) {
  await getCard(page, body).getByRole("link").click();
}

export async function chooseEntryAction(page, body, action) {
  await pressButton(getCard(page, body), "Post options");
  await pressButton(getSheet(page), action);
}

export async function deleteEntry(page, body) {
  await chooseEntryAction(page, body, "Delete");
  await confirmDialog(page, "Delete");
}
