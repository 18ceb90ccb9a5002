import { expect, test as baseTest } from "@playwright/test";

import { updateDocument } from "./database";
import { TIME_ZONE } from "./dates";
import { trackFirestoreChannels } from "./firestoreChannels";
import { launchApp } from "./lifecycle";
import { createEntry, createUser } from "./testData";

/** A browser rejects a pending `play()` when the track is paused or replaced. */
const INTERRUPTED_PLAY_PATTERN = /The play\(\) request was interrupted/;

/** The returned function unloads `page`, and fails the test if the page had an uncaught error. */
function monitorPage(page) {
  const unloadPage = trackFirestoreChannels(page);
  const pageErrors = [];
  page.on("pageerror", ({ name, message, stack }) => {
    if (!INTERRUPTED_PLAY_PATTERN.test(message)) {
      pageErrors.push(stack || `${name}: ${message}`);
    }
  });

  return async () => {
    await unloadPage();
    await page.unrouteAll({ behavior: "ignoreErrors" });
    expect(pageErrors, "uncaught page errors").toEqual([]);
  };
}

export const test = baseTest.extend({
  timezoneId: TIME_ZONE,

  page: async ({ page }, provide) => {
    const finishMonitoring = monitorPage(page);
    // The reset of a reused context leaves this setting as the previous test had it.
    await page.context().setOffline(false);
    await provide(page);
    await finishMonitoring();
  },

  /** Launches the app on a further device, and returns its page. */
  launchOtherDevice: async ({ browser }, provide) => {
    const devices = [];
    await provide(async (user, contextOptions = {}) => {
      const page = await browser.newPage(contextOptions);
      devices.push({ page, finishMonitoring: monitorPage(page) });
      await launchApp(page, user);
      return page;
    });
    for (const { page, finishMonitoring } of devices) {
      await finishMonitoring();
      await page.close();
    }
  },

  /** A new member. The one interest is unique, so "My interests" has no other test's posts. */
  user: async ({}, provide) => provide(await createUser()),

  author: async ({}, provide) => provide(await createUser()),

  moderator: async ({}, provide) => provide(await createUser({ role: "moderator" })),

  /** Suspends `user` for the test only, so that the moderators' list of accounts stays short. */
  suspendedUser: async ({ user }, provide) => {
    await updateDocument("accountFlags", user.id, { isSuspended: true });
    await provide(user);
    await updateDocument("accountFlags", user.id, { isSuspended: false });
  },

  /** A shared entry by `author` in the "My interests" feed of `user`. */
  post: async ({ author, user }, provide) =>
    provide(await createEntry(author, { hashtags: user.interests })),
});

export { expect };
