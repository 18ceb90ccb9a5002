import sortBy from "lodash/sortBy";

import { buildImportedEntries } from "../buildImportedEntries";
import { buildEntries, parseRow, parseRows } from "./support/importHelpers";

describe("emotionByMood", () => {
  it("gives each row the emotion chosen for its mood", () => {
    const diary = parseRows([{ mood: "rad" }, { mood: "foggy" }]);
    const emotionByMood = new Map([
      ["rad", "gratitude"],
      ["foggy", "lonely"],
    ]);

    expect(buildImportedEntries(diary, emotionByMood)).toMatchObject([
      { lineNumber: 2, entry: { emotion: "gratitude" } },
      { lineNumber: 3, entry: { emotion: "lonely" } },
    ]);
  });

  it("throws when a mood has no emotion", () => {
    expect(() => buildImportedEntries(parseRows([{ mood: "foggy" }]), new Map())).toThrow(
      "lineNumber 2",
    );
  });
});

describe("sourceKey", () => {
  it("consists of the date, the time and the index in the minute", () => {
    expect(parseRow({ full_date: "2025-06-14", time: "21:05" }).sourceKey).toBe(
      "daylio:2025-06-14T21:05:0",
    );
  });

  it("does not depend on the spelling of the date and the time", () => {
    expect(parseRow({ full_date: "6/14/2025", time: "9:05:00 PM" }).sourceKey).toBe(
      "daylio:2025-06-14T21:05:0",
    );
  });

  it("does not change when the row is edited", () => {
    const editedRow = parseRow({ mood: "rad", note: "edited" });

    expect(editedRow.sourceKey).toBe(parseRow({ mood: "bad", note: "original" }).sourceKey);
  });

  it("does not change when a later export adds a row in the same minute", () => {
    const laterDiary = parseRows([{ note: "newer" }, { note: "older" }]);

    expect(laterDiary.rows[1].sourceKey).toBe(parseRow({ note: "older" }).sourceKey);
  });

  it("does not change when a skipped row of the same minute is repaired", () => {
    const brokenDiary = parseRows([{ mood: "good" }, { mood: "" }]);
    const repairedDiary = parseRows([{ mood: "good" }, { mood: "bad" }]);

    expect(repairedDiary.rows[0].sourceKey).toBe(brokenDiary.rows[0].sourceKey);
  });
});

describe("a note over 3,000 characters", () => {
  const longNote = ["a", "b", "c"].map((letter) => letter.repeat(2000)).join("\n\n");

  it("keeps the row's sourceKey for its first part only", () => {
    const entries = buildEntries(
      parseRows([{ full_date: "2025-06-14", time: "09:30", note: longNote }]),
    );

    expect(entries.map((entry) => entry.sourceKey)).toEqual([
      "daylio:2025-06-14T09:30:0",
      "daylio:2025-06-14T09:30:0:part2",
      "daylio:2025-06-14T09:30:0:part3",
    ]);
  });

  it("sorts by createdAt in reading order, before a newer row of the same minute", () => {
    const entries = buildEntries(parseRows([{ note: "d" }, { note: longNote }]));

    const sortedEntries = sortBy(entries.reverse(), "createdAt");

    expect(sortedEntries.map((entry) => entry.body[0])).toEqual(["a", "b", "c", "d"]);
  });

  it("has the row's hashtags in each part", () => {
    const entries = buildEntries(parseRows([{ note: longNote, activities: "walk" }]));

    expect(entries.map((entry) => entry.hashtags)).toEqual([["walk"], ["walk"], ["walk"]]);
  });
});
