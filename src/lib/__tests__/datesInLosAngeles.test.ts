/**
 * @jest-environment <rootDir>/src/lib/__tests__/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import * as fc from "fast-check";

import { getDateInTimeZone } from "@bandi/domain";

import { buildEntry } from "../../../dev/documentBuilders";
import { getLocalDate, getTimeZone, listDates, moveToDate, shiftDate } from "../localDates";
import { getEmotionByDate, selectRecentEntries } from "../statistics";

// Daylight saving time starts on 2027-03-14 and ends on 2027-11-07.

it("reports the phone's time zone", () => {
  expect(getTimeZone()).toBe("America/Los_Angeles");
});

it.each([
  ["2027-03-13T23:59-08:00", "2027-03-13"],
  ["2027-03-14T00:00-08:00", "2027-03-14"],
  ["2027-03-14T23:59-07:00", "2027-03-14"],
  ["2027-03-15T00:00-07:00", "2027-03-15"],
])("puts %s on %s", (time, expectedDate) => {
  expect(getLocalDate(Date.parse(time))).toBe(expectedDate);
});

it("agrees with the server on the date of any time", () => {
  const timestamps = fc.integer({ min: Date.parse("2020-01-01"), max: Date.parse("2030-01-01") });

  fc.assert(
    fc.property(timestamps, (timestamp) => {
      expect(getLocalDate(timestamp)).toBe(getDateInTimeZone(timestamp, getTimeZone()));
    }),
    { seed: 1 },
  );
});

it.each([
  ["2027-03-14", 1, "2027-03-15"],
  ["2027-03-15", -1, "2027-03-14"],
  ["2027-11-07", 1, "2027-11-08"],
  ["2027-11-08", -1, "2027-11-07"],
])("shifts %s by %i days across a clock change to %s", (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate);
});

it.each([
  ["2027-03-13", "2027-03-14", "2027-03-15"],
  ["2027-11-06", "2027-11-07", "2027-11-08"],
])("lists %s, %s and %s once each", (startDate, changeDate, endDate) => {
  expect(listDates({ startDate, endDate })).toEqual([startDate, changeDate, endDate]);
});

it("keeps the time of day when it moves a time to before the clock change", () => {
  const timestamp = moveToDate(Date.parse("2027-03-15T00:10-07:00"), "2027-03-13");

  expect(timestamp).toBe(Date.parse("2027-03-13T00:10-08:00"));
});

it("stays on the chosen date when that date lacks the time of day", () => {
  const timestamp = moveToDate(Date.parse("2027-03-15T02:30-07:00"), "2027-03-14");

  expect(timestamp).toBe(Date.parse("2027-03-14T03:30-07:00"));
});

it("starts a 3-day range at the same time of day, 71 hours earlier", () => {
  const startTime = Date.parse("2027-03-12T12:00-08:00");
  const entries = [startTime - 1, startTime].map((createdAt) => buildEntry({ createdAt }));

  const recentEntries = selectRecentEntries(entries, 3, Date.parse("2027-03-15T12:00-07:00"));

  expect(recentEntries).toEqual([entries[1]]);
});

it("keeps an entry on the date on which it was written in Seoul", () => {
  const createdAt = Date.parse("2027-01-10T08:00+09:00");
  const entry = buildEntry({ createdAt, localDate: "2027-01-10", emotion: "joy" });

  expect(getEmotionByDate([entry])).toEqual({ "2027-01-10": "joy" });
});
