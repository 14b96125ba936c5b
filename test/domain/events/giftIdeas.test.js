import {
  addGiftIdea,
  compareGiftIdeas,
  deleteGiftIdea,
  editGiftIdea,
  setGiftIdeaBought,
} from '../../../src/domain/events/giftIdeas';
import { createGiftIdea, createTestRecord } from '../../support/factories';

const NOW = Date.parse('2027-01-09T10:00:00Z');
const CONTEXT = { now: NOW, createId: () => 'new' };

function createRecordWithIdea(fields) {
  return createTestRecord({ giftIdeas: [{ id: 'camera', text: 'Camera', ...fields }] });
}

function createRecordWithIdeas(giftIdeaCount, fields = {}) {
  return createTestRecord({ giftIdeas: Array(giftIdeaCount).fill(fields) });
}

describe('addGiftIdea', () => {
  test('adds a trimmed idea that is not bought', () => {
    const record = addGiftIdea(createTestRecord({ id: 'sam' }), '  Socks ', CONTEXT);

    expect(record.giftIdeas).toEqual([
      {
        id: 'new',
        eventId: 'sam',
        text: 'Socks',
        bought: false,
        createdAt: NOW,
        updatedAt: NOW,
        deleted: false,
      },
    ]);
  });

  test.each(['a', '🎁'])('accepts 200 times "%s"', (character) => {
    const text = character.repeat(200);

    expect(addGiftIdea(createTestRecord(), text, CONTEXT).giftIdeas).toMatchObject([{ text }]);
  });

  test('accepts the 200th idea', () => {
    expect(addGiftIdea(createRecordWithIdeas(199), 'Socks', CONTEXT).giftIdeas).toHaveLength(200);
  });

  test('rejects the 201st idea', () => {
    expect(() => addGiftIdea(createRecordWithIdeas(200), 'Socks', CONTEXT)).toThrow(
      'giftIdeaCount 200 has reached 200',
    );
  });

  test('does not count deleted ideas towards the limit', () => {
    const record = createRecordWithIdeas(200, { deleted: true });

    expect(addGiftIdea(record, 'Socks', CONTEXT).giftIdeas).toHaveLength(201);
  });

  test('sorts the new idea first even if the clock went back', () => {
    const record = addGiftIdea(createRecordWithIdea({ createdAt: NOW + 5000 }), 'Socks', CONTEXT);

    expect(record.giftIdeas.sort(compareGiftIdeas)).toMatchObject([
      { id: 'new' },
      { id: 'camera' },
    ]);
  });
});

describe.each([
  ['blank text', ' \n'],
  ['201 characters', 'a'.repeat(201)],
])('with %s', (_, text) => {
  test('addGiftIdea throws', () => {
    expect(() => addGiftIdea(createTestRecord(), text, CONTEXT)).toThrow('1 to 200 characters');
  });

  test('editGiftIdea throws', () => {
    const record = createRecordWithIdea();

    expect(() => editGiftIdea(record, 'camera', text, CONTEXT)).toThrow('1 to 200 characters');
  });
});

test('editGiftIdea replaces the text and keeps the tick', () => {
  const record = editGiftIdea(createRecordWithIdea({ bought: true }), 'camera', ' Lens ', CONTEXT);

  expect(record.giftIdeas).toMatchObject([{ text: 'Lens', bought: true, updatedAt: NOW }]);
});

test('editGiftIdea restores a deleted idea', () => {
  const record = editGiftIdea(createRecordWithIdea({ deleted: true }), 'camera', 'Lens', CONTEXT);

  expect(record.giftIdeas).toMatchObject([{ deleted: false }]);
});

test('editGiftIdea throws for an unknown id', () => {
  expect(() => editGiftIdea(createTestRecord(), 'camera', 'Lens', CONTEXT)).toThrow('"camera"');
});

test('deleteGiftIdea leaves a tombstone', () => {
  const record = deleteGiftIdea(createRecordWithIdea(), 'camera', CONTEXT);

  expect(record.giftIdeas).toMatchObject([{ deleted: true, updatedAt: NOW }]);
});

test.each([
  ['addGiftIdea', (record) => addGiftIdea(record, 'Socks', CONTEXT), 'new'],
  ['editGiftIdea', (record) => editGiftIdea(record, 'camera', 'Lens', CONTEXT), 'camera'],
  ['setGiftIdeaBought', (record) => setGiftIdeaBought(record, 'camera', true, CONTEXT), 'camera'],
  ['deleteGiftIdea', (record) => deleteGiftIdea(record, 'camera', CONTEXT), 'camera'],
])('%s marks only the changed idea as unsent', (_, changeRecord, expectedId) => {
  const record = createTestRecord({ giftIdeas: [{ id: 'camera' }, { id: 'book' }] });

  expect(changeRecord(record).unsentIds).toEqual([expectedId]);
});

test('ideas created at the same instant sort by id', () => {
  const giftIdeas = [createGiftIdea({ id: 'b' }), createGiftIdea({ id: 'a' })];

  expect(giftIdeas.sort(compareGiftIdeas)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});
