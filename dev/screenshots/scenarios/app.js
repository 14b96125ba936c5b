import { readFileSync } from 'node:fs';

import appConfig from '../../../app.config';

/** The splash screen is native, so this draws it from the options of its config plugin. */
async function renderSplash(page) {
  const [, options] = appConfig.plugins.find(([name]) => name === 'expo-splash-screen');
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const { backgroundColor, image } = isDark ? options.dark : options;
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
      <img width="${options.imageWidth}" src="data:image/png;base64,${readFileSync(image, 'base64')}">
    </body>`);
}

export const SCENARIOS = {
  'app-splash': { prepareScreen: renderSplash },
  'app-load-failed': { config: { isStorageFailing: true } },
  'app-unreadable': { config: { storageEntries: [['event/damaged', '{']] } },
  'app-unknown-link': { url: '/nowhere' },
  'app-unexpected-error': {
    async prepareScreen(page) {
      await page.evaluate(() => {
        const { notifier, system } = window.previewServices;
        notifier.addResponseListener = undefined;
        return system.reloadApp();
      });
    },
  },
};
