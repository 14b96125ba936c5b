import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import * as Updates from 'expo-updates';
import { Appearance, AppState } from 'react-native';

/** The app's own process and window. */
export const system = {
  getAppVersion: () => Constants.expoConfig.version,
  openSettings: () => Linking.openSettings(),
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),

  reloadApp() {
    // The native module keeps the last link across a reload, and the router would open it again.
    Linking.clearInitialURL();
    // `Updates.reloadAsync` rejects in debug builds.
    return __DEV__ ? reloadAppAsync() : Updates.reloadAsync();
  },

  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  /** Applies the theme setting to what the system draws: the keyboard, switches, the root view. */
  applyAppearance(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    return SystemUI.setBackgroundColorAsync(backgroundColor);
  },
};
