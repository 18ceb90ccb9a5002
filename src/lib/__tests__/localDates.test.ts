import { getMonth, getMonthRange, listDates, shiftDate, shiftMonth } from "../localDates";

it.each([
  ["2026-12-31", 1, "2027-01-01"],
  ["2027-03-01", -1, "2027-02-28"],
  ["2028-03-01", -1, "2028-02-29"],
])("shifts the date %s by %i days to %s", (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate);
});

it.each([
  ["2027-01", -1, "2026-12"],
  ["2027-01", 1, "2027-02"],
  ["2027-12", 13, "2029-01"],
])("shifts the month %s by %i months to %s", (month, monthCount, expectedMonth) => {
  expect(shiftMonth(month, monthCount)).toBe(expectedMonth);
});

it.each([
  ["2027-02-14", "2027-02-01", "2027-02-28"],
  ["2028-02-14", "2028-02-01", "2028-02-29"],
  ["2027-12-31", "2027-12-01", "2027-12-31"],
])("puts %s in the month from %s to %s", (date, startDate, endDate) => {
  expect(getMonthRange(getMonth(date))).toEqual({ startDate, endDate });
});

it("lists each date of a leap year once, in order", () => {
  const dates = listDates({ startDate: "2028-01-01", endDate: "2028-12-31" });

  expect(dates).toHaveLength(366);
  expect(dates).toEqual([...new Set(dates)].sort());
});
