import { PORTS } from "../../../dev/backendConfig";
import { goOffline, stallFirestore } from "../../support/network";
import { createEntry, createUser, PASSWORD } from "../../support/testData";

async function signInAsNewUser(tour) {
  const user = await createUser();
  await tour.signIn(user.email, PASSWORD);
  await tour.page.getByText(tour.texts.feed.empty).waitFor();
  return user;
}

/** Opens each screen that loads data, and calls `capture` with its name. */
async function visitLoadingScreens(tour, capture) {
  const { texts } = tour;
  for (const [name, label] of Object.entries({
    activity: texts.activity.title,
    wallet: texts.watts.balanceLabel,
  })) {
    await tour.pressButton(label);
    await capture(name);
    await tour.goBack();
  }
  for (const name of ["Meditate", "Sounds", "Statistics", "Profile"]) {
    await tour.selectTab(texts.tabs[name]);
    await capture(name.toLowerCase());
  }
  for (const [name, label] of Object.entries({
    search: texts.search.title,
    year: texts.calendar.yearOverview,
  })) {
    await tour.pressButton(label);
    await capture(name);
    await tour.goBack();
  }
  await tour.selectTab(texts.tabs.Feed);
  await capture("feed");
}

/** Redirects every query to a collection that the rules deny. Reads of one document still work. */
async function denyQueries(page) {
  await page.route(new RegExp(`:${PORTS.firestore}/`), (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll("collectionId%22%3A%22", "$&denied"),
    }),
  );
}

/** Leaves the app signed in with none of its lists loaded. */
async function signInWithoutData(tour) {
  await denyQueries(tour.page);
  await tour.signIn((await createUser()).email, PASSWORD);
  await tour.page.getByText(tour.texts.states.error.title).waitFor();
}

export async function captureEmptyStates(tour) {
  await signInAsNewUser(tour);
  await visitLoadingScreens(tour, (name) => tour.captureScreen(`state-empty-${name}`));
}

export async function captureErrorStates(tour) {
  await signInWithoutData(tour);
  await visitLoadingScreens(tour, (name) => tour.captureScreen(`state-error-${name}`));
}

export async function captureLoadingStates(tour) {
  await signInWithoutData(tour);
  await stallFirestore(tour.page);
  await visitLoadingScreens(tour, async (name) => {
    if (name === "feed") {
      await tour.selectTab(tour.texts.feed.tabs.all);
    }
    await tour.captureLoadingScreen(`state-loading-${name}`);
  });
}

export async function captureOfflineStates(tour) {
  await signInWithoutData(tour);
  await goOffline(tour.page);
  await visitLoadingScreens(tour, (name) => tour.captureScreen(`state-offline-${name}`));
}

export async function captureQueuedEntry(tour) {
  const { page, texts } = tour;
  const user = await signInAsNewUser(tour);
  await createEntry(await createUser({ nickname: "window_seat" }), {
    body: "The basil came back after all.",
    hashtags: user.interests,
  });
  await page.getByTestId("entry-card").waitFor();
  await goOffline(page);
  await tour.pressButton(texts.emotions.calm);
  await tour.fillField(
    texts.composer.bodyLabel,
    "In the tunnel again. No signal, and that is fine.",
  );
  await tour.pressButton(texts.composer.hashtag);
  await tour.fillField(texts.composer.addHashtag, user.interests[0]);
  await page.getByRole("switch").click();
  await tour.pressButton(texts.composer.share);
  await page.getByText(texts.entry.waitingToSync).waitFor();
  await tour.captureScreen("feed-queued");
}

export async function captureCrash(tour) {
  await tour.page.getByText(tour.texts.app.tagline).waitFor();
  await tour.page.waitForFunction(() => localStorage.getItem("persist:settings"));
  await tour.page.evaluate(() => localStorage.setItem("persist:settings", "{"));
  await tour.page.reload();
  await tour.page.getByText(tour.texts.states.crash.title).waitFor();
  await tour.captureScreen("state-crash");
}
