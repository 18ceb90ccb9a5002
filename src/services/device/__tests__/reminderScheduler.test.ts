import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { reminderScheduler } from "../reminderScheduler";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER = { hour: 21, minute: 0, title: "Hello", body: "A line", channelName: "Reminder" };

/** The state that the operating system keeps for an app's notifications. */
function createNotificationCenter() {
  const center = { channels: new Map(), requests: new Map(), listeners: new Set(), response: null };
  const hasChannel = () => Platform.OS === "ios" || center.channels.size > 0;
  const implementations = {
    addNotificationResponseReceivedListener: (listener) => {
      center.listeners.add(listener);
      return { remove: () => center.listeners.delete(listener) };
    },
    cancelScheduledNotificationAsync: async (identifier) => center.requests.delete(identifier),
    clearLastNotificationResponse: () => (center.response = null),
    getLastNotificationResponse: () => center.response,
    getPermissionsAsync: async () => ({ granted: false }),
    requestPermissionsAsync: async () => ({ granted: hasChannel() }),
    scheduleNotificationAsync: async (request) =>
      center.requests.set(request.identifier ?? Symbol(), request),
    setNotificationChannelAsync: async (id, channel) => center.channels.set(id, channel),
  };
  Object.entries(implementations).forEach(([name, implementation]) =>
    Notifications[name].mockReset().mockImplementation(implementation),
  );
  return center;
}

function tapNotification(center, request = [...center.requests.values()][0]) {
  center.response = { notification: { request } };
  center.listeners.forEach((listener) => listener(center.response));
}

it("reads the permission without prompting", async () => {
  createNotificationCenter();

  expect(await reminderScheduler.hasPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("obtains the permission on a new installation", async () => {
  createNotificationCenter();

  expect(await reminderScheduler.requestPermission("Reminder")).toBe(true);
});

it("reports a refused permission", async () => {
  createNotificationCenter();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await reminderScheduler.requestPermission("Reminder")).toBe(false);
});

it("replaces the scheduled reminder with one daily trigger at a wall-clock time", async () => {
  const center = createNotificationCenter();
  await reminderScheduler.scheduleReminder(REMINDER);

  await reminderScheduler.scheduleReminder({ ...REMINDER, hour: 7, minute: 30 });

  expect([...center.requests.values()]).toMatchObject([
    {
      content: { title: "Hello", body: "A line" },
      trigger: { type: "daily", hour: 7, minute: 30 },
    },
  ]);
});

it("names the reminder's channel on Android only", async () => {
  const center = createNotificationCenter();

  await reminderScheduler.scheduleReminder(REMINDER);

  const [{ trigger }] = [...center.requests.values()];
  expect(center.channels.get(trigger.channelId)?.name).toBe(
    Platform.select({ android: "Reminder", ios: undefined }),
  );
});

it("cancels the scheduled reminder", async () => {
  const center = createNotificationCenter();
  await reminderScheduler.scheduleReminder(REMINDER);

  await reminderScheduler.cancelReminder();

  expect(center.requests.size).toBe(0);
});

it("reports taps until it is unsubscribed", async () => {
  const center = createNotificationCenter();
  await reminderScheduler.scheduleReminder(REMINDER);
  const listener = jest.fn();
  const unsubscribe = reminderScheduler.subscribeToTaps(listener);

  tapNotification(center);
  unsubscribe();
  tapNotification(center);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("reports the tap that launched the app to the first subscriber only", async () => {
  const center = createNotificationCenter();
  await reminderScheduler.scheduleReminder(REMINDER);
  tapNotification(center);
  const listener = jest.fn();

  reminderScheduler.subscribeToTaps(listener);
  reminderScheduler.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("ignores a tap on another notification", () => {
  const center = createNotificationCenter();
  const listener = jest.fn();
  reminderScheduler.subscribeToTaps(listener);

  tapNotification(center, { identifier: "other" });

  expect(listener).not.toHaveBeenCalled();
});
