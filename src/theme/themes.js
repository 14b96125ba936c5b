import { CATEGORY_STYLES } from './categoryStyles';
import { addAlpha, DARK_COLORS, LIGHT_COLORS } from './colors';

function createTheme(isDark) {
  const categories = Object.entries(CATEGORY_STYLES).map(([category, style]) => [
    category,
    {
      ...style,
      text: isDark ? style.light : style.dark,
      onPrimary: isDark ? style.dark : style.light,
      tint: addAlpha(style.base, isDark ? 0.22 : 0.16),
    },
  ]);
  return {
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    categories: Object.fromEntries(categories),
  };
}

export const LIGHT_THEME = createTheme(false);
export const DARK_THEME = createTheme(true);
