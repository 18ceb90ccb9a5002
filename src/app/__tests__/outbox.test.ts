import { screen } from "@testing-library/react-native";

import { createDeferred } from "@/__tests__/support/createDeferred";
import { ConnectionError, RefusalError } from "@/lib/errors";

import {
  advanceTime,
  enterText,
  killAndRelaunchApp,
  launchApp,
  pressControls,
  runAction,
  setOnline,
  writeEntry,
} from "./support/appDriver";
import { buildDiaryEntry, MEMBER } from "./support/fixtures";

function getSentRequests({ callables }) {
  return callables.createEntry.mock.calls.map(([request]) => request);
}

function getSentBodies(services) {
  return getSentRequests(services).map(({ body }) => body);
}

async function queueEntries(...bodies) {
  const services = await launchApp();
  await setOnline(false);
  for (const body of bodies) {
    await writeEntry(body);
  }
  return services;
}

it("shows an entry as waiting after a restart, until the connection returns", async () => {
  const services = await queueEntries("First");
  await advanceTime(1000);
  await killAndRelaunchApp(services);
  await pressControls("Profile");
  expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.queryByText("Waiting to sync")).not.toBeOnTheScreen();
  expect(screen.getByRole("link", { name: "First" })).toBeOnTheScreen();
});

it("retries the first entry before it sends the second", async () => {
  const services = await queueEntries("First", "Second");
  services.callables.createEntry.mockRejectedValueOnce(new ConnectionError("lost reply"));

  await setOnline(true);
  await advanceTime(1000);

  expect(getSentBodies(services)).toEqual(["First", "First", "Second"]);
  expect(getSentRequests(services)[1]).toEqual(getSentRequests(services)[0]);
});

it("doubles the delay after each failed attempt", async () => {
  const services = await queueEntries("First");
  const attemptTimes = [];
  services.callables.createEntry.mockImplementation(() => {
    attemptTimes.push(Date.now());
    throw new ConnectionError("unavailable");
  });

  await setOnline(true);
  await advanceTime(8000);

  expect(attemptTimes.map((time) => time - attemptTimes[0])).toEqual([0, 1000, 3000, 7000]);
});

it("keeps a refused entry and sends the next one", async () => {
  const services = await queueEntries("First", "Second");
  services.callables.createEntry.mockRejectedValueOnce(new RefusalError("suspended", "refused"));

  await setOnline(true);
  await advanceTime(10_000);
  await pressControls("Profile");

  expect(getSentBodies(services)).toEqual(["First", "Second"]);
  expect(screen.getByText(/^Only on this phone/)).toBeOnTheScreen();
});

it("sends a refused entry again on Retry", async () => {
  const services = await queueEntries("First");
  services.callables.createEntry.mockRejectedValueOnce(new RefusalError("id-conflict", "refused"));
  await setOnline(true);

  await pressControls("Profile", "Retry");

  expect(getSentBodies(services)).toEqual(["First", "First"]);
  expect(screen.getAllByTestId("entry-card")).toHaveLength(1);
});

it("sends a higher revision when a shared entry is locked after a lost reply", async () => {
  const services = await launchApp();
  services.callables.createEntry.mockRejectedValueOnce(new ConnectionError("lost reply"));
  await pressControls("Calm", "Locked, so only you can read this");
  await enterText("Your entry", "First");

  await pressControls("Share", "All", "Post options", "Lock");

  const [firstRequest, secondRequest] = getSentRequests(services);
  expect(firstRequest).toMatchObject({ isLocked: false, revision: 1 });
  expect(secondRequest).toEqual({ ...firstRequest, isLocked: true, revision: 2 });
});

it("sends the deletion of an entry whose request is in progress", async () => {
  const services = await queueEntries("First");
  const reply = createDeferred();
  services.callables.createEntry.mockReturnValueOnce(reply.promise);
  await setOnline(true);
  const [{ entryId }] = getSentRequests(services);

  await pressControls("Profile", "Post options", "Delete", "Delete");
  await runAction(() =>
    reply.resolve({ entry: buildDiaryEntry({ id: entryId }), earnedWatts: 10 }),
  );

  expect(services.callables.deleteEntry.mock.calls).toMatchObject([[{ entryId }]]);
  expect(screen.queryByTestId("entry-card")).not.toBeOnTheScreen();
});

it("keeps queued entries when the storage read fails once at launch", async () => {
  const services = await queueEntries("First", "Second", "Third");
  const readItem = services.storage.getItem.getMockImplementation();
  services.storage.getItem.mockRejectedValue(new Error("database is locked"));
  // React logs the error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  await killAndRelaunchApp(services);
  consoleError.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  services.storage.getItem.mockImplementation(readItem);
  await pressControls("Retry");
  await setOnline(true);

  expect(getSentBodies(services)).toEqual(["First", "Second", "Third"]);
});

describe("signing out with a queued entry", () => {
  it("warns that the entry has not synced", async () => {
    await queueEntries("First");

    await pressControls("Menu", "Settings", "Sign out");

    expect(screen.getByText(/^1 item hasn't synced/)).toBeOnTheScreen();
  });

  it("neither shows nor sends it for the next user", async () => {
    const services = await queueEntries("First");
    await runAction(services.auth.signOut);
    services.updateDatabase({ user: { ...MEMBER, id: "juno" } });
    await setOnline(true);

    await runAction(() => services.auth.setUserId("juno"));
    await pressControls("Profile");

    expect(screen.getByText("Your diary starts with one line")).toBeOnTheScreen();
    expect(getSentBodies(services)).toEqual([]);
  });

  it("sends it when its author signs in again", async () => {
    const services = await queueEntries("First");
    await runAction(services.auth.signOut);
    await setOnline(true);

    await runAction(() => services.auth.setUserId(MEMBER.id));

    expect(getSentBodies(services)).toEqual(["First"]);
  });
});
