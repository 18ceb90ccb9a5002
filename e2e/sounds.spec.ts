import { getButton, getRadio, pressButton, selectTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { getMainAudio, getTrack, playTrack, waitUntilPlaying } from "./support/player";

test("a genre filter lists only its tracks, with their composer", async ({ page, user }) => {
  await launchApp(page, user);
  await selectTab(page, "Sounds");
  await expect(getTrack(page, "Soft rain")).toBeVisible();

  await getRadio(page, "Hip-hop").click();

  await expect(getButton(page, / · /)).toHaveText([
    /Last train home.*by Bandi/,
    /Window seat.*by Bandi/,
  ]);
});

test("the sleep timer fades and stops without a timer callback, and the volume returns", async ({
  page,
  user,
}) => {
  const startedAt = Date.now();
  const audio = getMainAudio(page);
  await page.clock.install();
  await launchApp(page, user);
  await playTrack(page, "Sounds", "Soft rain");
  await pressButton(page, "Sleep timer");
  await page.clock.setFixedTime(startedAt);
  await selectTab(page, "15 min");
  await pressButton(page, "Done");

  // Setting the time fires no pending timer, so only the player's events can notice it.
  await page.clock.setFixedTime(startedAt + 14.75 * 60_000);
  await expect(audio).toHaveJSProperty("volume", 0.5);
  await page.clock.setFixedTime(startedAt + 15 * 60_000);
  await expect(audio).toHaveJSProperty("paused", true);

  await pressButton(page, "Play");
  await waitUntilPlaying(audio);
  await expect(audio).toHaveJSProperty("volume", 1);
});
