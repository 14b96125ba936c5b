import { parseBackup } from '../../../src/domain/backup/backupFile';
import { createBackup, createBackupText } from '../../support/backups';
import { createGiftIdea, createReminder } from '../../support/factories';

const EVENTS = [{ id: 'dad' }, { id: 'sam', title: 'Sam', reminders: [{}], giftIdeas: [{}] }];

/** Returns the text of a valid backup of `EVENTS`, after `editContent(content)` has changed it. */
function createEditedText(editContent) {
  const content = JSON.parse(createBackupText(EVENTS));
  editContent(content);
  return JSON.stringify(content);
}

function matchAppError(textKey, textValues = {}) {
  return expect.objectContaining({ textKey, textValues });
}

describe('writing', () => {
  test('includes the preferences and not the sync settings', () => {
    const text = createBackupText([], { theme: 'dark', syncEnabled: true, lastSyncAt: 1 });

    expect(JSON.parse(text)).toEqual({
      format: 'yadgar-backup',
      version: 1,
      createdAt: Date.parse('2027-01-09T10:00:00Z'),
      preferences: {
        language: 'system',
        theme: 'dark',
        defaultReminderTime: '09:00',
        widgetEventId: null,
      },
      records: [],
    });
  });

  test('omits deleted reminders and gift ideas', () => {
    const event = { reminders: [{ deleted: true }], giftIdeas: [{ deleted: true }] };

    expect(createBackup([event]).records).toMatchObject([{ reminders: [], giftIdeas: [] }]);
  });

  test('refuses an event that sync has taken past the gift idea limit', () => {
    const event = { title: 'Sam', giftIdeas: Array(201).fill({}) };

    expect(() => createBackupText([event])).toThrow(
      matchAppError('backupErrors.tooManyGiftIdeas', { title: 'Sam', limit: 200 }),
    );
  });
});

describe('parsing', () => {
  test('accepts a file that was reformatted', () => {
    const text = createBackupText(EVENTS);
    const reformattedText = JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n');

    expect(parseBackup(reformattedText)).toEqual(parseBackup(text));
  });

  test.each(['', 'name,date\nSam,2000-01-10', 'null', '[]', '{"version":1,"events":[]}'])(
    'refuses %j as not a backup',
    (text) => {
      expect(() => parseBackup(text)).toThrow(matchAppError('backupErrors.notBackup'));
    },
  );

  test('refuses a truncated file', () => {
    const text = createBackupText(EVENTS).slice(0, -1);

    expect(() => parseBackup(text)).toThrow(matchAppError('backupErrors.truncated'));
  });

  test('refuses a newer version, whatever its content', () => {
    expect(() => parseBackup('{"format":"yadgar-backup","version":2}')).toThrow(
      matchAppError('backupErrors.newerVersion'),
    );
  });

  test('refuses more than 10,000 events before validating any', () => {
    const text = createEditedText((content) => (content.records = Array(10_001).fill(null)));

    expect(() => parseBackup(text)).toThrow(
      matchAppError('backupErrors.tooManyEvents', { limit: 10_000 }),
    );
  });

  test('refuses more than 200 gift ideas in one event', () => {
    const giftIdeas = Array.from({ length: 201 }, () => createGiftIdea({ eventId: 'sam' }));
    const text = createEditedText(({ records }) => (records[1].giftIdeas = giftIdeas));

    expect(() => parseBackup(text)).toThrow(
      matchAppError('backupErrors.tooManyGiftIdeas', { title: 'Sam', limit: 200 }),
    );
  });

  test.each([
    ['no records', (content) => delete content.records],
    ['an unknown theme', (content) => (content.preferences.theme = 'sepia')],
    ['a creation time that is no date', (content) => (content.createdAt = 1e20)],
    ['a repeated id', ({ records }) => records.push(records[0])],
  ])('refuses a file with %s', (_, editContent) => {
    expect(() => parseBackup(createEditedText(editContent))).toThrow(
      matchAppError('backupErrors.invalid'),
    );
  });

  const sixReminders = Array.from({ length: 6 }, () => createReminder({ eventId: 'sam' }));

  test.each([
    ['a date that does not exist', ({ event }) => (event.date = '2027-02-30')],
    ['a tombstone', ({ event }) => (event.deleted = true)],
    ['an updatedAt that cannot advance', ({ event }) => (event.updatedAt = 2 ** 53 - 1)],
    ["another event's gift idea", ({ giftIdeas }) => (giftIdeas[0].eventId = 'dad')],
    ['six reminders', (record) => (record.reminders = sixReminders)],
  ])('names the position of an event with %s', (_, editRecord) => {
    const text = createEditedText(({ records }) => editRecord(records[1]));

    expect(() => parseBackup(text)).toThrow(
      matchAppError('backupErrors.invalidEvent', { position: 2 }),
    );
  });
});
