import type { Emotion, Meditation, MeditationTopic } from "@bandi/domain";

/** In order of preference. */
const TOPICS_BY_EMOTION: Partial<Record<Emotion, MeditationTopic[]>> = {
  anxiety: ["panic", "body"],
  sadness: ["depression", "self_compassion"],
  anger: ["body", "evening"],
  lonely: ["self_compassion", "evening"],
  tired: ["sleep", "body"],
};

type DayPeriod = "morning" | "afternoon" | "evening" | "night";

const TOPICS_BY_DAY_PERIOD: Record<DayPeriod, MeditationTopic[]> = {
  morning: ["morning"],
  afternoon: ["body", "self_compassion"],
  evening: ["evening"],
  night: ["sleep"],
};

function findByTopics(
  meditations: Meditation[],
  topics: MeditationTopic[],
): Meditation | undefined {
  return topics.flatMap((topic) =>
    meditations.filter((meditation) => meditation.topic === topic),
  )[0];
}

export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 23) {
    return "night";
  }
  if (hour < 12) {
    return "morning";
  }
  return hour < 17 ? "afternoon" : "evening";
}

export function suggestForEmotion(
  meditations: Meditation[],
  emotion: Emotion,
): Meditation | undefined {
  const freeMeditations = meditations.filter(({ priceWatts }) => priceWatts === 0);
  return findByTopics(freeMeditations, TOPICS_BY_EMOTION[emotion] ?? []);
}

export function suggestForDayPeriod(
  meditations: Meditation[],
  dayPeriod: DayPeriod,
): Meditation | undefined {
  return findByTopics(meditations, TOPICS_BY_DAY_PERIOD[dayPeriod]) ?? meditations[0];
}
