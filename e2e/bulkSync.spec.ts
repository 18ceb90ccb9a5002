import { orderBy, times } from "lodash";

import { selectTab } from "./support/controls";
import { deleteEntries, readTransactions } from "./support/database";
import { getCard, writeLockedEntry } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { launchApp, restartApp, terminateApp } from "./support/lifecycle";
import { dropResponse, getFunctionUrlPattern, goOffline, goOnline } from "./support/network";
import { firestore } from "../dev/seed/adminApp";

const ENTRY_COUNT = 100;
const SYNC_POLL_OPTIONS = { intervals: [100], timeout: 90_000 };

/** Extends the one stored item to `bodies`, because typing each entry would take a minute. */
async function copyQueuedEntry(page, user, bodies) {
  await page.evaluate(
    ([storageKey, entryBodies]) => {
      const outbox = JSON.parse(localStorage.getItem(storageKey));
      const [{ type, request }] = JSON.parse(outbox.items);
      const items = entryBodies.map((body, index) => {
        const entryId = crypto.randomUUID();
        const createdAt = request.createdAt + index;
        return { id: entryId, type, request: { ...request, entryId, body, createdAt } };
      });
      localStorage.setItem(storageKey, JSON.stringify({ ...outbox, items: JSON.stringify(items) }));
    },
    [`persist:outbox:${user.id}`, bodies],
  );
}

/** Returns the list to which the body of each `createEntry` request is appended. */
async function recordRequests(page, droppedRequestNumbers) {
  const sentBodies = [];
  await page.route(getFunctionUrlPattern("createEntry"), (route) => {
    sentBodies.push(route.request().postDataJSON().data.body);
    return droppedRequestNumbers.includes(sentBodies.length)
      ? dropResponse(route)
      : route.continue();
  });
  return sentBodies;
}

async function readBodiesInArrivalOrder({ id }) {
  const { docs } = await firestore.collection("entries").where("authorId", "==", id).get();
  return orderBy(docs, (document) => document.createTime.toMillis()).map((document) =>
    document.get("body"),
  );
}

test.afterEach(({ user }) => deleteEntries(user));

test("100 queued entries arrive once and in order despite restarts and lost responses", async ({
  page,
  user,
}) => {
  test.slow();
  const bodies = times(ENTRY_COUNT, (index) => `Queued entry ${index + 1}`);
  await launchApp(page, user);
  await goOffline(page);
  await writeLockedEntry(page, bodies[0]);
  await page.goto("about:blank");
  await goOnline(page);
  await terminateApp(page);
  await copyQueuedEntry(page, user, bodies);
  const sentBodies = await recordRequests(page, [1, 30, 50, 80]);

  await restartApp(page);
  for (const requestCount of [30, 65]) {
    await expect
      .poll(() => sentBodies.length, SYNC_POLL_OPTIONS)
      .toBeGreaterThanOrEqual(requestCount);
    await restartApp(page);
  }

  await expect.poll(() => sentBodies, SYNC_POLL_OPTIONS).toContain(bodies.at(-1));
  await expect.poll(() => readBodiesInArrivalOrder(user)).toEqual(bodies);
  expect(await readTransactions(user)).toMatchObject([{ amount: 10 }]);
  await selectTab(page, "Profile");
  await expect(getCard(page, bodies.at(-1))).not.toContainText("Waiting to sync");
});
