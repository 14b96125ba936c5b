/** While `isFailing` is set, `writeSnapshot` throws. */
export function createFakeWidgetStorage({ hasWidgets = true }) {
  const widgetStorage = {
    isSupported: hasWidgets,
    isFailing: false,
    snapshotJson: null,
    reloadCount: 0,

    readSnapshot: () => widgetStorage.snapshotJson,
    writeSnapshot(json) {
      if (widgetStorage.isFailing) throw new Error('Fake widget storage failure');
      widgetStorage.snapshotJson = json;
    },
    reloadWidgets() {
      widgetStorage.reloadCount += 1;
    },
  };
  return widgetStorage;
}
