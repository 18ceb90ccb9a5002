import { parse, unparse } from "papaparse";

import { EIGHT_COLUMN_CSV, NINE_COLUMN_CSV, SEVEN_COLUMN_CSV } from "./fixtures/daylioExports";
import { buildEntries, formatLocalTime, parseCsv } from "./support/importHelpers";

function summarizeEntries(csv) {
  return buildEntries(parseCsv(csv)).map((entry) => [
    formatLocalTime(entry),
    entry.hashtags,
    entry.body,
  ]);
}

it("imports the nine-column layout", () => {
  expect(summarizeEntries(NINE_COLUMN_CSV)).toEqual([
    [
      "2026-04-18 19:40",
      ["family", "board_games", "arts_crafts"],
      "Picnic\nThe rain just held off.\n\nBread & jam <3\n\nDaylio: rad",
    ],
    ["2026-04-17 07:15", [], "Daylio: meh · Energy: 2/5"],
    [
      "2026-04-06 23:59",
      ["bus", "study", "lunch", "gym", "shopping"],
      "Daylio: foggy · dishes · late call",
    ],
  ]);
});

it("imports the eight-column layout", () => {
  expect(summarizeEntries(EIGHT_COLUMN_CSV)).toEqual([
    ["2023-11-05 22:12", ["bath"], 'He wrote "soon", and I smiled\n\nDaylio: good'],
    ["2023-11-05 12:00", ["chores"], "Daylio: bad"],
    ["2023-11-05 12:00", ["bills"], "Daylio: bad"],
    ["2023-11-05 00:20", [], "Noise & no sleep >_<\n\nDaylio: awful"],
  ]);
});

it("imports the seven-column layout", () => {
  expect(summarizeEntries(SEVEN_COLUMN_CSV)).toEqual([
    ["2019-10-09 21:45", ["독서", "친구"], "도서관에 갔다.\n마음이 가벼웠다.\n\nDaylio: 좋음"],
    ["2019-10-08 07:05", [], "Daylio: 걱정"],
  ]);
});

describe.each([
  ["nine", NINE_COLUMN_CSV],
  ["eight", EIGHT_COLUMN_CSV],
  ["seven", SEVEN_COLUMN_CSV],
])("the %s-column layout, saved by a spreadsheet", (_columnCount, csv) => {
  const table = parse(csv, { delimiter: ",", skipEmptyLines: true }).data;
  const [header, ...rows] = table;
  const emptyRow = header.map(() => "");

  it.each([
    ["semicolons", unparse(table, { delimiter: ";" })],
    ["tabs", unparse(table, { delimiter: "\t" })],
    ["CRLF", unparse(table, { newline: "\r\n" })],
    ["CR", unparse(table, { newline: "\r" })],
    ["every cell quoted", unparse(table, { quotes: true })],
    ["empty rows", unparse(table.flatMap((row) => [emptyRow, row, []]))],
    ["empty trailing columns", unparse(table.map((row) => [...row, "", ""]))],
    ["an upper-case header", unparse([header.map((name) => name.toUpperCase()), ...rows])],
    ["reversed columns", unparse(table.map((row) => [...row].reverse()))],
    ["a title above the header", unparse([["My diary"], [], ...table])],
    ["a sep= line", `sep=;\r\n${unparse(table, { delimiter: ";" })}`],
  ])("gives the same entries with %s", (_variantName, variantCsv) => {
    expect(buildEntries(parseCsv(variantCsv))).toEqual(buildEntries(parseCsv(csv)));
    expect(parseCsv(variantCsv).skippedRows).toEqual([]);
  });
});
