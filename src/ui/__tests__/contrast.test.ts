import { EMOTION_STYLES } from "@/constants/emotionStyles";
import { ACCENTS } from "@/constants/settingsOptions";

import { ARTWORK_COLORS, DARK_COLORS, LIGHT_COLORS } from "../theme/colors";
import { ARTWORK_THEME, createTheme, WATTS_THEME } from "../theme/theme";

const MIN_TEXT_CONTRAST = 4.5;

const SURFACE_ROLES = ["background", "surface", "surfaceVariant", "primaryContainer"];
const BACKGROUND_ROLES_BY_TEXT_ROLE = {
  empathy: ["surface"],
  error: ["background", "surface", "errorContainer"],
  inverseOnSurface: ["inverseSurface"],
  onError: ["error"],
  onPrimary: ["primary"],
  onSurface: [...SURFACE_ROLES, "selectedSurface"],
  onSurfaceVariant: SURFACE_ROLES,
  primary: [...SURFACE_ROLES, "errorContainer"],
  tertiary: ["tertiaryContainer"],
};

/** `hexColor` is `#RRGGBB` or `#RRGGBBAA`. */
function parseColor(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio of WCAG 2. */
function getContrast(textColor, backgroundColor) {
  const { channels, alpha } = parseColor(textColor);
  const background = parseColor(backgroundColor).channels;
  const text = channels.map((value, index) => value * alpha + background[index] * (1 - alpha));
  const luminances = [text, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastColors(textColor, backgroundColors) {
  return backgroundColors.filter((color) => getContrast(textColor, color) < MIN_TEXT_CONTRAST);
}

it("places the limit for white text between #767676 and #777777", () => {
  expect(findLowContrastColors("#FFFFFF", ["#767676", "#777777"])).toEqual(["#777777"]);
});

describe.each(["light", "dark"])("the %s theme", (colorMode) => {
  it.each(ACCENTS)("has a text contrast of 4.5 with the %s accent", (accent) => {
    const { colors } = createTheme(colorMode === "dark", accent);

    const lowContrastPairs = Object.entries(BACKGROUND_ROLES_BY_TEXT_ROLE)
      .flatMap(([textRole, backgroundRoles]) => backgroundRoles.map((role) => [textRole, role]))
      .filter(
        ([textRole, role]) => getContrast(colors[textRole], colors[role]) < MIN_TEXT_CONTRAST,
      );

    expect(lowContrastPairs).toEqual([]);
  });
});

it.each(["onSurface", "onSurfaceVariant", "primary"])(
  "has a contrast of 4.5 for %s on dark artwork",
  (textRole) => {
    const backgroundColors = [
      ARTWORK_COLORS.playerBackground,
      ...ARTWORK_COLORS.breathingGradient,
      LIGHT_COLORS.miniPlayer,
      DARK_COLORS.miniPlayer,
    ];

    expect(findLowContrastColors(ARTWORK_THEME.colors[textRole], backgroundColors)).toEqual([]);
  },
);

it("has a contrast of 4.5 on the balance card", () => {
  expect(findLowContrastColors(WATTS_THEME.colors.onSurface, ARTWORK_COLORS.wattsGradient)).toEqual(
    [],
  );
});

it("has a contrast of 4.5 on every emotion's colour", () => {
  const emotionColors = Object.values(EMOTION_STYLES).map(({ color }) => color);

  expect(findLowContrastColors(ARTWORK_COLORS.onEmotion, emotionColors)).toEqual([]);
});
