export const COLOR_MODES = ["light", "dark", "auto"] as const;
export type ColorMode = (typeof COLOR_MODES)[number];

export const ACCENTS = ["green", "blue", "violet", "pink", "brown"] as const;
export type Accent = (typeof ACCENTS)[number];

export const LANGUAGES = ["en", "ko"] as const;
export type Language = (typeof LANGUAGES)[number];
