import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ReminderScheduler } from "../Services";

/** Scheduling under an existing identifier replaces that notification. */
const REMINDER_ID = "daily-reminder";

async function createAndroidChannel(name: string): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(REMINDER_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

export const reminderScheduler: ReminderScheduler = {
  async hasPermission() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted;
  },

  async requestPermission(channelName) {
    // Android shows its permission prompt only once a channel exists.
    await createAndroidChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async scheduleReminder({ hour, minute, title, body, channelName }) {
    await createAndroidChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      // A daily trigger follows the wall clock, also across a daylight saving change.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    });
  },

  cancelReminder() {
    return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response?.notification.request.identifier === REMINDER_ID) {
        Notifications.clearLastNotificationResponse();
        listener();
      }
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
