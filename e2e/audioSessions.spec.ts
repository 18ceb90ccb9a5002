import { getCalendarDay } from "./support/calendar";
import { getBalanceButton, getText, pressButton, selectTab } from "./support/controls";
import { readSessions } from "./support/database";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import {
  getMainAudio,
  playTrack,
  raisePlaybackRate,
  readPositionSec,
  seekTo,
} from "./support/player";

/** Nine minutes take 34 seconds at the raised playback rate. */
const LONG_PLAYBACK_TIMEOUT_MS = 70_000;

test("acceptance 9: nine minutes of a 10-minute meditation earn 5 watts and a calendar dot", async ({
  page,
  user,
}) => {
  await launchApp(page, user);
  await playTrack(page, "Meditate", "Looking back on today");

  await raisePlaybackRate(page);

  await expect(getText(page, "Session complete · +5 watts")).toBeVisible({
    timeout: LONG_PLAYBACK_TIMEOUT_MS,
  });
  expect(await readPositionSec(getMainAudio(page))).toBeGreaterThanOrEqual(540);
  const sessions = await readSessions(user);
  expect(sessions).toMatchObject([{ meditationId: "looking-back", completed: true }]);
  expect(sessions[0].listenedSec).toBeLessThan(590);
  await pressButton(page, "Minimise");
  await selectTab(page, "Profile");
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 5 watts");
  await expect(getCalendarDay(page, Date.now()).getByTestId("meditation-dot")).toBeVisible();
});

test("seeking to the end does not count as a session", async ({ page, user }) => {
  await launchApp(page, user);
  await playTrack(page, "Meditate", "Looking back on today");

  await seekTo(page, 560);

  await expect(getText(page, "Listen to at least half for this session to count.")).toBeVisible();
  expect(await readSessions(user)).toEqual([]);
});
