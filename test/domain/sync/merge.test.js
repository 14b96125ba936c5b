import { mergeRecord } from '../../../src/domain/sync/merge';
import { createTestRecord } from '../../support/factories';

function createLocalRecord(fields) {
  return createTestRecord({ id: 'sam', unsentIds: ['sam'], ...fields });
}

function createRemoteRows(fields) {
  const { unsentIds, ...rows } = createTestRecord({ id: 'sam', ...fields });
  return rows;
}

test('a newer unsent row wins and stays unsent', () => {
  const local = createLocalRecord({ title: 'Local', updatedAt: 2 });

  const merged = mergeRecord(local, createRemoteRows({ title: 'Remote', updatedAt: 1 }));

  expect(merged).toMatchObject({ event: { title: 'Local' }, unsentIds: ['sam'] });
});

test('a newer remote row replaces an unsent one', () => {
  const local = createLocalRecord({ title: 'Local', updatedAt: 1 });

  const merged = mergeRecord(local, createRemoteRows({ title: 'Remote', updatedAt: 2 }));

  expect(merged).toMatchObject({ event: { title: 'Remote' }, unsentIds: [] });
});

test('an unsent row that equals the remote one becomes sent', () => {
  expect(mergeRecord(createLocalRecord(), createRemoteRows()).unsentIds).toEqual([]);
});

test.each([
  ['A', 'B'],
  ['B', 'A'],
])('equal timestamps resolve the same way for local %s and remote %s', (title, remoteTitle) => {
  const remote = createRemoteRows({ title: remoteTitle });

  expect(mergeRecord(createLocalRecord({ title }), remote).event.title).toBe('B');
});

test.each([true, false])('a live row wins a tie when the local `deleted` is %s', (deleted) => {
  const remote = createRemoteRows({ deleted: !deleted });

  expect(mergeRecord(createLocalRecord({ deleted }), remote).event.deleted).toBe(false);
});

test('of the child rows that iCloud lacks, only unsent ones stay', () => {
  const local = createLocalRecord({
    giftIdeas: [{ id: 'purged' }, { id: 'new' }],
    unsentIds: ['new'],
  });

  expect(mergeRecord(local, createRemoteRows()).giftIdeas).toMatchObject([{ id: 'new' }]);
});

test('a merge that changes nothing returns the local record itself', () => {
  const local = createLocalRecord({ unsentIds: [] });

  expect(mergeRecord(local, createRemoteRows())).toBe(local);
});
