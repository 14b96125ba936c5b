import { screen } from '@testing-library/react-native';

import { createBackupText } from '../support/backups';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const SAM = { id: 'sam', title: 'Sam', reminders: [{ id: 'day' }] };

function renderBackupScreen(config) {
  return renderApp({ url: '/settings/backup', ...config });
}

async function chooseFile(text, config) {
  const runtime = await renderBackupScreen({
    pickedFile: { name: 'backup.json', text },
    ...config,
  });
  await pressControl('Restore from a file');
  return runtime;
}

test('Back up hands the events to the share sheet', async () => {
  const { services } = await renderBackupScreen({ events: [SAM] });

  await pressControl('Back up');

  expect(JSON.parse(services.files.sharedFile.text).records).toMatchObject([
    { event: { title: 'Sam' } },
  ]);
});

test('a failed backup is reported', async () => {
  const { services } = await renderBackupScreen({ events: [SAM] });
  jest.spyOn(services.files, 'shareTextFile').mockRejectedValue(new Error('No space left'));

  await pressControl('Back up');

  expect(screen.getByText(/^Couldn’t make the backup/)).toBeOnTheScreen();
});

test('warns that a backup omits unreadable events', async () => {
  await renderBackupScreen({ events: [SAM], storageEntries: [['event/dad', '{']] });

  expect(screen.getByText(/^A new backup leaves out/)).toBeOnTheScreen();
});

test('cancelling the file picker leaves the screen as it was', async () => {
  await renderBackupScreen();

  await pressControl('Restore from a file');

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused file shows the cause', async () => {
  await chooseFile('{"format":"yadgar-backup","version":2}');

  expect(screen.getByText(/from a newer version of Yadgar/)).toBeOnTheScreen();
});

test.each([
  ['To add (1)', []],
  ['To bring back (1)', [{ ...SAM, deleted: true, updatedAt: Date.parse('2027-01-08') }]],
  ['Changes: title, reminders', [{ id: 'sam', title: 'Old', updatedAt: 1 }]],
  ['Nothing to restore', [SAM]],
])('the preview shows "%s"', async (expectedText, events) => {
  await chooseFile(createBackupText([SAM]), { events });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the preview shows the preferences that it will set', async () => {
  await chooseFile(createBackupText([], { defaultReminderTime: '07:30' }));

  expect(screen.getByText('07:30')).toBeOnTheScreen();
});

test('Cancel closes the preview and restores nothing', async () => {
  await chooseFile(createBackupText([SAM]));

  await pressControl('Cancel');

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('Restore reports how many events it restored', async () => {
  await chooseFile(createBackupText([SAM]));

  await pressControl('Restore');

  expect(screen.getByText('1 event was restored.')).toBeOnTheScreen();
});

test('restored reminders are scheduled on a phone that has not asked for permission', async () => {
  const { services } = await chooseFile(createBackupText([SAM]), {
    permissions: { notifications: 'undetermined' },
  });

  await pressControl('Restore');

  expect(services.notifier.scheduledItems).toMatchObject([{ title: 'Sam' }]);
});

test('a failed restore is reported in the preview', async () => {
  const { services } = await chooseFile(createBackupText([SAM]));
  services.storage.isFailing = true;

  await pressControl('Restore');

  expect(screen.getByText(/^The restore didn’t finish/)).toBeOnTheScreen();
});

test('a restored right-to-left language reloads the app only after Done', async () => {
  const { services } = await chooseFile(createBackupText([SAM], { language: 'ar' }));
  await pressControl('Restore');
  expect(services.system.reloadCount).toBe(0);

  await pressControl('تم');
  await advanceTime();

  expect(services.system.reloadCount).toBe(1);
});
