import type { ReminderScheduler } from "@/services/Services";

import { promptForChoice } from "../standIns/ChoicePrompt";

const PERMISSION_KEY = "preview:notificationPermission";
const REMINDER_KEY = "preview:reminder";

/** `dispatchEvent(new Event("reminderTap"))` in the browser's console simulates a tap. */
const TAP_EVENT = "reminderTap";

export const previewReminderScheduler: ReminderScheduler = {
  async hasPermission() {
    return localStorage.getItem(PERMISSION_KEY) === "Allow";
  },

  async requestPermission() {
    if (!(await this.hasPermission())) {
      localStorage.setItem(
        PERMISSION_KEY,
        await promptForChoice("Allow notifications?", ["Allow", "Don't allow"]),
      );
    }
    return this.hasPermission();
  },

  async scheduleReminder(reminder) {
    localStorage.setItem(REMINDER_KEY, JSON.stringify(reminder));
  },

  async cancelReminder() {
    localStorage.removeItem(REMINDER_KEY);
  },

  subscribeToTaps(listener) {
    addEventListener(TAP_EVENT, listener);
    return () => removeEventListener(TAP_EVENT, listener);
  },
};
