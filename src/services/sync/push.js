import { hasUnsentRows, isRowUnsent, listRows } from '../../domain/events/records';
import { isExpiredTombstone, purgeChildRows } from '../../domain/sync/tombstones';
import { applyChanges } from './applyChanges';
import { encodePayload } from './payload';

/** CloudKit accepts about 400 records or 2 MB in a request. */
const PUSH_BATCH_SIZE = 200;

/** Returns the change that sends the record's unsent rows and purges its tombstones, or null. */
function getOutgoingChange(record, now) {
  const { id } = record.event;
  const isPurged = (row) => isExpiredTombstone(row, now) && !isRowUnsent(record, row);

  if (isPurged(record.event)) return { id, rows: null };
  if (!hasUnsentRows(record) && !listRows(record).some(isPurged)) return null;
  const { unsentIds, ...rows } = purgeChildRows(record, isPurged);
  return { id, rows };
}

function encodeChanges(changes) {
  return {
    records: changes
      .filter(({ rows }) => rows !== null)
      .map(({ id, rows }) => ({ id, payload: encodePayload(rows) })),
    deletedIds: changes.filter(({ rows }) => rows === null).map(({ id }) => id),
  };
}

/**
 * Pushes every record but `skippedIds`. `revision` must have been read before the last pull: the
 * push rejects with `conflict` if another device has pushed since, and so overwrites or deletes
 * only what this device has merged.
 */
export async function pushRecords({ remote, events, clock }, { revision, skippedIds }) {
  const now = clock.getNow();
  const changes = [...events.getState().records.values()]
    .map((record) => getOutgoingChange(record, now))
    .filter((change) => change !== null && !skippedIds.has(change.id));

  let baseRevision = revision;
  let batchSize = PUSH_BATCH_SIZE;
  let pushedCount = 0;
  try {
    while (pushedCount < changes.length) {
      const batch = changes.slice(pushedCount, pushedCount + batchSize);
      try {
        baseRevision = await remote.pushChanges({ ...encodeChanges(batch), baseRevision });
        pushedCount += batch.length;
      } catch (error) {
        if (error.code !== 'limitExceeded' || batch.length === 1) throw error;
        batchSize = Math.ceil(batch.length / 2);
      }
    }
  } finally {
    // The merge clears the marks of the pushed rows. A row edited since is newer, and keeps its mark.
    await applyChanges(events, changes.slice(0, pushedCount));
  }
}
