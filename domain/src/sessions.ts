import * as z from "zod";

import { type LocalDate, localDateSchema, timestampSchema, timeZoneSchema } from "./dates";
import { clientIdSchema, meditationIdSchema, userIdSchema } from "./ids";

const COMPLETION_POSITION_RATIO = 0.9;
const MIN_LISTENED_RATIO = 0.5;

export interface Session {
  id: string;
  userId: string;
  meditationId: string;
  startedAt: number;
  listenedSec: number;
  completed: boolean;
  localDate: LocalDate;
}

export function hasReachedCompletionPosition(positionSec: number, durationSec: number): boolean {
  return positionSec >= durationSec * COMPLETION_POSITION_RATIO;
}

/** Keeps a seek to the end from counting as a session. */
export function hasMinimumListeningTime(listenedSec: number, durationSec: number): boolean {
  return listenedSec >= durationSec * MIN_LISTENED_RATIO;
}

export const completeSessionRequestSchema = z.object({
  userId: userIdSchema,
  sessionId: clientIdSchema,
  meditationId: meditationIdSchema,
  startedAt: timestampSchema,
  listenedSec: z.int().nonnegative(),
  localDate: localDateSchema,
  timeZone: timeZoneSchema,
});
