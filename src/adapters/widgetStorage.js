import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';

const APP_GROUP = 'group.app.yadgar';
const SNAPSHOT_KEY = 'widgetSnapshot';

const appGroupStorage = new ExtensionStorage(APP_GROUP);

/** The snapshot's JSON text, in the user defaults that the app shares with its widget extension. */
export const widgetStorage = {
  isSupported: Platform.OS === 'ios',
  readSnapshot: () => appGroupStorage.get(SNAPSHOT_KEY),
  writeSnapshot: (json) => appGroupStorage.set(SNAPSHOT_KEY, json),
  reloadWidgets: () => ExtensionStorage.reloadWidget(),
};
