import en from "../../src/i18n/en";
import ko from "../../src/i18n/ko";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const VARIANTS = [
  {
    name: "light",
    texts: en,
    fontScale: 1,
    hasLongContent: false,
    options: { viewport: PHONE, locale: "en-US", colorScheme: "light" },
  },
  {
    name: "dark",
    texts: en,
    fontScale: 1,
    hasLongContent: false,
    options: { viewport: PHONE, locale: "en-US", colorScheme: "dark" },
  },
  {
    name: "korean-small",
    texts: ko,
    fontScale: 1,
    hasLongContent: true,
    options: { viewport: SMALL_PHONE, locale: "ko-KR", colorScheme: "light" },
  },
  {
    name: "large-text",
    texts: en,
    fontScale: 2,
    hasLongContent: false,
    options: { viewport: PHONE, locale: "en-US", colorScheme: "light" },
  },
] as const;
