import * as z from "zod";

import { interestsSchema, nicknameSchema } from "@bandi/domain";

import { type HashtagListValues, includeHashtagInput } from "./hashtagLists";

interface OnboardingFormValues extends HashtagListValues {
  nickname: string;
}

const profileSchema = z.object({ nickname: nicknameSchema, hashtags: interestsSchema });

export const onboardingFormSchema = includeHashtagInput<
  OnboardingFormValues,
  z.infer<typeof profileSchema>
>(profileSchema);

export const interestsFormSchema = includeHashtagInput(profileSchema.pick({ hashtags: true }));
