import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { ThemeContext } from '../../hooks/useAppTheme';
import { useServices } from '../../hooks/useRuntime';
import { useSettingStore } from '../../hooks/useStores';
import { LARGE_FONT_SCALE } from '../../theme/layout';
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';

export function AppThemeProvider({ children }) {
  const { locale, logger, system } = useServices();
  const themeSetting = useSettingStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';

  const theme = useMemo(
    () => ({
      ...(isDark ? DARK_THEME : LIGHT_THEME),
      isRightToLeft: locale.getLayoutDirection() === 'rtl',
      fontScale,
      isLargeText: fontScale >= LARGE_FONT_SCALE,
    }),
    [isDark, fontScale, locale],
  );

  const backgroundColor = theme.colors.background;
  useEffect(() => {
    const applyAppearance = () =>
      system.applyAppearance(themeSetting, backgroundColor).catch(logger.logError);
    applyAppearance();
    // After a background launch on iOS, the window joins a scene only when the app is opened.
    return system.addForegroundListener(applyAppearance);
  }, [themeSetting, backgroundColor, system, logger]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
