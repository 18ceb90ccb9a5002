import times from "lodash/times";

import { getButton } from "../../support/controls";
import {
  createComments,
  createEntry,
  createUser,
  hideEntry,
  PASSWORD,
} from "../../support/testData";

const LONGEST_NICKNAME = "새벽세시에창문을여는사람입니다요";
const LONGEST_HASHTAGS = times(5, (index) => `오늘도무사히하루를건너온나에게박수를짝${index}`);
const LONGEST_BODY = "긴 하루였다. 그래도 여기까지 왔다.".repeat(150);

function openFirstCard({ page }) {
  return page.getByTestId("entry-card").getByRole("link").first().click();
}

export async function captureFeed(tour) {
  const { page, texts } = tour;
  await tour.signIn("mina@example.com");
  await page.getByTestId("entry-card").first().waitFor();
  await tour.captureScreen("feed");
  await tour.pressButton(texts.entry.options);
  await tour.captureScreen("feed-menu");
  await tour.pressButton(texts.report.title.entry);
  await tour.captureAndGoBack("feed-report");
  await openFirstCard(tour);
  await tour.captureScreen("post");
  await tour.pressButton("#small_wins");
  await tour.captureAndGoBack("hashtag-feed");
  await tour.goBack();
  await tour.pressButton(texts.activity.title);
  await tour.captureAndGoBack("activity");
  await getButton(page, texts.common.menu).click();
  await tour.captureScreen("drawer");
}

export async function captureComposer(tour) {
  const { page, texts } = tour;
  await tour.signIn((await createUser({ interests: ["tea"] })).email, PASSWORD);
  await getButton(page, texts.feed.write).click();
  await tour.pressButton(texts.common.save);
  await tour.captureScreen("composer-error");
  await page.reload();
  await tour.pressButton(texts.emotions.calm);
  await tour.fillField(
    texts.composer.bodyLabel,
    "Sat by the window with tea and did nothing for twenty minutes. It was the best part of the week.",
  );
  await tour.captureAndGoBack("composer");
  await getButton(page, texts.feed.write).click();
  await tour.captureScreen("composer-draft");
  await tour.pressButton(texts.composer.changeDay);
  await tour.captureAndGoBack("composer-day");
  await tour.pressButton(texts.composer.hashtag);
  await tour.pressButton("#");
  await page.getByRole("switch").click();
  await tour.captureScreen("composer-hashtags");
  await page.getByRole("switch").click();
  await page.getByRole("radio", { name: texts.emotions.sadness }).click();
  await tour.fillField(texts.composer.bodyLabel, "Some nights I want to die.");
  await tour.captureScreen("composer-crisis");
  await tour.pressButton(texts.common.save);
  await page.getByText(texts.meditation.suggestion).waitFor();
  await tour.captureScreen("composer-saved");
}

export async function captureRecords(tour) {
  const { page, texts } = tour;
  await tour.signIn("mina@example.com");
  await tour.selectTab(texts.tabs.Statistics);
  await tour.captureScreen("statistics");
  await page.getByRole("tab", { name: /^30/ }).click();
  await tour.scrollDown(3000);
  await tour.captureScreen("statistics-insights");
  await tour.selectTab(texts.tabs.Profile);
  await tour.captureScreen("profile");
  await tour.pressButton(texts.search.title);
  await tour.fillField(texts.search.placeholder, "sleep");
  await tour.captureScreen("search");
  await tour.fillField(texts.search.placeholder, "zebra");
  await tour.captureAndGoBack("search-empty");
  await tour.pressButton(texts.calendar.yearOverview);
  await tour.captureAndGoBack("year");
  await tour.scrollDown(900);
  await tour.captureScreen("profile-diary");
  await tour.pressButton(texts.entry.options);
  await tour.captureScreen("profile-menu");
  await tour.pressButton(texts.entry.unlock);
  await tour.captureAndGoBack("profile-share");
  await tour.pressButton(texts.entry.options);
  await tour.pressButton(texts.common.delete);
  await tour.captureScreen("profile-delete");
}

export async function captureLongestContent(tour) {
  const { page, texts } = tour;
  const user = await createUser({
    nickname: LONGEST_NICKNAME,
    wattBalance: 12_345,
    mutedTerms: ["#diet", "hospital"],
  });
  const author = await createUser({ nickname: LONGEST_NICKNAME });
  await createEntry(author, {
    body: LONGEST_BODY,
    hashtags: [...LONGEST_HASHTAGS.slice(1), ...user.interests],
  });
  const hiddenEntry = await createEntry(user, {
    body: "I don't know who else to tell.",
    emotion: "lonely",
    commentCount: 1,
    createdAt: Date.now(),
  });
  await hideEntry(hiddenEntry);
  await createComments({ ...hiddenEntry, status: "hidden" }, user, [LONGEST_BODY.slice(0, 500)]);

  await tour.signIn(user.email, PASSWORD);
  await page.getByTestId("entry-card").waitFor();
  await tour.scrollDown(200);
  await tour.captureScreen("longest-feed");
  await openFirstCard(tour);
  await tour.fillField(texts.comments.placeholder, LONGEST_BODY.slice(0, 501));
  await tour.pressButton(texts.comments.send);
  await tour.captureScreen("longest-post");
  await tour.pressButton(texts.entry.options);
  await tour.pressButton(texts.safety.blockPerson);
  await tour.captureScreen("longest-block");
  await tour.pressButton(texts.safety.block);

  await page.getByText(texts.entry.unavailable).waitFor();
  await tour.captureAndGoBack("post-unavailable");

  await tour.selectTab(texts.tabs.Profile);
  await tour.captureScreen("longest-profile");
  await tour.pressButton(hiddenEntry.body);
  await tour.captureScreen("post-hidden");
  await tour.pressButton(texts.comments.options);
  await tour.captureScreen("post-comment-menu");
  await tour.pressButton(texts.common.edit);
  await tour.captureAndGoBack("post-comment-edit");
  await tour.goBack();
  await tour.openDrawerItem(texts.settings.title);
  await tour.pressButton(texts.safety.blockedTitle);
  await tour.captureAndGoBack("settings-blocked");
  await tour.pressButton(texts.safety.mutedTitle);
  await tour.captureScreen("settings-muted");
}

export async function captureModeration(tour) {
  const { texts } = tour;
  await tour.signIn("moderator@example.com");
  await tour.openDrawerItem(texts.moderation.title);
  for (const [name, label] of Object.entries(texts.moderation.tabs)) {
    await tour.selectTab(label);
    await tour.captureScreen(`moderation-${name}`);
  }
  await tour.pressButton(texts.meditation.kinds.daily);
  await tour.captureScreen("moderation-editor");
  await tour.fillField(texts.catalogue.priceWatts, "201");
  await tour.pressButton(texts.common.save);
  await tour.captureAndGoBack("moderation-editor-error");
  await tour.captureScreen("moderation-editor-discard");
  await tour.pressButton(texts.common.discard);
  await tour.selectTab(texts.moderation.tabs.accounts);
  await tour.pressButton("sunny_drops");
  await tour.captureScreen("moderation-account");
}
