import { indexById, isRowUnsent } from '../../domain/events/records';
import { mergeRecord } from '../../domain/sync/merge';
import { applyPurgedDeletions } from '../../domain/sync/tombstones';

/**
 * Merges what iCloud is known to hold into the event store. A change is `{ id, rows }`, with
 * `rows: null` if iCloud has no record of that event. Such an event was purged, unless its row is
 * unsent: then it is new, edited or restored, and stays.
 */
export async function applyChanges(events, changes, purgedDeletions = []) {
  const { updateRecords, removeRecords } = events.getState();
  const deletionsById = indexById(purgedDeletions);
  const savedChanges = changes.filter(({ rows }) => rows !== null);
  const missingIds = changes.filter(({ rows }) => rows === null).map(({ id }) => id);

  await updateRecords((records) =>
    savedChanges
      .map(({ id, rows }) => {
        const localRecord = records.get(id);
        return applyPurgedDeletions(mergeRecord(localRecord, rows), localRecord, deletionsById);
      })
      .filter((record) => record !== records.get(record.event.id)),
  );
  await removeRecords((records) =>
    missingIds.filter((id) => {
      const record = records.get(id);
      return record !== undefined && !isRowUnsent(record, record.event);
    }),
  );
}
