import {
  createRefusalMatcher,
  formatLocalTime,
  parseRow,
  parseRows,
} from "./support/importHelpers";

function parseDates(dates) {
  return parseRows(dates.map((date) => ({ full_date: date }))).rows.map((row) => row.localDate);
}

describe("full_date", () => {
  it.each([
    "2025-03-04",
    "2025/3/4",
    "2025. 3. 4.",
    "2025년 3월 4일",
    "20250304",
    "2025-03-04 00:00:00",
    "2025-03-04T00:00:00",
    "04.03.2025",
    "4 March 2025",
    "04-Mar-25",
    "Mar 4, 2025",
  ])("reads %s as 2025-03-04", (date) => {
    expect(parseDates([date])).toEqual(["2025-03-04"]);
  });

  it("reads the day first when another row requires it", () => {
    expect(parseDates(["03/04/2025", "22/03/2025"])).toEqual(["2025-04-03", "2025-03-22"]);
  });

  it("reads the month first when another row requires it", () => {
    expect(parseDates(["3/4/25", "2/22/25"])).toEqual(["2025-03-04", "2025-02-22"]);
  });

  it("accepts a date whose day equals its month", () => {
    expect(parseDates(["05/05/2025"])).toEqual(["2025-05-05"]);
  });

  it.each(["03/04/2025", "3/4/25", "22/09/26"])("refuses the ambiguous %s by name", (value) => {
    expect(() => parseDates(["2025-06-14", value])).toThrow(
      createRefusalMatcher("ambiguous-date", { lineNumber: 3, value }),
    );
  });

  it("refuses an ambiguous date when the other rows contradict each other", () => {
    expect(() => parseDates(["22/03/2025", "03/22/2025", "03/04/2025"])).toThrow(
      createRefusalMatcher("ambiguous-date", { lineNumber: 4, value: "03/04/2025" }),
    );
  });

  it.each(["", "yesterday", "2025-02-30", "2025-13-01", "1969-06-01", "4 Foo 2025", "45720"])(
    "skips the invalid date %j",
    (value) => {
      expect(parseRows([{ full_date: value }]).skippedRows).toEqual([
        { lineNumber: 2, reason: "invalid-date", value },
      ]);
    },
  );

  it("accepts a row at now", () => {
    expect(parseRows([{ full_date: "2027-01-09", time: "12:00" }]).rows).toHaveLength(1);
  });

  it("skips a row after now", () => {
    expect(parseRows([{ full_date: "2027-01-09", time: "12:01" }]).skippedRows).toEqual([
      { lineNumber: 2, reason: "future-date", value: "2027-01-09 12:01" },
    ]);
  });
});

describe("time", () => {
  it.each([
    ["0:05", "00:05"],
    ["21:05:59", "21:05"],
    ["21.05", "21:05"],
    ["21 h 05", "21:05"],
    ["9:05:00 PM", "21:05"],
    ["9:05pm", "21:05"],
    ["9:05 p. m.", "21:05"],
    ["12:05 AM", "00:05"],
    ["12:05 PM", "12:05"],
    ["오전 12:05", "00:05"],
    ["오후 9:05:00", "21:05"],
    ["9:05 오후", "21:05"],
    ["午後0:05", "12:05"],
  ])("reads %s as %s local time", (time, expectedTime) => {
    expect(formatLocalTime(parseRow({ full_date: "2025-06-14", time }))).toBe(
      `2025-06-14 ${expectedTime}`,
    );
  });

  it.each(["", "evening", "24:00", "9:60", "13:00 PM", "9:05 xm", "오전 9:05 PM"])(
    "skips the invalid time %j",
    (value) => {
      expect(parseRows([{ time: value }]).skippedRows).toEqual([
        { lineNumber: 2, reason: "invalid-time", value },
      ]);
    },
  );
});
