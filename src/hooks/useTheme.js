import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** Returns `{ isDark, colors, categories, isRightToLeft, fontScale, isLargeText }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
