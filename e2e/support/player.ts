import { expect } from "@playwright/test";

import { getButton, pressButton, selectTab } from "./controls";

/** The highest rate that Chromium accepts. */
const MAX_PLAYBACK_RATE = 16;

export function getMainAudio(page) {
  return page.locator("video").first();
}

export function getBackgroundAudio(page) {
  return page.locator("video").last();
}

export function readPositionSec(audio) {
  return audio.evaluate((element) => element.currentTime);
}

export function getTrack(page, title) {
  return getButton(page, new RegExp(`^${title}`));
}

export async function waitUntilPlaying(audio) {
  const startSec = await readPositionSec(audio);
  await expect.poll(() => readPositionSec(audio), { intervals: [50] }).not.toBe(startSec);
  await expect(audio).toHaveJSProperty("paused", false);
}

export async function playTrack(page, tabName, title) {
  await selectTab(page, tabName);
  await getTrack(page, title).click();
  await expect(getButton(page, "Pause")).toBeVisible();
  await waitUntilPlaying(getMainAudio(page));
}

export async function raisePlaybackRate(page) {
  await getMainAudio(page).evaluate((element, playbackRate) => {
    element.playbackRate = playbackRate;
  }, MAX_PLAYBACK_RATE);
}

export async function chooseBackgroundSound(page, title) {
  await pressButton(page, /^Background sound: /);
  await page.getByRole("radio", { name: title }).click();
}

export async function requestUnlock(page, title) {
  await selectTab(page, "Meditate");
  await getTrack(page, title).click();
  await pressButton(page, "Unlock");
}

/** Ends in the Player, which opens on the unlocked track. */
export async function unlockTrack(page, title) {
  await requestUnlock(page, title);
  await expect(getButton(page, "Pause")).toBeVisible();
}

/** Seeks in the player itself, as the controls on the lock screen do. */
export async function seekTo(page, positionSec) {
  await getMainAudio(page).evaluate((element, currentTime) => {
    element.currentTime = currentTime;
  }, positionSec);
}
