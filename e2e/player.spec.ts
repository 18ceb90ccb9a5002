import { getButton, pressButton, selectTab } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import {
  chooseBackgroundSound,
  getBackgroundAudio,
  getMainAudio,
  getTrack,
  playTrack,
  seekTo,
  waitUntilPlaying,
} from "./support/player";

const MEDITATION_TITLE = "Looking back on today";

test.beforeEach(({ page, user }) => launchApp(page, user));

test("skipping moves the audio and its caption by 15 seconds", async ({ page }) => {
  await playTrack(page, "Meditate", MEDITATION_TITLE);
  await pressButton(page, "Pause");

  await pressButton(page, "Back 15 seconds");
  await pressButton(page, "Forward 15 seconds");

  await expect(getMainAudio(page)).toHaveJSProperty("currentTime", 15);
  await expect(page.getByTestId("player-message")).toHaveText(
    "Sit or lie down in any way that asks little of you.",
  );
});

test("captions can be hidden", async ({ page }) => {
  await playTrack(page, "Meditate", MEDITATION_TITLE);
  await expect(page.getByTestId("player-message")).toContainText("Welcome.");

  await pressButton(page, "Hide captions");

  await expect(getButton(page, "Show captions")).toBeVisible();
  await expect(page.getByTestId("player-message")).toBeEmpty();
});

test("audio that fails to load plays after a retry", async ({ page }) => {
  await page.route("**/*.m4a", (route) => route.abort());
  await selectTab(page, "Meditate");
  await getTrack(page, MEDITATION_TITLE).click();
  await expect(page.getByTestId("player-message")).toHaveText("Couldn't play this — retry");
  await page.unrouteAll();

  await pressButton(page, "Retry");

  await expect(getButton(page, "Pause")).toBeVisible();
  await waitUntilPlaying(getMainAudio(page));
});

test("a background sound that is removed during a pause stays off", async ({ page }) => {
  await playTrack(page, "Meditate", MEDITATION_TITLE);
  await chooseBackgroundSound(page, "Soft rain");
  await waitUntilPlaying(getBackgroundAudio(page));
  await pressButton(page, "Pause");

  await chooseBackgroundSound(page, "None");
  await pressButton(page, "Play");

  await waitUntilPlaying(getMainAudio(page));
  await expect(getBackgroundAudio(page)).toHaveJSProperty("paused", true);
});

test("the mini player keeps playing across tabs until it is stopped", async ({ page }) => {
  const miniPlayer = getButton(page, `${MEDITATION_TITLE} 10 min left`);
  await playTrack(page, "Meditate", MEDITATION_TITLE);

  await pressButton(page, "Minimise");
  await selectTab(page, "Feed");

  await expect(miniPlayer).toBeVisible();
  await waitUntilPlaying(getMainAudio(page));
  await pressButton(page, "Stop");
  await expect(miniPlayer).toBeHidden();
  await expect(getMainAudio(page)).toHaveJSProperty("paused", true);
});

test("a meditation that follows a looping sound ends", async ({ page }) => {
  await playTrack(page, "Sounds", "Soft rain");
  await expect(getMainAudio(page)).toHaveJSProperty("loop", true);
  await pressButton(page, "Minimise");

  await playTrack(page, "Meditate", MEDITATION_TITLE);
  await seekTo(page, 599.5);

  await expect(page.getByTestId("player-message")).toHaveText("Thank you for taking this time.");
  await expect(getMainAudio(page)).toHaveJSProperty("ended", true);
});
