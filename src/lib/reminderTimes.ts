export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** `reminderTime` is `HH:mm`. */
export function parseReminderTime(reminderTime: string): TimeOfDay {
  const [hour, minute] = reminderTime.split(":");
  return { hour: Number(hour), minute: Number(minute) };
}

export function serializeReminderTime({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, "0")).join(":");
}

/** `reminderTime` on an arbitrary date, for formatting. */
export function getReminderTimestamp(reminderTime: string): number {
  const { hour, minute } = parseReminderTime(reminderTime);
  return new Date(2000, 0, 1, hour, minute).getTime();
}
