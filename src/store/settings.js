import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { settingsSchema } from '../domain/events/schemas';
import { encodeValue, readValues } from './storageFormat';
import { SETTING_KEY_PREFIX } from './storageKeys';

export const SETTING_DEFAULTS = {
  language: 'system',
  theme: 'system',
  defaultReminderTime: '09:00',
  syncEnabled: false,
  lastSyncAt: null,
  widgetEventId: null,
};

const SETTING_NAMES = Object.keys(SETTING_DEFAULTS);
const SETTING_KEYS = SETTING_NAMES.map((name) => SETTING_KEY_PREFIX + name);
const changesSchema = v.partial(v.strictObject(settingsSchema.entries));

export function toSettingEntries(settings) {
  return Object.entries(settings).map(([name, value]) => [
    SETTING_KEY_PREFIX + name,
    encodeValue(value),
  ]);
}

/**
 * Each setting has its own storage key. An unreadable one takes its default, and stays in storage
 * until that setting is changed.
 */
export function createSettingsStore({ storage }) {
  const enqueueAction = pLimit(1);

  return createStore((setState) => ({
    ...SETTING_DEFAULTS,

    loadSettings: () =>
      enqueueAction(async () => {
        const { values } = await readValues(storage, SETTING_KEYS, v.unknown());
        const getValue = (name) => values.get(SETTING_KEY_PREFIX + name);
        const validNames = SETTING_NAMES.filter((name) =>
          v.is(settingsSchema.entries[name], getValue(name)),
        );
        setState(Object.fromEntries(validNames.map((name) => [name, getValue(name)])));
      }),

    updateSettings: (changes) =>
      enqueueAction(async () => {
        await storage.setItems(toSettingEntries(v.parse(changesSchema, changes)));
        setState(changes);
      }),

    eraseSettings: () =>
      enqueueAction(async () => {
        await storage.removeItems(SETTING_KEYS);
        setState(SETTING_DEFAULTS);
      }),
  }));
}
