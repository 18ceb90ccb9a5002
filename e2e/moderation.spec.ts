import { randomUUID } from "node:crypto";

import { LOOPBACK_HOST } from "../dev/backendConfig";
import {
  getBalanceButton,
  getButton,
  getRadio,
  getText,
  pressButton,
  selectTab,
} from "./support/controls";
import { findDocuments, readDocument, updateDocument } from "./support/database";
import { chooseEntryAction } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp } from "./support/lifecycle";
import { scrollUntilVisible } from "./support/lists";
import { openModeration } from "./support/moderation";
import { unlockTrack } from "./support/player";
import { createReport, createUser, hideEntry } from "./support/testData";
import { requestPayment } from "../dev/payments/requestPayment";

/** The lists also hold the targets of other tests. */
async function findModerationCard(page, text) {
  const cards = page.getByTestId("moderation-card");
  const card = cards.filter({ hasText: text });
  await scrollUntilVisible(cards, card);
  return card;
}

function readReports({ id }) {
  return findDocuments("reports", "targetId", id);
}

// The queue shows the oldest open reports, so those left open would displace a later run's.
test.afterEach(async ({ post }) => {
  for (const { id } of await readReports(post)) {
    await updateDocument("reports", id, { status: "dismissed" });
  }
});

test("acceptance 12: three reports hide a post and put it in the Moderation queue", async ({
  page,
  post,
  moderator,
}) => {
  for (const reason of ["Spam", "Harassment or hate", "Worried about this person"]) {
    await launchApp(page, await createUser({ interests: post.hashtags }));
    await chooseEntryAction(page, post.body, "Report this post");
    await getRadio(page, reason).click();
    await pressButton(page, "Send report");
    await expect(getText(page, "Thank you. A moderator will take a look.")).toBeVisible();
  }

  await expect(getText(page, "No posts yet — write the first one")).toBeVisible();
  await openModeration(page, moderator);
  await expect(await findModerationCard(page, post.body)).toContainText("Hidden automatically");
});

for (const { action, entryStatus, reportStatus } of [
  { action: "Hide", entryStatus: "hidden", reportStatus: "actioned" },
  { action: "Dismiss", entryStatus: "active", reportStatus: "dismissed" },
]) {
  test(`${action} closes the report and leaves the post ${entryStatus}`, async ({
    page,
    post,
    moderator,
  }) => {
    await createReport(post);
    await openModeration(page, moderator);
    const card = await findModerationCard(page, post.body);

    await pressButton(card, action);

    await expect(card).toBeHidden();
    expect(await readDocument("entries", post.id)).toMatchObject({ status: entryStatus });
    expect(await readReports(post)).toMatchObject([{ status: reportStatus }]);
  });
}

test("Restore makes a hidden post active again", async ({ page, post, moderator }) => {
  await hideEntry(post);
  await openModeration(page, moderator, "Hidden");
  const card = await findModerationCard(page, post.body);

  await pressButton(card, "Restore");

  await expect(card).toBeHidden();
  expect(await readDocument("entries", post.id)).toMatchObject({ status: "active" });
});

test("the queue shows no text of an entry that was locked after its report", async ({
  page,
  author,
  post,
  moderator,
}) => {
  await createReport(post);
  await updateDocument("entries", post.id, { isLocked: true });

  await openModeration(page, moderator);

  const card = await findModerationCard(page, author.nickname);
  await expect(card).toContainText("The author has since locked this entry");
  await expect(card).not.toContainText(post.body);
});

test("a moderator suspends the author of a reported post, and lifts the suspension", async ({
  page,
  author,
  post,
  moderator,
}) => {
  await createReport(post);
  await openModeration(page, moderator);

  await pressButton(await findModerationCard(page, post.body), "Account options");
  await pressButton(page, "Suspend");

  await expect
    .poll(() => readDocument("accountFlags", author.id))
    .toMatchObject({ isSuspended: true });

  await selectTab(page, "Accounts");
  await pressButton(page, `${author.nickname} Suspended`);
  await pressButton(page, "Lift suspension");

  await expect
    .poll(() => readDocument("accountFlags", author.id))
    .toMatchObject({ isSuspended: false });
});

test("a refund of spent watts flags the account until a moderator clears it", async ({
  page,
  user,
  moderator,
}) => {
  const payment = { providerPaymentId: randomUUID(), userId: user.id, notificationCount: 1 };
  await requestPayment(LOOPBACK_HOST, { ...payment, status: "paid" });
  await launchApp(page, user);
  await unlockTrack(page, "Body scan");

  await requestPayment(LOOPBACK_HOST, { ...payment, status: "refunded" });

  await pressButton(page, "Minimise");
  await expect(getBalanceButton(page)).toHaveAccessibleName("Balance: 0 watts");
  await openModeration(page, moderator, "Accounts");
  await pressButton(page, `${user.nickname} Refunded after spending`);
  await pressButton(page, "Clear the flag");
  await expect
    .poll(() => readDocument("accountFlags", user.id))
    .toMatchObject({ hasRefundFlag: false });
});

test("the drawer of a member has no Moderation item", async ({ page, user }) => {
  await launchApp(page, user);

  await pressButton(page, "Menu");

  await expect(getButton(page, "Settings")).toBeVisible();
  await expect(getButton(page, /^Moderation/)).toBeHidden();
});
