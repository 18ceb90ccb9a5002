import uniq from "lodash/uniq";
import * as z from "zod";

import type { DailyCounts } from "./dailyCounts";
import type { LimitedAction } from "./dailyLimits";
import { timestampSchema } from "./dates";
import { createHashtagListSchema } from "./hashtags";
import { userIdSchema } from "./ids";
import { nicknameSchema } from "./nicknames";
import { createTextSchema } from "./text";
import { VALIDATION_CODES } from "./validationCodes";
import type { RewardReason } from "./watts";

export const MAX_INTEREST_COUNT = 60;
export const MAX_MUTED_TERM_COUNT = 100;
export const MAX_MUTED_TERM_LENGTH = 40;

export const ROLES = ["member", "moderator"] as const;
export type Role = (typeof ROLES)[number];

export interface User extends UserPreferences {
  id: string;
  authId: string;
  nickname: string;
  role: Role;
  wattBalance: number;
  dailyRewards: DailyCounts<RewardReason>;
  dailyActions: DailyCounts<LimitedAction>;
  guidelinesAcceptedAt: number;
  createdAt: number;
}

/** The part of an account that moderators may read. Its id is the user's. */
export interface AccountFlags {
  id: string;
  nickname: string;
  isSuspended: boolean;
  hasRefundFlag: boolean;
  createdAt: number;
}

export interface DeletedAccount {
  id: string;
  deletedAt: number;
}

export const interestsSchema = createHashtagListSchema(
  MAX_INTEREST_COUNT,
  VALIDATION_CODES.interestsTooMany,
).min(1, VALIDATION_CODES.interestsEmpty);

const mutedTermSchema = createTextSchema({
  maxLength: MAX_MUTED_TERM_LENGTH,
  emptyCode: VALIDATION_CODES.mutedTermEmpty,
  tooLongCode: VALIDATION_CODES.mutedTermTooLong,
}).overwrite((term) => term.toLowerCase().replace(/\s+/g, " "));

export const mutedTermsSchema = z
  .array(mutedTermSchema)
  .overwrite((terms) => uniq(terms))
  .max(MAX_MUTED_TERM_COUNT, VALIDATION_CODES.mutedTermsTooMany);

/** The only fields of a `User` that its owner may write. */
export const userPreferencesSchema = z.object({
  interests: interestsSchema,
  /** `HH:mm` in the phone's time zone. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  /** A term that starts with `#` mutes a hashtag; any other term mutes a word or phrase. */
  mutedTerms: mutedTermsSchema,
  activityReadAt: timestampSchema,
});
export type UserPreferences = z.infer<typeof userPreferencesSchema>;

export const createUserRequestSchema = z.object({
  nickname: nicknameSchema,
  interests: interestsSchema,
});
export const updateNicknameRequestSchema = z.object({ nickname: nicknameSchema });
export const deleteAccountRequestSchema = z.object({ userId: userIdSchema });
export const setUserSuspensionRequestSchema = z.object({
  userId: userIdSchema,
  isSuspended: z.boolean(),
});
export const clearRefundFlagRequestSchema = z.object({ userId: userIdSchema });
