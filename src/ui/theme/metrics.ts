export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 22;
export const PILL_RADIUS = 26;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 220;

/** Limits the text of the header and the tab bar, which cannot scroll or wrap. */
export const MAX_BAR_FONT_SCALE = 1.3;
