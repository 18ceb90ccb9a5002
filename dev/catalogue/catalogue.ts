import type { Meditation } from "@bandi/domain";

const FIRST_CREATED_AT = Date.parse("2026-01-01T00:00:00Z");

type GuidedItem = Omit<Meditation, "genre" | "composerName" | "isActive" | "createdAt">;
type SoundItem = Omit<Meditation, "topic" | "composerName" | "isActive" | "createdAt">;

const GUIDED_ITEMS: GuidedItem[] = [
  {
    id: "looking-back",
    title: "Looking back on today",
    titleKo: "오늘 하루 돌아보기",
    kind: "daily",
    topic: "evening",
    coverKey: "dusk",
    durationSec: 600,
    priceWatts: 0,
  },
  {
    id: "gentle-start",
    title: "A gentle start",
    titleKo: "천천히 여는 아침",
    kind: "daily",
    topic: "morning",
    coverKey: "dawn",
    durationSec: 300,
    priceWatts: 0,
  },
  {
    id: "panic-grounding",
    title: "When panic rises",
    titleKo: "공황이 밀려올 때",
    kind: "daily",
    topic: "panic",
    coverKey: "waves",
    durationSec: 240,
    priceWatts: 0,
  },
  {
    id: "slow-exhale",
    title: "A longer breath out",
    titleKo: "조금 더 길게 내쉬기",
    kind: "daily",
    topic: "panic",
    coverKey: "lake",
    durationSec: 180,
    priceWatts: 0,
  },
  {
    id: "body-scan",
    title: "Body scan",
    titleKo: "바디 스캔",
    kind: "daily",
    topic: "body",
    coverKey: "forest",
    durationSec: 480,
    priceWatts: 20,
  },
  {
    id: "one-small-thing",
    title: "One small thing",
    titleKo: "아주 작은 일 하나",
    kind: "daily",
    topic: "depression",
    coverKey: "rain",
    durationSec: 300,
    priceWatts: 0,
  },
  {
    id: "road-so-far",
    title: "The road so far",
    titleKo: "여기까지 걸어온 길",
    kind: "deep",
    topic: "life",
    coverKey: "lake",
    durationSec: 900,
    priceWatts: 50,
  },
  {
    id: "kinder-voice",
    title: "A kinder voice",
    titleKo: "조금 더 다정한 목소리",
    kind: "deep",
    topic: "self_compassion",
    coverKey: "forest",
    durationSec: 720,
    priceWatts: 80,
  },
  {
    id: "good-company",
    title: "Your own good company",
    titleKo: "내 곁에 있어 주기",
    kind: "deep",
    topic: "self_compassion",
    coverKey: "city",
    durationSec: 360,
    priceWatts: 0,
  },
  {
    id: "drifting-off",
    title: "Drifting off",
    titleKo: "스르르 잠들기",
    kind: "sleep",
    topic: "sleep",
    coverKey: "night",
    durationSec: 600,
    priceWatts: 0,
  },
];

/** A loop lasts a multiple of 4 s, which is a whole number of AAC frames and needs no padding. */
const SOUND_ITEMS: SoundItem[] = [
  {
    id: "still-water",
    title: "Still water",
    titleKo: "잔잔한 물결",
    kind: "music",
    genre: "new_age",
    coverKey: "lake",
    durationSec: 180,
    priceWatts: 0,
  },
  {
    id: "first-light",
    title: "First light",
    titleKo: "첫 햇살",
    kind: "music",
    genre: "new_age",
    coverKey: "dawn",
    durationSec: 150,
    priceWatts: 30,
  },
  {
    id: "last-train",
    title: "Last train home",
    titleKo: "집으로 가는 막차",
    kind: "music",
    genre: "hip_hop",
    coverKey: "city",
    durationSec: 138,
    priceWatts: 20,
  },
  {
    id: "window-seat",
    title: "Window seat",
    titleKo: "창가 자리",
    kind: "music",
    genre: "hip_hop",
    coverKey: "dusk",
    durationSec: 126,
    priceWatts: 0,
  },
  {
    id: "soft-rain",
    title: "Soft rain",
    titleKo: "보슬비",
    kind: "nature",
    genre: "nature",
    coverKey: "rain",
    durationSec: 76,
    priceWatts: 0,
  },
  {
    id: "low-tide",
    title: "Low tide",
    titleKo: "썰물의 바다",
    kind: "nature",
    genre: "nature",
    coverKey: "waves",
    durationSec: 72,
    priceWatts: 0,
  },
  {
    id: "forest-stream",
    title: "Forest stream",
    titleKo: "숲속 시냇물",
    kind: "nature",
    genre: "nature",
    coverKey: "forest",
    durationSec: 80,
    priceWatts: 0,
  },
  {
    id: "deep-night",
    title: "Deep night",
    titleKo: "깊은 밤",
    kind: "sleep",
    genre: "sleep",
    coverKey: "night",
    durationSec: 88,
    priceWatts: 0,
  },
];

/** Ordered by ascending `createdAt`. Each audio file is rendered to its item's `durationSec`. */
export const SAMPLE_MEDITATIONS: Meditation[] = [...GUIDED_ITEMS, ...SOUND_ITEMS].map(
  (item, index) => ({
    genre: null,
    topic: null,
    composerName: item.kind === "music" ? "Bandi" : null,
    isActive: true,
    createdAt: FIRST_CREATED_AT + index,
    ...item,
  }),
);

export function getAudioKey(meditationId: string): string {
  return `${meditationId}.m4a`;
}

export function getSampleMeditation(meditationId: string): Meditation {
  const meditation = SAMPLE_MEDITATIONS.find(({ id }) => id === meditationId);
  if (!meditation) {
    throw new Error(`meditationId "${meditationId}" is not in SAMPLE_MEDITATIONS`);
  }
  return meditation;
}
