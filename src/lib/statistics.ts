import { subDays } from "date-fns/subDays";
import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import maxBy from "lodash/maxBy";
import sortBy from "lodash/sortBy";

import { type Emotion, EMOTIONS, type Entry, type LocalDate } from "@bandi/domain";

export interface EmotionCount {
  emotion: Emotion;
  count: number;
  percentage: number;
}

/** The entries with `createdAt` in [now − dayCount days, now], by the phone's calendar. */
export function selectRecentEntries(entries: Entry[], dayCount: number, now: number): Entry[] {
  const startTime = subDays(now, dayCount).getTime();
  return entries.filter(({ createdAt }) => createdAt >= startTime && createdAt <= now);
}

/** The recorded emotions, most frequent first. */
export function countEmotions(entries: Entry[]): EmotionCount[] {
  const counts = countBy(entries, "emotion");
  const emotionCounts = EMOTIONS.map((emotion) => {
    const count = counts[emotion] ?? 0;
    return { emotion, count, percentage: Math.round((count * 100) / entries.length) };
  });
  return sortBy(
    emotionCounts.filter(({ count }) => count > 0),
    ({ count }) => -count,
  );
}

/** More than one emotion for a tie. */
export function getMostFrequentEmotions(emotionCounts: EmotionCount[]): Emotion[] {
  return emotionCounts
    .filter(({ count }) => count === emotionCounts[0]?.count)
    .map(({ emotion }) => emotion);
}

/** The most frequent emotion of each date. The later entry decides a tie. */
export function getEmotionByDate(entries: Entry[]): Record<LocalDate, Emotion | undefined> {
  return mapValues(groupBy(entries, "localDate"), (dayEntries) => {
    const emotions = getMostFrequentEmotions(countEmotions(dayEntries));
    const candidates = dayEntries.filter(({ emotion }) => emotions.includes(emotion));
    return maxBy(candidates, "createdAt")?.emotion;
  });
}

export function getMostUsedHashtags(entries: Entry[], maxCount: number): string[] {
  const useCounts = Object.entries(countBy(entries.flatMap(({ hashtags }) => hashtags)));
  return sortBy(useCounts, ([, useCount]) => -useCount)
    .slice(0, maxCount)
    .map(([hashtag]) => hashtag);
}
