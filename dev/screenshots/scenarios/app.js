export const SCENARIOS = {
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
