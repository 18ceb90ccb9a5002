import * as z from "zod";

import { splitHashtagInput } from "@bandi/domain";

export interface HashtagListValues {
  hashtags: string[];
  /** Typed, but not yet confirmed. */
  hashtagInput: string;
}

export function collectHashtags({ hashtags, hashtagInput }: HashtagListValues): string[] {
  return [...hashtags, ...splitHashtagInput(hashtagInput)];
}

/** Makes a form's `schema` include a hashtag that was typed but not confirmed before submitting. */
export function includeHashtagInput<Values extends HashtagListValues, Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, Values> {
  return z
    .custom<Values>()
    .transform((values): unknown => ({ ...values, hashtags: collectHashtags(values) }))
    .pipe(schema);
}
