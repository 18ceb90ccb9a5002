import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

import { advancePlayers } from "@/__tests__/support/FakeVideoPlayer";
import App from "@/app/App";

import { createFakeServices } from "./createFakeServices";
import { NOW } from "./fixtures";

const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab)$/;
const FRAME_MS = 20;

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** React Native throws for such a string, but neither a browser nor the test renderer does. */
function assertNoStringOutsideText(element) {
  for (const child of element.children) {
    if (typeof child === "string") {
      throw new Error(`The string "${child}" is rendered outside a Text component`);
    }
    if (child.type !== "Text") {
      assertNoStringOutsideText(child);
    }
  }
}

/** Runs `action`, and then the requests, renders and effects that follow from it. */
export async function runAction(action) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  assertNoStringOutsideText(screen.UNSAFE_root);
}

export function advanceTime(durationMs) {
  return runAction(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function advancePlayback({ audioPlayers }, durationSec) {
  return runAction(() => advancePlayers(audioPlayers, durationSec));
}

export async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime(0);
}

/** Renders the app over fake services that hold `documents`, and returns those services. */
export async function launchApp(documents = {}) {
  const services = createFakeServices(documents);
  await renderApp(services);
  return services;
}

/** Starts the app again with only what had reached the storage, as after a kill. */
export async function killAndRelaunchApp(services) {
  const { values } = services.storage;
  const storedValues = new Map(values);
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  values.clear();
  storedValues.forEach((value, key) => values.set(key, value));
  await renderApp(services);
}

/** Finds a control as a screen reader does, so one that is hidden or has no role is not found. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLES, { name }).at(-1);
}

export async function pressControls(...names) {
  for (const name of names) {
    await runAction(() => fireEvent.press(getControl(name)));
  }
}

export function enterText(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function setOnline(isOnline) {
  return runAction(() => onlineManager.setOnline(isOnline));
}

/** Fires no timer, because Android suspends them in the background. */
export async function setAppState(appState) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

export function pressHardwareBack() {
  return runAction(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

export async function writeEntry(body, emotion = "Calm") {
  await pressControls("Write", emotion);
  await enterText("Your entry", body);
  await pressControls("Save");
}
