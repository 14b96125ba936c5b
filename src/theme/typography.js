const FONT_FAMILIES = {
  latin: { 400: 'WorkSans_400Regular', 600: 'WorkSans_600SemiBold', 700: 'WorkSans_700Bold' },
  arabic: { 400: 'Vazirmatn_400Regular', 600: 'Vazirmatn_600SemiBold', 700: 'Vazirmatn_700Bold' },
};

/** Vazirmatn clips marks below its natural line height of 1.56. */
const ARABIC_LINE_HEIGHT_RATIO = 1.56;
const DEFAULT_MAX_FONT_SCALE = 2.4;

/** Sizes that are already large scale less, as the system's own title styles do. */
const TEXT_VARIANTS = {
  shareCountdown: { size: 56, weight: 700, lineHeight: 62, letterSpacing: -2, maxFontScale: 1 },
  detailCountdown: {
    size: 48,
    weight: 700,
    lineHeight: 54,
    letterSpacing: -1.5,
    maxFontScale: 1.1,
  },
  heroCountdown: { size: 40, weight: 700, lineHeight: 46, letterSpacing: -1.2, maxFontScale: 1.2 },
  screenTitle: { size: 28, weight: 700, lineHeight: 34, letterSpacing: -0.6, maxFontScale: 1.4 },
  title: { size: 24, weight: 600, lineHeight: 30, letterSpacing: -0.3, maxFontScale: 1.5 },
  heading: { size: 20, weight: 600, lineHeight: 26, letterSpacing: -0.2, maxFontScale: 1.7 },
  body: { size: 16, weight: 400, lineHeight: 22 },
  bodyStrong: { size: 16, weight: 600, lineHeight: 22 },
  button: { size: 16, weight: 700, lineHeight: 22 },
  small: { size: 14, weight: 400, lineHeight: 20 },
  smallStrong: { size: 14, weight: 600, lineHeight: 20 },
  caption: { size: 13, weight: 400, lineHeight: 18 },
  captionStrong: { size: 13, weight: 600, lineHeight: 18 },
  badge: { size: 12, weight: 600, lineHeight: 16 },
  sectionLabel: {
    size: 12,
    arabicSize: 14,
    weight: 700,
    lineHeight: 16,
    letterSpacing: 0.6,
    isUppercase: true,
  },
  tabLabel: { size: 11, weight: 600, lineHeight: 14, maxFontScale: 1.15 },
};

export function getTextStyle(variant, isArabicScript, scale = 1) {
  const {
    size,
    arabicSize = size,
    weight,
    lineHeight,
    letterSpacing = 0,
    isUppercase,
  } = TEXT_VARIANTS[variant];
  if (isArabicScript) {
    return {
      fontFamily: FONT_FAMILIES.arabic[weight],
      fontSize: arabicSize * scale,
      lineHeight: Math.ceil(arabicSize * scale * ARABIC_LINE_HEIGHT_RATIO),
    };
  }
  return {
    fontFamily: FONT_FAMILIES.latin[weight],
    fontSize: size * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
    textTransform: isUppercase ? 'uppercase' : 'none',
  };
}

export function getMaxFontScale(variant) {
  return TEXT_VARIANTS[variant].maxFontScale ?? DEFAULT_MAX_FONT_SCALE;
}
