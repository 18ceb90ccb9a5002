import en from "../../src/i18n/en";
import ko from "../../src/i18n/ko";

const LIGHT = {
  name: "light",
  texts: en,
  fontScale: 1,
  isAudited: true,
  insets: { top: 47, bottom: 24 },
  options: { viewport: { width: 390, height: 844 }, locale: "en-US", colorScheme: "light" },
};

export const VARIANTS = [
  LIGHT,
  { ...LIGHT, name: "dark", options: { ...LIGHT.options, colorScheme: "dark" } },
  { ...LIGHT, name: "large-text", fontScale: 2, isAudited: false },
  {
    ...LIGHT,
    name: "korean-small",
    texts: ko,
    isAudited: false,
    insets: { top: 20, bottom: 0 },
    options: { ...LIGHT.options, viewport: { width: 320, height: 568 }, locale: "ko-KR" },
  },
];
