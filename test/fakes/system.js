import packageJson from '../../package.json';
import { createEmitter } from './emitter';

export function createFakeSystem() {
  const foregroundEvents = createEmitter();
  const reloadEvents = createEmitter();

  const system = {
    reloadCount: 0,
    openSettingsCount: 0,
    isSplashScreenVisible: true,
    appearance: null,
    emitForeground: foregroundEvents.emitEvent,
    addReloadListener: reloadEvents.addListener,

    getAppVersion: () => packageJson.version,
    addForegroundListener: foregroundEvents.addListener,
    async openSettings() {
      system.openSettingsCount += 1;
    },
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
    async reloadApp() {
      system.reloadCount += 1;
      reloadEvents.emitEvent();
    },
    async applyAppearance(theme, backgroundColor) {
      system.appearance = { theme, backgroundColor };
    },
  };
  return system;
}
