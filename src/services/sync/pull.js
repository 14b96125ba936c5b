import { applyChanges } from './applyChanges';
import { decodePayload } from './payload';
import { readSyncState, updateSyncState } from './syncState';
import { verifyZone } from './zoneLink';

/** Resolves to `{ changesById, changeToken, isFullFetch }`, with the last change of each event. */
async function fetchPages(remote, sinceToken) {
  const changesById = new Map();
  let page = { changeToken: sinceToken };
  do {
    page = await remote.pullChanges(page.changeToken);
    for (const id of page.deletedIds) changesById.set(id, { id, rows: null });
    for (const { id, payload } of page.records) {
      const rows = decodePayload(payload, id);
      changesById.set(id, rows === null ? { id, isUnreadable: true } : { id, rows });
    }
  } while (page.hasMore);
  return { changesById, changeToken: page.changeToken, isFullFetch: sinceToken === null };
}

async function fetchChanges(remote, sinceToken) {
  try {
    return await fetchPages(remote, sinceToken);
  } catch (error) {
    if (error.code !== 'tokenExpired') throw error;
    return fetchPages(remote, null);
  }
}

/**
 * Merges the remote changes, and resolves to the ids of the events that could not be merged. With
 * `retriesSkipped`, events that an earlier pull skipped are fetched again.
 *
 * Nothing is stored before the last page, and the token only after the rows, so an interrupted
 * pull is repeated whole.
 */
export async function pullRecords({ remote, storage, events }, { retriesSkipped }) {
  const state = await readSyncState(storage);
  const sinceToken = retriesSkipped && state.skippedIds.length > 0 ? null : state.changeToken;
  const { changesById, changeToken, isFullFetch } = await fetchChanges(remote, sinceToken);
  // The account can change between two requests.
  await verifyZone({ remote, storage });

  const { records, unreadableIds } = events.getState();
  if (isFullFetch) {
    for (const id of [...records.keys(), ...unreadableIds, ...state.skippedIds]) {
      if (!changesById.has(id)) changesById.set(id, { id, rows: null });
    }
  }

  const changes = [...changesById.values()];
  const isMergeable = ({ id, isUnreadable }) => !isUnreadable && !unreadableIds.has(id);
  const skippedIds = [
    ...state.skippedIds.filter((id) => !changesById.has(id)),
    ...changes.filter((change) => !isMergeable(change)).map(({ id }) => id),
  ];
  await applyChanges(events, changes.filter(isMergeable), state.purgedDeletions);
  await updateSyncState(storage, {
    changeToken,
    skippedIds,
    // A deletion may concern a row of a skipped event.
    purgedDeletions: skippedIds.length > 0 ? state.purgedDeletions : [],
  });
  return new Set(skippedIds);
}
