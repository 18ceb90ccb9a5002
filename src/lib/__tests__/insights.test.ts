import { buildEntry, buildSession } from "../../../dev/documentBuilders";
import { getHashtagInsights, getMeditationInsight } from "../insights";

const WEEK = [1, 2, 3, 4, 5, 6, 7];

function buildEntries(days, overrides = {}) {
  return days.map((day) => buildEntry({ localDate: `2027-01-0${day}`, ...overrides }));
}

function buildSessions(days) {
  return days.map((day) => buildSession({ localDate: `2027-01-0${day}` }));
}

describe("getHashtagInsights", () => {
  it("gives the top emotion of a hashtag, with its counts", () => {
    const entries = [
      ...buildEntries([1, 2], { hashtags: ["work"], emotion: "tired" }),
      ...buildEntries([3], { hashtags: ["work"], emotion: "joy" }),
      ...buildEntries([4, 5, 6, 7]),
    ];

    expect(getHashtagInsights(entries)).toEqual([
      { hashtag: "work", entryCount: 3, emotion: "tired", emotionCount: 2 },
    ]);
  });

  it("covers the three most used hashtags", () => {
    const entries = [
      ...buildEntries([1, 2, 3], { hashtags: ["fourth", "third", "second", "first"] }),
      ...buildEntries([4], { hashtags: ["third", "second", "first"] }),
      ...buildEntries([5], { hashtags: ["second", "first"] }),
      ...buildEntries([6, 7], { hashtags: ["first"] }),
    ];

    const hashtags = getHashtagInsights(entries).map(({ hashtag }) => hashtag);

    expect(hashtags).toEqual(["first", "second", "third"]);
  });

  it("gives nothing on six recorded days, however many entries they have", () => {
    const entries = buildEntries([1, 2, 3, 4, 5, 6, 6, 6], { hashtags: ["work"] });

    expect(getHashtagInsights(entries)).toEqual([]);
  });

  it("gives nothing for a hashtag that was used on two days", () => {
    const entries = [...buildEntries(WEEK), ...buildEntries([1, 1, 2, 2], { hashtags: ["work"] })];

    expect(getHashtagInsights(entries)).toEqual([]);
  });

  it("gives nothing for a hashtag whose top emotions are tied", () => {
    const entries = ["joy", "anger"].flatMap((emotion) =>
      buildEntries(WEEK, { hashtags: ["work"], emotion }),
    );

    expect(getHashtagInsights(entries)).toEqual([]);
  });
});

describe("getMeditationInsight", () => {
  it("compares the positive days with and without a session", () => {
    const entries = [
      ...buildEntries([1, 1], { emotion: "joy" }),
      ...buildEntries([2], { emotion: "gratitude" }),
      ...buildEntries([3, 4, 5, 6], { emotion: "anxiety" }),
      ...buildEntries([7], { emotion: "calm" }),
    ];

    expect(getMeditationInsight(entries, buildSessions([1, 2, 2, 3]))).toEqual({
      withMeditation: { dayCount: 3, positiveDayCount: 2 },
      withoutMeditation: { dayCount: 4, positiveDayCount: 1 },
    });
  });

  it.each([
    ["six recorded days", [1, 2, 3, 4, 5, 6], [1, 2, 3]],
    ["two recorded days with a session", WEEK, [1, 2, 8, 9]],
    ["two recorded days without a session", WEEK, [1, 2, 3, 4, 5]],
  ])("gives nothing on %s", (_description, entryDays, sessionDays) => {
    expect(getMeditationInsight(buildEntries(entryDays), buildSessions(sessionDays))).toBeNull();
  });
});
