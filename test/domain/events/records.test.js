import { createEventInput, editRecord, setRecordDeleted } from '../../../src/domain/events/records';
import { createTestRecord } from '../../support/factories';

const CONTEXT = { now: Date.parse('2027-01-09T10:00Z'), createId: () => 'new-id' };

function createInput(fields) {
  return createEventInput({ title: 'Event', date: '2027-01-10', ...fields });
}

test('an edit marks only the changed rows as unsent', () => {
  const record = createTestRecord({ id: 'sam', reminders: [{ kind: 'sameDay' }] });

  expect(editRecord(record, createInput({ title: 'Sam' }), CONTEXT).unsentIds).toEqual(['sam']);
});

test('saving without a change alters no row', () => {
  const record = createTestRecord({ reminders: [{ kind: 'sameDay' }] });

  expect(editRecord(record, createInput(), CONTEXT)).toEqual(record);
});

test('a removed reminder becomes a tombstone', () => {
  const record = createTestRecord({ reminders: [{ kind: 'sameDay' }] });

  const { reminders } = editRecord(record, createInput({ reminders: [] }), CONTEXT);

  expect(reminders).toMatchObject([{ deleted: true, updatedAt: CONTEXT.now }]);
});

test('updatedAt advances even if the clock went back', () => {
  const record = createTestRecord({ updatedAt: CONTEXT.now + 5000 });

  expect(setRecordDeleted(record, true, CONTEXT).event.updatedAt).toBe(CONTEXT.now + 5001);
});

test('saving an event that was deleted meanwhile restores it', () => {
  const record = createTestRecord({ deleted: true });

  expect(editRecord(record, createInput(), CONTEXT).event.deleted).toBe(false);
});
