import * as z from "zod";

import { meditationIdSchema } from "./ids";
import { createTextSchema } from "./text";
import { VALIDATION_CODES } from "./validationCodes";

export const MAX_PRICE_WATTS = 200;
export const MAX_TITLE_LENGTH = 60;
export const MIN_DURATION_SEC = 30;
export const MAX_DURATION_SEC = 14_400;

export const MEDITATION_KINDS = ["daily", "deep", "sleep", "music", "nature"] as const;
export type MeditationKind = (typeof MEDITATION_KINDS)[number];

export const GENRES = ["new_age", "hip_hop", "nature", "sleep"] as const;
export type Genre = (typeof GENRES)[number];

/** A guided meditation has no genre; a sound has one. */
export const GENRES_BY_KIND: Record<MeditationKind, (Genre | null)[]> = {
  daily: [null],
  deep: [null],
  sleep: [null, "sleep"],
  music: ["new_age", "hip_hop"],
  nature: ["nature"],
};

/** What a guided meditation is for. Suggestions are selected by topic. */
export const MEDITATION_TOPICS = [
  "morning",
  "evening",
  "body",
  "panic",
  "depression",
  "self_compassion",
  "life",
  "sleep",
] as const;
export type MeditationTopic = (typeof MEDITATION_TOPICS)[number];

export const COVER_KEYS = [
  "city",
  "dawn",
  "dusk",
  "forest",
  "lake",
  "night",
  "rain",
  "waves",
] as const;
export type CoverKey = (typeof COVER_KEYS)[number];

const titleSchema = createTextSchema({
  maxLength: MAX_TITLE_LENGTH,
  emptyCode: VALIDATION_CODES.titleEmpty,
  tooLongCode: VALIDATION_CODES.titleTooLong,
});

const priceWattsSchema = z.int(VALIDATION_CODES.priceOutOfRange).min(0).max(MAX_PRICE_WATTS);

const meditationSchema = z.object({
  id: meditationIdSchema,
  title: titleSchema,
  titleKo: titleSchema,
  kind: z.enum(MEDITATION_KINDS),
  genre: z.enum(GENRES).nullable(),
  topic: z.enum(MEDITATION_TOPICS).nullable(),
  composerName: titleSchema.nullable(),
  coverKey: z.enum(COVER_KEYS),
  durationSec: z
    .int(VALIDATION_CODES.durationOutOfRange)
    .min(MIN_DURATION_SEC)
    .max(MAX_DURATION_SEC),
  priceWatts: priceWattsSchema,
  isActive: z.boolean(),
});

export interface Meditation extends z.infer<typeof meditationSchema> {
  /** The catalogue is listed oldest first. */
  createdAt: number;
}

const captionTextSchema = z.string(VALIDATION_CODES.captionInvalid).min(1).max(300);

const captionSchema = z.object({
  startSec: z.number(VALIDATION_CODES.captionInvalid).nonnegative(),
  text: captionTextSchema,
  textKo: captionTextSchema,
});
export type Caption = z.infer<typeof captionSchema>;

/** Stored apart from its `Meditation`, so that the address of a paid track is not public. */
export interface MeditationAudio {
  id: string;
  audioKey: string;
  /** Ordered by `startSec`. */
  captions: Caption[];
}

export interface Unlock {
  id: string;
  userId: string;
  meditationId: string;
  createdAt: number;
}

export function getUnlockId(userId: string, meditationId: string): string {
  return `${userId}_${meditationId}`;
}

export function isLooping({ genre }: Pick<Meditation, "genre">): boolean {
  return genre === "nature" || genre === "sleep";
}

/** A relative path with a file extension, such as `guided/body-scan.m4a`. */
const audioKeySchema = z
  .string(VALIDATION_CODES.audioKeyInvalid)
  .trim()
  .max(120)
  .regex(/^([\w-]+\/)*[\w-]+\.\w+$/);

export const saveMeditationRequestSchema = meditationSchema
  .extend({
    audioKey: audioKeySchema,
    /** Null keeps the stored captions, unless `audioKey` changes. */
    captions: z.array(captionSchema).max(500).nullable(),
  })
  .refine(({ kind, genre }) => GENRES_BY_KIND[kind].includes(genre), {
    path: ["genre"],
    error: VALIDATION_CODES.genreInvalidForKind,
  })
  .refine(({ kind, composerName }) => kind !== "music" || composerName !== null, {
    path: ["composerName"],
    error: VALIDATION_CODES.composerNameEmpty,
  })
  .refine(({ topic, priceWatts }) => topic !== "panic" || priceWatts === 0, {
    path: ["priceWatts"],
    error: VALIDATION_CODES.panicMeditationNotFree,
  });

export const unlockMeditationRequestSchema = z.object({
  meditationId: meditationIdSchema,
  expectedPriceWatts: priceWattsSchema,
});
