import { createUser, PASSWORD } from "../../support/testData";

const MAX_BROWSER_PLAYBACK_RATE = 16;

export async function captureMeditation(tour) {
  const { page, texts } = tour;
  await tour.signIn("moss@example.com");
  await tour.selectTab(texts.tabs.Meditate);
  await tour.captureScreen("meditate");
  await page.getByRole("button", { name: /50 watts|50와트/ }).click();
  await tour.captureAndGoBack("meditate-unlock");
  await tour.pressButton(texts.meditation.unlocked);
  await page.getByTestId("player-message").getByText(/./).waitFor();
  await tour.captureScreen("player");
  await tour.pressButton(texts.player.backgroundSound);
  await tour.captureAndGoBack("player-background");
  await tour.pressButton(texts.sleepTimer.title);
  await page.getByRole("tab", { name: /^30/ }).click();
  await tour.captureAndGoBack("player-timer");
  await tour.goBack();
  await tour.selectTab(texts.tabs.Sounds);
  await tour.captureScreen("sounds");
  await tour.selectTab(texts.tabs.Feed);
  await tour.captureScreen("feed-mini-player");
  await tour.pressButton(texts.watts.balanceLabel);
  await tour.captureScreen("wallet");
}

export async function capturePlayerOutcomes(tour) {
  const { page, texts } = tour;
  await tour.signIn((await createUser()).email, PASSWORD);
  await tour.selectTab(texts.tabs.Sounds);
  await page.route("**/*.m4a", (route) => route.abort());
  await page.getByRole("button", { name: /Bandi/ }).first().click();
  await page.getByText(texts.player.error).last().waitFor();
  await tour.captureScreen("player-error");

  await page.unrouteAll();
  await tour.pressButton(texts.common.retry);
  await page.getByRole("button", { name: texts.player.pause }).waitFor();
  await page
    .locator("video")
    .first()
    .evaluate((video, rate) => (video.playbackRate = rate), MAX_BROWSER_PLAYBACK_RATE);
  await page.getByRole("button", { name: texts.player.playAgain }).waitFor({ timeout: 60_000 });
  await tour.captureScreen("player-completed");
}
