import { SyncError } from '../../src/domain/sync/SyncError';

/**
 * The server side of one iCloud account, which fake sync stores share. `zone.entries` maps an event
 * id to `{ payload, sequence }`, in order of change; a deleted record's payload is null.
 * `exportedZone`, a result of `exportZone`, continues an earlier account with its tokens expired.
 */
export function createFakeICloudAccount({
  pageSize = 200,
  batchLimit = 400,
  exportedZone = null,
} = {}) {
  const sequencesByToken = new Map();
  let zone = exportedZone && { ...exportedZone, entries: new Map(exportedZone.entries) };
  let lastSequence = exportedZone?.lastSequence ?? 0;

  function getZone() {
    if (zone === null) throw new SyncError('zoneLost', 'The zone does not exist');
    return zone;
  }

  function writeRecord(id, payload) {
    lastSequence += 1;
    zone.entries.delete(id);
    zone.entries.set(id, { id, payload, sequence: lastSequence });
    zone.revision = `${zone.zoneId}/${lastSequence}`;
  }

  function getManifest() {
    return zone === null ? null : { zoneId: zone.zoneId, revision: zone.revision };
  }

  function createZone() {
    if (zone !== null) throw new SyncError('conflict', 'The manifest already exists');
    zone = { zoneId: crypto.randomUUID(), revision: crypto.randomUUID(), entries: new Map() };
    return getManifest();
  }

  function deleteZone() {
    zone = null;
    sequencesByToken.clear();
  }

  function pullChanges(sinceToken) {
    const { entries } = getZone();
    const sinceSequence = sinceToken === null ? 0 : sequencesByToken.get(sinceToken);
    if (sinceSequence === undefined) throw new SyncError('tokenExpired', 'Unknown sinceToken');

    const changedEntries = [...entries.values()].filter(({ sequence }) => sequence > sinceSequence);
    const page = changedEntries.slice(0, pageSize);
    const changeToken = crypto.randomUUID();
    sequencesByToken.set(changeToken, page.at(-1)?.sequence ?? sinceSequence);
    return {
      records: toRecords(page),
      deletedIds: page.filter(({ payload }) => payload === null).map(({ id }) => id),
      changeToken,
      hasMore: changedEntries.length > pageSize,
    };
  }

  function pushChanges({ records, deletedIds, baseRevision }) {
    if (records.length + deletedIds.length > batchLimit) {
      throw new SyncError('limitExceeded', `The batch exceeds batchLimit ${batchLimit}`);
    }
    if (getZone().revision !== baseRevision) {
      throw new SyncError('conflict', `baseRevision "${baseRevision}" is out of date`);
    }
    for (const { id, payload } of records) writeRecord(id, payload);
    for (const id of deletedIds) writeRecord(id, null);
    return zone.revision;
  }

  /** Discards the change history: every token, and the ids of deleted records. */
  function expireTokens() {
    sequencesByToken.clear();
    for (const { id, payload } of getZone().entries.values()) {
      if (payload === null) zone.entries.delete(id);
    }
  }

  return {
    getManifest,
    createZone,
    deleteZone,
    pullChanges,
    pushChanges,
    expireTokens,
    writeRecord,
    exportZone: () => zone && { ...zone, entries: [...zone.entries], lastSequence },
    listRecords: () => (zone === null ? [] : toRecords([...zone.entries.values()])),
  };
}

function toRecords(entries) {
  return entries
    .filter(({ payload }) => payload !== null)
    .map(({ id, payload }) => ({ id, payload }));
}
