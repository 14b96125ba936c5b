import { planRecordChanges } from '../../../src/domain/backup/backupMerge';
import { getActiveReminders } from '../../../src/domain/events/reminders';
import { createBackup } from '../../support/backups';
import { createTestRecord } from '../../support/factories';

const NOW = 900;

/** Plans the restore of one event. Without `localFields`, the device does not have it. */
function planChange(backupFields, localFields) {
  const records = new Map();
  if (localFields) records.set('sam', createTestRecord({ id: 'sam', ...localFields }));
  const backup = createBackup([{ id: 'sam', ...backupFields }]);
  return planRecordChanges(backup.records, { records, unreadableIds: new Set() }, NOW)[0] ?? null;
}

function listReminderKinds({ record }) {
  return getActiveReminders(record).map((reminder) => reminder.kind);
}

describe('an event that the device lacks', () => {
  test('is added with the updatedAt of the backup', () => {
    expect(planChange({ updatedAt: 100 })).toMatchObject({
      kind: 'added',
      record: { event: { updatedAt: 100 } },
    });
  });

  test('has every row marked as unsent', () => {
    const { record } = planChange({ reminders: [{ id: 'day' }], giftIdeas: [{ id: 'book' }] });

    expect(record.unsentIds).toEqual(['sam', 'day', 'book']);
  });
});

describe('an event deleted since the backup', () => {
  test('returns as the backup has it, marked as unsent', () => {
    const change = planChange({ title: 'Sam', updatedAt: 100 }, { deleted: true, updatedAt: 200 });

    expect(change).toMatchObject({
      kind: 'undeleted',
      record: { event: { title: 'Sam', deleted: false }, unsentIds: ['sam'] },
    });
  });

  test.each([
    [200, NOW],
    [5000, 5001],
  ])('replaces a tombstone of updatedAt %i with updatedAt %i', (updatedAt, expectedUpdatedAt) => {
    const { record } = planChange({ updatedAt: 100 }, { deleted: true, updatedAt });

    expect(record.event.updatedAt).toBe(expectedUpdatedAt);
  });

  test('regains a reminder that was removed before the deletion', () => {
    const change = planChange(
      { reminders: [{ id: 'day', updatedAt: 100 }] },
      { deleted: true, reminders: [{ id: 'day', deleted: true, updatedAt: 200 }] },
    );

    expect(listReminderKinds(change)).toEqual(['sameDay']);
  });
});

describe('a live event', () => {
  test.each([100, 200])(
    'keeps a local edit of updatedAt %i against a backup of 100',
    (updatedAt) => {
      expect(planChange({ title: 'Old', updatedAt: 100 }, { title: 'New', updatedAt })).toBeNull();
    },
  );

  test('takes a newer backup row and names what differs', () => {
    const change = planChange({ title: 'New', time: '14:00', updatedAt: 200 }, { updatedAt: 100 });

    expect(change).toMatchObject({
      kind: 'updated',
      changedParts: ['title', 'time'],
      record: { event: { title: 'New', time: '14:00' }, unsentIds: ['sam'] },
    });
  });

  test('keeps the reminders and gift ideas that a newer backup lacks', () => {
    const childRows = { reminders: [{ deleted: false }], giftIdeas: [{ deleted: false }] };

    const change = planChange({ title: 'New', updatedAt: 200 }, { updatedAt: 100, ...childRows });

    expect(change.record).toMatchObject(childRows);
  });
});

describe('reminders of a live event', () => {
  test('a missing one is added', () => {
    const change = planChange({ reminders: [{ kind: 'weekBefore' }] }, { reminders: [{}] });

    expect(listReminderKinds(change)).toEqual(['sameDay', 'weekBefore']);
  });

  test('one removed since the backup stays removed', () => {
    const change = planChange(
      { reminders: [{ id: 'day', updatedAt: 100 }] },
      { reminders: [{ id: 'day', deleted: true, updatedAt: 200 }] },
    );

    expect(change).toBeNull();
  });

  test('one with the offset of a local reminder is not added', () => {
    const change = planChange(
      { reminders: [{ kind: 'weekBefore' }] },
      { reminders: [{ kind: 'customDays', days: 7 }] },
    );

    expect(change).toBeNull();
  });

  test('only as many are added as fit beside the local ones', () => {
    const { record } = planChange(
      { reminders: [{ kind: 'sameDay' }, { kind: 'dayBefore' }] },
      { reminders: [10, 20, 30, 40].map((days) => ({ kind: 'customDays', days })) },
    );

    expect(getActiveReminders(record).map(({ days }) => days)).toEqual([null, 10, 20, 30, 40]);
  });
});

describe('gift ideas of a live event', () => {
  test('one deleted since the backup returns', () => {
    const { record } = planChange(
      { giftIdeas: [{ id: 'book', updatedAt: 100 }] },
      { giftIdeas: [{ id: 'book', deleted: true, updatedAt: 200 }] },
    );

    expect(record).toMatchObject({
      giftIdeas: [{ deleted: false, updatedAt: NOW }],
      unsentIds: ['book'],
    });
  });

  test('one bought since the backup stays bought', () => {
    const change = planChange(
      { giftIdeas: [{ id: 'book', updatedAt: 100 }] },
      { giftIdeas: [{ id: 'book', bought: true, updatedAt: 200 }] },
    );

    expect(change).toBeNull();
  });

  test('a merge past the limit is refused', () => {
    expect(() => planChange({ giftIdeas: [{}] }, { giftIdeas: Array(200).fill({}) })).toThrow(
      'giftIdeaCount 201 of event id "sam" exceeds 200',
    );
  });
});

test('an unreadable event and its copy in one backup give one record, the newer', () => {
  const { records } = createBackup([
    { id: 'copy-sam', title: 'New', updatedAt: 200 },
    { id: 'sam', title: 'Old', updatedAt: 100 },
  ]);
  const eventState = { records: new Map(), unreadableIds: new Set(['sam']) };

  expect(planRecordChanges(records, eventState, NOW)).toMatchObject([
    { record: { event: { id: 'copy-sam', title: 'New' } } },
  ]);
});
