import { assertFileSize } from "../parseDiaryFile";
import {
  buildCsv,
  createRefusalMatcher,
  parseCsv,
  parseRow,
  parseRows,
} from "./support/importHelpers";

const MEGABYTE = 1024 * 1024;
const HEADER = "full_date,time,mood,note";

function parseLines(lines) {
  return parseCsv([HEADER, ...lines].join("\n"));
}

describe("limits", () => {
  it.each([
    ["daylio.csv", 20],
    ["diary.JSON", 200],
  ])("accepts %s at %i MB", (name, limit) => {
    expect(() => assertFileSize({ name, byteCount: limit * MEGABYTE })).not.toThrow();
  });

  it.each([
    ["daylio.csv", 20],
    ["diary.json", 200],
  ])("refuses %s above %i MB", (name, limit) => {
    expect(() => assertFileSize({ name, byteCount: limit * MEGABYTE + 1 })).toThrow(
      createRefusalMatcher("file-too-large", { limit }),
    );
  });

  it("refuses oversized text whose byteCount was never checked", () => {
    expect(() => parseCsv("a".repeat(20 * MEGABYTE + 1))).toThrow(
      createRefusalMatcher("file-too-large", { limit: 20 }),
    );
  });

  it("accepts 20,000 rows, not counting empty ones", () => {
    expect(parseLines(Array(20_000).fill("2025-06-14,09:30,good,\n,,,")).rows).toHaveLength(20_000);
  });

  it("refuses 20,001 rows", () => {
    expect(() => parseLines(Array(20_001).fill("2025-06-14,09:30,good,"))).toThrow(
      createRefusalMatcher("too-many-rows", { limit: 20_000 }),
    );
  });
});

describe("refusals", () => {
  it("refuses the layout that has year and no full_date", () => {
    const csv = "year,date,weekday,time,mood,activities,note\n2018,3 May,Thursday,20:00,good,,";

    expect(() => parseCsv(csv)).toThrow(createRefusalMatcher("missing-date-column"));
  });

  it.each(["", "\uFEFF\n", `${HEADER}\n,,,\n`])("refuses %j, which has no rows", (csv) => {
    expect(() => parseCsv(csv)).toThrow(createRefusalMatcher("no-entries"));
  });

  it.each([
    ["UTF-16", Buffer.from(buildCsv([{ note: "tea" }]), "utf16le")],
    ["Latin-1", Buffer.from(buildCsv([{ note: "café" }]), "latin1")],
    [
      "CP949",
      Buffer.from(buildCsv([{ mood: "\xC1\xC1\xC0\xBD", note: "\xBB\xEA\xC3\xA5" }]), "latin1"),
    ],
  ])("refuses %s bytes decoded as UTF-8", (_encoding, bytes) => {
    expect(() => parseCsv(bytes.toString("utf8"))).toThrow(createRefusalMatcher("unreadable-file"));
  });

  it.each(["붙여 넣은 글 \uFFFD", "pasted\0text"])("accepts the stray character in %j", (note) => {
    expect(parseRow({ note }).text).toContain(note);
  });
});

describe("skipped rows", () => {
  it("reports the physical line, after empty lines and a multi-line note", () => {
    const diary = parseLines(["", '2025-06-14,09:30,good,"one\r\ntwo"', "", "2025-06-13,09:30,,"]);

    expect(diary.skippedRows).toEqual([{ lineNumber: 6, reason: "missing-mood", value: "" }]);
  });

  it("skips a row with surplus cells instead of truncating its note", () => {
    expect(parseLines(["2025-06-14,09:30,good,tea, then bed"]).skippedRows).toEqual([
      { lineNumber: 2, reason: "malformed-row", value: "2025-06-14,09:30,good,tea, then bed" },
    ]);
  });

  it("accepts a row that omits its empty trailing cells", () => {
    expect(parseLines(["2025-06-14,09:30,good"]).rows).toMatchObject([{ text: "Daylio: good" }]);
  });

  it("reports each line that an unclosed quote absorbs, and continues after them", () => {
    const diary = parseLines([
      '2025-06-14,09:30,good,"unclosed',
      '2025-06-13,09:30,good,"absorbed"',
      '2025-06-12,09:30,good,"intact"',
    ]);

    expect(diary).toMatchObject({
      skippedRows: [
        { lineNumber: 2, reason: "malformed-row" },
        { lineNumber: 3, reason: "malformed-row" },
      ],
      rows: [{ lineNumber: 4 }],
    });
  });

  it("skips the last row of a file that ends inside a quoted note", () => {
    const diary = parseLines(["2025-06-14,09:30,good,", '2025-06-13,09:30,good,"It was a']);

    expect(diary.skippedRows).toMatchObject([{ lineNumber: 3, reason: "malformed-row" }]);
  });

  it("shortens value to 40 characters", () => {
    expect(parseRows([{ time: "x".repeat(500) }]).skippedRows[0].value).toBe(`${"x".repeat(39)}…`);
  });
});
