import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { advanceTime, launchApp, pressControls, renderApp, setOnline } from "./support/appDriver";
import { createFakeServices } from "./support/createFakeServices";
import { buildPost, MODERATOR } from "./support/fixtures";

// Each row has the screen, the controls that open it, its request, and its text without data.
const SCREENS_LOADED_ON_OPEN = [
  ["Feed", ["All"], "entries.fetchEntryPage", "No posts yet — write the first one"],
  ["Activity", ["Activity"], "comments.fetchActivityPage", "Comments on your posts will show here"],
  ["Statistics", ["Statistics"], "entries.fetchEntryPage", /^Record an emotion/],
  ["DiarySearch", ["Profile", "Search my diary"], "entries.fetchEntryPage", "Nothing found"],
  ["YearOverview", ["Profile", "Year in colours"], "entries.fetchEntryPage", /^No entries in/],
  ["Wallet", [/^Balance/], "users.fetchTransactionPage", /^Your first entry earns/],
];
const SCREENS_LOADED_AT_LAUNCH = [
  ["Meditate", ["Meditate"], "meditations.fetchMeditations", "Meditations are on their way"],
  ["Sounds", ["Sounds"], "meditations.fetchMeditations", "No sounds here yet"],
  ["Profile", ["Profile"], "entries.fetchEntryPage", "Your diary starts with one line"],
  ["BlockedUsers", ["Menu", "Settings", "Blocked people"], "users.fetchBlocks", /blocked anyone$/],
  ["Moderation", ["Menu", "Moderation"], "moderation.fetchOpenReports", "No open reports"],
];

/** Replaces the request at `requestPath` until the returned function is called. */
async function launchWithRequest(requestPath, implementation) {
  const services = createFakeServices({ user: MODERATOR, meditations: [] });
  const [serviceName, methodName] = requestPath.split(".");
  const request = services[serviceName][methodName];
  const defaultImplementation = request.getMockImplementation();
  request.mockImplementation(implementation);
  await renderApp(services);
  return () => request.mockImplementation(defaultImplementation);
}

function failAfterDelay() {
  return new Promise((_resolve, reject) => setTimeout(reject, 2000, new Error("internal")));
}

it.each([...SCREENS_LOADED_ON_OPEN, ...SCREENS_LOADED_AT_LAUNCH])(
  "%s shows a skeleton, then the error, and after Retry its empty state",
  async (_screenName, controlNames, requestPath, emptyText) => {
    const restoreRequest = await launchWithRequest(requestPath, failAfterDelay);

    await pressControls(...controlNames);
    expect(screen.getAllByRole("progressbar", { name: "Loading" })).not.toHaveLength(0);

    await advanceTime(2000);
    expect(screen.getByText("This didn't load")).toBeOnTheScreen();

    restoreRequest();
    await pressControls("Retry");
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  },
);

it.each(SCREENS_LOADED_ON_OPEN)(
  "%s needs a connection, and loads when it returns",
  async (_screenName, controlNames, _requestPath, emptyText) => {
    await launchApp();
    await setOnline(false);

    await pressControls(...controlNames);
    expect(screen.getByText("Needs a connection")).toBeOnTheScreen();

    await setOnline(true);
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  },
);

it.each(["Meditate", "Sounds", "Profile"])("%s marks its stored data as offline", async (tab) => {
  await launchApp();
  await setOnline(false);

  await pressControls(tab);

  expect(screen.getByText("Offline. Showing what was saved earlier.")).toBeOnTheScreen();
});

it("Interests closes the keyboard, which would cover the error of a save", async () => {
  await launchApp();
  await setOnline(false);
  await pressControls("Menu", "Settings", "Interests", "#music");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await pressControls("Save");

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.getByText("Needs a connection")).toBeOnTheScreen();
});

it("does not open Onboarding when the user cannot be read", async () => {
  await launchWithRequest("users.fetchUser", failAfterDelay);

  await advanceTime(2000);

  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
});

it("shows no post until the blocked users are known", async () => {
  const services = createFakeServices({ entries: [buildPost()] });
  services.users.fetchBlocks.mockRejectedValue(new Error("internal"));

  await renderApp(services);

  expect(screen.queryByText("Awake again.")).not.toBeOnTheScreen();
  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
});
