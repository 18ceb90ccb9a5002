import orderBy from "lodash/orderBy";

import { type Emotion, EMOTIONS, foldText } from "@bandi/domain";

import type { ImportRow, MoodSummary } from "./types";

/** Daylio's default moods are rad, good, meh, bad and awful. */
const ENGLISH_MOODS: Record<Emotion, string[]> = {
  joy: ["rad", "joy", "joyful", "happy", "great", "excited", "amazing", "awesome"],
  calm: ["good", "calm", "relaxed", "peaceful", "content", "fine", "ok", "okay"],
  gratitude: ["gratitude", "grateful", "thankful", "blessed"],
  sadness: ["bad", "awful", "sadness", "sad", "down", "depressed", "unhappy"],
  anxiety: ["anxiety", "anxious", "nervous", "worried", "stressed", "scared"],
  anger: ["anger", "angry", "mad", "annoyed", "irritated", "frustrated"],
  tired: ["meh", "tired", "exhausted", "sleepy", "drained", "worn out"],
  lonely: ["lonely", "loneliness", "isolated"],
};

const KOREAN_MOODS: Record<Emotion, string[]> = {
  joy: ["최고", "아주 좋음", "매우 좋음", "기쁨", "행복", "행복함", "신남", "즐거움"],
  calm: ["좋음", "평온", "평온함", "편안", "편안함", "차분함", "괜찮음"],
  gratitude: ["감사", "감사함", "고마움"],
  sadness: ["나쁨", "매우 나쁨", "최악", "끔찍함", "슬픔", "우울", "우울함"],
  anxiety: ["불안", "불안함", "걱정", "긴장", "초조", "스트레스"],
  anger: ["분노", "화", "화남", "짜증"],
  tired: ["그저 그럼", "피곤", "피곤함", "지침", "졸림"],
  lonely: ["외로움", "쓸쓸함", "고독"],
};

/** Matches the whole name only, so that "not happy" suggests nothing. */
function suggestEmotion(mood: string): Emotion | null {
  const name = foldText(mood);
  const suggestedEmotion = EMOTIONS.find(
    (emotion) => ENGLISH_MOODS[emotion].includes(name) || KOREAN_MOODS[emotion].includes(name),
  );
  return suggestedEmotion ?? null;
}

export function summarizeMoods(rows: ImportRow[]): MoodSummary[] {
  const rowCountByMood = new Map<string, number>();
  for (const { mood } of rows) {
    rowCountByMood.set(mood, (rowCountByMood.get(mood) ?? 0) + 1);
  }
  const moods = Array.from(rowCountByMood, ([name, rowCount]) => ({
    name,
    rowCount,
    suggestedEmotion: suggestEmotion(name),
  }));
  return orderBy(moods, "rowCount", "desc");
}
