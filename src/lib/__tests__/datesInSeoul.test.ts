/**
 * @jest-environment <rootDir>/src/lib/__tests__/support/TimeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Asia/Seoul"}
 */
import { getLocalDate, getTimeZone, moveToDate } from "../localDates";

it("reports the phone's time zone", () => {
  expect(getTimeZone()).toBe("Asia/Seoul");
});

// The UTC date changes at 09:00.
it.each([
  ["2027-01-09T23:50+09:00", "2027-01-09"],
  ["2027-01-10T00:10+09:00", "2027-01-10"],
  ["2027-01-10T08:50+09:00", "2027-01-10"],
  ["2027-01-10T09:10+09:00", "2027-01-10"],
])("puts %s on %s", (time, expectedDate) => {
  expect(getLocalDate(Date.parse(time))).toBe(expectedDate);
});

it("moves a morning of the 31st into a shorter month", () => {
  const timestamp = moveToDate(Date.parse("2027-03-31T08:50+09:00"), "2027-02-10");

  expect(timestamp).toBe(Date.parse("2027-02-10T08:50+09:00"));
});
