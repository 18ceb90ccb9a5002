import { screen } from "@testing-library/react-native";
import { BackHandler, Linking } from "react-native";

import { createDeferred } from "@/__tests__/support/createDeferred";

import {
  advanceTime,
  enterText,
  getControl,
  killAndRelaunchApp,
  launchApp,
  pressControls,
  pressHardwareBack,
  renderApp,
  runAction,
  setAppState,
  setOnline,
} from "./support/appDriver";
import { createFakeServices } from "./support/createFakeServices";
import { buildPost, MEMBER } from "./support/fixtures";

jest.mock("react-native/Libraries/Utilities/BackHandler", () =>
  jest.requireActual("react-native/Libraries/Utilities/BackHandler.android"),
);

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();

beforeEach(() => exitApp.mockClear());

describe("a launch", () => {
  it("reaches the cached feed without a connection", async () => {
    const services = await launchApp({ entries: [buildPost()] });
    await advanceTime(1000);
    await setOnline(false);

    await killAndRelaunchApp(services);

    expect(screen.getByText("Awake again.")).toBeOnTheScreen();
    expect(screen.getByText("Offline. Showing what was saved earlier.")).toBeOnTheScreen();
  });

  it("schedules the user's reminder again", async () => {
    const { reminderScheduler } = await launchApp({ user: { ...MEMBER, reminderTime: "07:30" } });

    expect(reminderScheduler.scheduleReminder.mock.lastCall).toMatchObject([
      { hour: 7, minute: 30 },
    ]);
  });

  it("opens the Composer when a tap on the reminder caused it", async () => {
    const services = createFakeServices();
    services.reminderScheduler.subscribeToTaps.mockImplementationOnce((listener) => {
      listener();
      return () => {};
    });

    await renderApp(services);

    expect(screen.getByLabelText("Your entry")).toBeOnTheScreen();
  });
});

describe("an error during rendering", () => {
  it("shows the crash screen, and Retry restores the draft", async () => {
    const { updateDatabase } = await launchApp();
    await pressControls("Write");
    await enterText("Your entry", "Half a thought");
    await pressControls("Close");
    // React logs the error that a boundary catches.
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    await runAction(() => updateDatabase({ entries: [buildPost({ emotion: "unknown" })] }));
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    updateDatabase({ entries: [] });
    await pressControls("Retry");
    consoleError.mockRestore();
    await pressControls("Write");

    expect(screen.getByLabelText("Your entry")).toHaveDisplayValue("Half a thought");
  });
});

describe("Android Back", () => {
  it("closes an overlay and keeps its screen", async () => {
    await launchApp();
    await pressControls("Menu", "Settings", "Sign out");

    await pressHardwareBack();

    expect(screen.queryByText("Sign out?")).not.toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  it("closes the drawer before it exits the app", async () => {
    await launchApp();
    await pressControls("Menu");

    await pressHardwareBack();
    expect(exitApp).not.toHaveBeenCalled();
    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it("asks before it discards changed interests", async () => {
    await launchApp();
    await pressControls("Menu", "Settings", "Interests", "#music");

    await pressHardwareBack();
    await pressControls("Discard");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });
});

describe("the app lock", () => {
  async function enableAppLock() {
    const services = await launchApp();
    await pressControls("Menu", "Settings", "App lock");
    return services;
  }

  async function lockApp() {
    const services = await enableAppLock();
    await setAppState("background");
    await setAppState("active");
    return services;
  }

  it("cannot be enabled on a phone without a passcode", async () => {
    const { deviceLock } = await launchApp();
    deviceLock.isEnrolled.mockResolvedValue(false);

    await pressControls("Menu", "Settings", "App lock");

    expect(getControl("App lock")).not.toBeChecked();
    expect(screen.getByText("Set a passcode or biometrics on your phone first.")).toBeOnTheScreen();
  });

  it("protects the app switcher's preview", async () => {
    const { deviceLock } = await enableAppLock();

    expect(deviceLock.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
  });

  it("hides the open screen from sight and from screen readers in the background", async () => {
    await lockApp();

    expect(screen.getByText("Bandi is locked")).toBeVisible();
    expect(screen.queryByText("Appearance")).not.toBeOnTheScreen();
    expect(screen.getByText("Appearance", { includeHiddenElements: true })).not.toBeVisible();
  });

  it("does not lock while a system prompt makes the app inactive", async () => {
    await enableAppLock();

    await setAppState("inactive");

    expect(screen.getByText("Appearance")).toBeVisible();
  });

  it("is locked at launch", async () => {
    const services = await enableAppLock();

    await killAndRelaunchApp(services);

    expect(screen.getByText("Bandi is locked")).toBeVisible();
  });

  it("stays locked when authentication fails", async () => {
    const { deviceLock } = await lockApp();
    deviceLock.authenticateOwner.mockResolvedValue(false);

    await pressControls("Open Bandi");

    expect(screen.getByText("Bandi is locked")).toBeVisible();
  });

  it("returns to the same screen after a prompt that moved the app to the background", async () => {
    const { deviceLock } = await lockApp();
    const prompt = createDeferred();
    deviceLock.authenticateOwner.mockReturnValue(prompt.promise);
    await pressControls("Open Bandi");

    await setAppState("background");
    await runAction(() => prompt.resolve(true));
    await setAppState("active");

    expect(screen.getByText("Appearance")).toBeVisible();
  });

  it("exits the app on Android Back, and keeps the hidden screen", async () => {
    await lockApp();

    await pressHardwareBack();
    await pressControls("Open Bandi");

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Appearance")).toBeVisible();
  });

  it("lets anyone call a helpline", async () => {
    Linking.openURL.mockResolvedValue();
    await lockApp();

    await pressControls("Need help right now?", "Call Suicide & Crisis Lifeline, 988");

    expect(Linking.openURL).toHaveBeenLastCalledWith("tel:988");
  });
});
