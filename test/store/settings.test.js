import { createSettingsStore } from '../../src/store/settings';
import { createFakeStorage } from '../fakes/storage';

async function loadSettings(storage) {
  const store = createSettingsStore({ storage });
  await store.getState().loadSettings();
  return store.getState();
}

test('a changed setting is loaded again after a restart', async () => {
  const storage = createFakeStorage();
  const { updateSettings } = await loadSettings(storage);

  await updateSettings({ theme: 'dark' });

  expect((await loadSettings(storage)).theme).toBe('dark');
});

test('an invalid setting is rejected', async () => {
  const { updateSettings } = await loadSettings(createFakeStorage());

  await expect(updateSettings({ defaultReminderTime: '25:00' })).rejects.toThrow('25:00');
});

test('an unreadable setting takes its default', async () => {
  const storage = createFakeStorage([['setting/language', '{"version":1,"data":"fr"}']]);

  expect((await loadSettings(storage)).language).toBe('system');
});

test('an unreadable setting survives a change to another one', async () => {
  const storage = createFakeStorage([['setting/language', '{']]);
  const { updateSettings } = await loadSettings(storage);

  await updateSettings({ theme: 'dark' });

  expect(storage.items.get('setting/language')).toBe('{');
});
