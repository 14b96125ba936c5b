import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** Returns `{ colors, categories, isRightToLeft, fontScale, isLargeText }`. */
export function useAppTheme() {
  return useContext(ThemeContext);
}
