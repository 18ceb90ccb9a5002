import * as fc from "fast-check";

import { getDateInTimeZone, localDateSchema, timeZoneSchema } from "..";

fc.configureGlobal({ seed: 2027 });

const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
const timestampArbitrary = fc.integer({ min: Date.UTC(2000), max: Date.UTC(2100) });

describe("getDateInTimeZone", () => {
  it.each([
    ["2027-01-09T14:59:59.999Z", "Asia/Seoul", "2027-01-09"],
    ["2027-01-09T15:00:00.000Z", "Asia/Seoul", "2027-01-10"],
    ["2027-03-14T07:59:00.000Z", "America/Los_Angeles", "2027-03-13"],
    // Daylight saving time starts on 14 March, so that day ends after 23 hours.
    ["2027-03-15T07:00:00.000Z", "America/Los_Angeles", "2027-03-15"],
  ])("maps %s in %s to %s", (time, timeZone, expectedDate) => {
    expect(getDateInTimeZone(Date.parse(time), timeZone)).toBe(expectedDate);
  });

  it("agrees with the fixed offset of Seoul", () => {
    fc.assert(
      fc.property(timestampArbitrary, (timestamp) => {
        const expectedDate = new Date(timestamp + SEOUL_OFFSET_MS).toISOString().slice(0, 10);

        expect(getDateInTimeZone(timestamp, "Asia/Seoul")).toBe(expectedDate);
      }),
    );
  });

  it("returns YYYY-MM-DD in every time zone", () => {
    const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));

    fc.assert(
      fc.property(timestampArbitrary, timeZoneArbitrary, (timestamp, timeZone) => {
        expect(getDateInTimeZone(timestamp, timeZone)).toMatch(/^\d{4}-\d{2}-\d{2}$/);
      }),
    );
  });
});

it.each([
  ["Asia/Seoul", true],
  ["UTC", true],
  ["Asia/Atlantis", false],
  ["", false],
])("timeZoneSchema accepts %j: %s", (timeZone, expected) => {
  expect(timeZoneSchema.safeParse(timeZone).success).toBe(expected);
});

it.each([
  ["2028-02-29", true],
  ["2027-02-29", false],
  ["2027-1-9", false],
])("localDateSchema accepts %s: %s", (localDate, expected) => {
  expect(localDateSchema.safeParse(localDate).success).toBe(expected);
});
