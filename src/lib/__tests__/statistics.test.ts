import * as fc from "fast-check";
import sumBy from "lodash/sumBy";

import { EMOTIONS } from "@bandi/domain";

import { buildEntry } from "../../../dev/documentBuilders";
import {
  countEmotions,
  getEmotionByDate,
  getMostFrequentEmotions,
  getMostUsedHashtags,
  selectRecentEntries,
} from "../statistics";

/** Noon in the machine's time zone. */
function getJanuaryTimestamp(day) {
  return new Date(2027, 0, day, 12).getTime();
}

/** Entries of one day, oldest first. */
function buildEntries(emotions) {
  return emotions.map((emotion, createdAt) => buildEntry({ emotion, createdAt }));
}

const NOW = getJanuaryTimestamp(31);

describe("selectRecentEntries", () => {
  it.each([3, 7, 30])("includes both ends of a range of %i days, and no more", (dayCount) => {
    const startTime = getJanuaryTimestamp(31 - dayCount);
    const timestamps = [startTime - 1, startTime, NOW, NOW + 1];
    const entries = timestamps.map((createdAt) => buildEntry({ createdAt }));

    expect(selectRecentEntries(entries, dayCount, NOW)).toEqual([entries[1], entries[2]]);
  });
});

describe("countEmotions", () => {
  it("gives 100% over 7 days to the entry of 2 days ago, and none to that of 10", () => {
    const entries = [
      buildEntry({ emotion: "sadness", createdAt: getJanuaryTimestamp(29) }),
      buildEntry({ emotion: "joy", createdAt: getJanuaryTimestamp(21) }),
    ];

    expect(countEmotions(selectRecentEntries(entries, 7, NOW))).toEqual([
      { emotion: "sadness", count: 1, percentage: 100 },
    ]);
  });

  it("lists the most frequent emotion first, with rounded percentages", () => {
    expect(countEmotions(buildEntries(["joy", "tired", "tired"]))).toEqual([
      { emotion: "tired", count: 2, percentage: 67 },
      { emotion: "joy", count: 1, percentage: 33 },
    ]);
  });

  it("rounds 57.5% up, although 23 / 40 × 100 is below it in floating point", () => {
    const entries = buildEntries([...Array(23).fill("joy"), ...Array(17).fill("calm")]);

    expect(countEmotions(entries)[0].percentage).toBe(58);
  });

  it("returns nothing for no entries", () => {
    expect(countEmotions([])).toEqual([]);
  });

  it("counts every entry once, in any order", () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...EMOTIONS)).map(buildEntries), (entries) => {
        const emotionCounts = countEmotions(entries);

        expect(sumBy(emotionCounts, "count")).toBe(entries.length);
        expect(countEmotions([...entries].reverse())).toEqual(emotionCounts);
      }),
      { seed: 1 },
    );
  });
});

describe("getMostFrequentEmotions", () => {
  it.each([
    [[], []],
    [["joy", "anger", "anger"], ["anger"]],
    [
      ["anger", "joy", "calm", "joy", "anger"],
      ["joy", "anger"],
    ],
  ])("of %j are %j", (emotions, expectedEmotions) => {
    const emotionCounts = countEmotions(buildEntries(emotions));

    expect(getMostFrequentEmotions(emotionCounts)).toEqual(expectedEmotions);
  });
});

describe("getEmotionByDate", () => {
  it("returns the most frequent emotion of each date", () => {
    const nextDayEntry = buildEntry({ emotion: "calm", localDate: "2027-01-02" });

    expect(getEmotionByDate([...buildEntries(["anger", "anger", "joy"]), nextDayEntry])).toEqual({
      "2027-01-01": "anger",
      "2027-01-02": "calm",
    });
  });

  it("decides a tie by the latest entry of the tied emotions", () => {
    const entries = buildEntries(["joy", "tired", "joy", "tired", "calm"]).reverse();

    expect(getEmotionByDate(entries)).toEqual({ "2027-01-01": "tired" });
  });
});

describe("getMostUsedHashtags", () => {
  it("returns at most maxCount hashtags, most used first", () => {
    const hashtagLists = [["2027", "sleep", "work"], ["sleep", "work"], ["work"]];
    const entries = hashtagLists.map((hashtags) => buildEntry({ hashtags }));

    expect(getMostUsedHashtags(entries, 2)).toEqual(["work", "sleep"]);
  });

  it("counts hashtags that are also names of object properties", () => {
    const hashtagLists = [["constructor", "__proto__"], ["__proto__"]];
    const entries = hashtagLists.map((hashtags) => buildEntry({ hashtags }));

    expect(getMostUsedHashtags(entries, 5)).toEqual(["__proto__", "constructor"]);
  });
});
