/** The messages of the form schemas. The app translates each code into the user's language. */
export const VALIDATION_CODES = {
  audioKeyInvalid: "audio-key-invalid",
  captionInvalid: "caption-invalid",
  commentBodyEmpty: "comment-body-empty",
  commentBodyTooLong: "comment-body-too-long",
  composerNameEmpty: "composer-name-empty",
  emotionMissing: "emotion-missing",
  entryBodyEmpty: "entry-body-empty",
  entryBodyTooLong: "entry-body-too-long",
  durationOutOfRange: "duration-out-of-range",
  genreInvalidForKind: "genre-invalid-for-kind",
  hashtagInvalidCharacters: "hashtag-invalid-characters",
  hashtagTooLong: "hashtag-too-long",
  hashtagsTooMany: "hashtags-too-many",
  interestsEmpty: "interests-empty",
  interestsTooMany: "interests-too-many",
  mutedTermEmpty: "muted-term-empty",
  mutedTermTooLong: "muted-term-too-long",
  mutedTermsTooMany: "muted-terms-too-many",
  nicknameInvisibleCharacters: "nickname-invisible-characters",
  nicknameLengthOutOfRange: "nickname-length-out-of-range",
  panicMeditationNotFree: "panic-meditation-not-free",
  priceOutOfRange: "price-out-of-range",
  titleEmpty: "title-empty",
  titleTooLong: "title-too-long",
} as const;

export type ValidationCode = (typeof VALIDATION_CODES)[keyof typeof VALIDATION_CODES];
