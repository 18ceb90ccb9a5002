import { format } from "date-fns/format";

import { getReminderTimestamp, parseReminderTime, serializeReminderTime } from "../reminderTimes";

it.each([
  ["00:00", { hour: 0, minute: 0 }],
  ["08:09", { hour: 8, minute: 9 }],
  ["23:59", { hour: 23, minute: 59 }],
])("converts between %s and %j", (reminderTime, timeOfDay) => {
  expect(parseReminderTime(reminderTime)).toEqual(timeOfDay);
  expect(serializeReminderTime(timeOfDay)).toBe(reminderTime);
});

it.each(["00:00", "02:30", "21:00"])(
  "gives %s a timestamp with that local time",
  (reminderTime) => {
    expect(format(getReminderTimestamp(reminderTime), "HH:mm")).toBe(reminderTime);
  },
);
