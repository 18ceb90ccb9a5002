import { MEDITATION_TOPICS } from "@bandi/domain";

import { buildMeditation } from "../../../dev/documentBuilders";
import { getDayPeriod, suggestForDayPeriod, suggestForEmotion } from "../meditationSuggestions";

const CATALOGUE = MEDITATION_TOPICS.map((topic) => buildMeditation({ topic }));

describe("suggestForEmotion", () => {
  it.each([
    ["anxiety", "panic"],
    ["sadness", "depression"],
    ["anger", "body"],
    ["lonely", "self_compassion"],
    ["tired", "sleep"],
  ])("answers %s with the topic %s", (emotion, expectedTopic) => {
    expect(suggestForEmotion(CATALOGUE, emotion).topic).toBe(expectedTopic);
  });

  it.each(["joy", "calm", "gratitude"])("suggests nothing after %s", (emotion) => {
    expect(suggestForEmotion(CATALOGUE, emotion)).toBeUndefined();
  });

  it("passes over a paid meditation for a free one of the next topic", () => {
    const paidMeditation = buildMeditation({ topic: "sleep", priceWatts: 30 });
    const freeMeditation = buildMeditation({ topic: "body" });

    expect(suggestForEmotion([paidMeditation, freeMeditation], "tired")).toBe(freeMeditation);
  });
});

describe("getDayPeriod", () => {
  it.each([
    ["morning", 5, 11],
    ["afternoon", 12, 16],
    ["evening", 17, 22],
    ["night", 23, 4],
  ])("returns %s from hour %i to hour %i", (expectedPeriod, firstHour, lastHour) => {
    expect(getDayPeriod(firstHour)).toBe(expectedPeriod);
    expect(getDayPeriod(lastHour)).toBe(expectedPeriod);
  });
});

describe("suggestForDayPeriod", () => {
  it.each([
    ["morning", "morning"],
    ["afternoon", "body"],
    ["evening", "evening"],
    ["night", "sleep"],
  ])("answers the %s with the topic %s", (dayPeriod, expectedTopic) => {
    expect(suggestForDayPeriod(CATALOGUE, dayPeriod).topic).toBe(expectedTopic);
  });

  it("falls back to the first meditation", () => {
    const meditation = buildMeditation({ topic: "life" });

    expect(suggestForDayPeriod([meditation, buildMeditation()], "night")).toBe(meditation);
  });
});
