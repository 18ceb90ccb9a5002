import partition from "lodash/partition";

import type { Emotion, Entry, LocalDate, Session } from "@bandi/domain";

import { countEmotions, getEmotionByDate, getMostUsedHashtags } from "./statistics";

const MIN_RECORDED_DAY_COUNT = 7;
const MIN_GROUP_DAY_COUNT = 3;
const MAX_HASHTAG_INSIGHT_COUNT = 3;
const POSITIVE_EMOTIONS: Emotion[] = ["joy", "calm", "gratitude"];

export interface HashtagInsight {
  hashtag: string;
  entryCount: number;
  emotion: Emotion;
  emotionCount: number;
}

interface DayGroup {
  dayCount: number;
  /** The days whose most frequent emotion is joy, calm or gratitude. */
  positiveDayCount: number;
}

export interface MeditationInsight {
  withMeditation: DayGroup;
  withoutMeditation: DayGroup;
}

function countDays(entries: Entry[]): number {
  return new Set(entries.map(({ localDate }) => localDate)).size;
}

/** Null where the hashtag was used on too few days, or where its top emotions are tied. */
function getHashtagInsight(hashtag: string, entries: Entry[]): HashtagInsight | null {
  const taggedEntries = entries.filter(({ hashtags }) => hashtags.includes(hashtag));
  const [first, second] = countEmotions(taggedEntries);
  if (!first || first.count === second?.count || countDays(taggedEntries) < MIN_GROUP_DAY_COUNT) {
    return null;
  }
  return {
    hashtag,
    entryCount: taggedEntries.length,
    emotion: first.emotion,
    emotionCount: first.count,
  };
}

export function getHashtagInsights(entries: Entry[]): HashtagInsight[] {
  if (countDays(entries) < MIN_RECORDED_DAY_COUNT) {
    return [];
  }
  return getMostUsedHashtags(entries, MAX_HASHTAG_INSIGHT_COUNT)
    .map((hashtag) => getHashtagInsight(hashtag, entries))
    .filter((insight) => insight !== null);
}

export function getMeditationInsight(
  entries: Entry[],
  sessions: Session[],
): MeditationInsight | null {
  const emotionByDate = getEmotionByDate(entries);
  const sessionDates = new Set(sessions.map(({ localDate }) => localDate));
  const dates = Object.keys(emotionByDate);
  const [datesWith, datesWithout] = partition(dates, (date) => sessionDates.has(date));
  const smallerGroupSize = Math.min(datesWith.length, datesWithout.length);
  if (dates.length < MIN_RECORDED_DAY_COUNT || smallerGroupSize < MIN_GROUP_DAY_COUNT) {
    return null;
  }

  function summarizeDates(groupDates: LocalDate[]): DayGroup {
    const positiveDates = groupDates.filter((date) =>
      POSITIVE_EMOTIONS.some((emotion) => emotion === emotionByDate[date]),
    );
    return { dayCount: groupDates.length, positiveDayCount: positiveDates.length };
  }

  return {
    withMeditation: summarizeDates(datesWith),
    withoutMeditation: summarizeDates(datesWithout),
  };
}
