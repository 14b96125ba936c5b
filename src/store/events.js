import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { rebaseInput } from '../domain/editor/rebaseInput';
import {
  assertEventCapacity,
  createRecord,
  editRecord,
  setRecordDeleted,
} from '../domain/events/records';
import { recordSchema } from '../domain/events/schemas';
import { encodeValue, readValues } from './storageFormat';
import { EVENT_KEY_PREFIX } from './storageKeys';

const WRITE_BATCH_SIZE = 200;

async function readRecords(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(EVENT_KEY_PREFIX));
  const { values, unreadableKeys, missingKeys } = await readValues(storage, keys, recordSchema);
  const toEventId = (key) => key.slice(EVENT_KEY_PREFIX.length);
  return {
    records: new Map([...values].map(([key, record]) => [toEventId(key), record])),
    // Storage listed these keys, so a missing value is a damaged one.
    unreadableIds: new Set([...unreadableKeys, ...missingKeys].map(toEventId)),
  };
}

/**
 * `records` maps each event id to its record, tombstones included. `unreadableIds` holds the ids
 * whose stored value could not be read; those values are never overwritten.
 *
 * Actions run one at a time. Each writes to storage before it updates the state, and rejects if
 * the write fails.
 */
export function createEventStore({ storage, clock, idGenerator }) {
  const enqueueAction = pLimit(1);

  return createStore((setState, getState) => {
    function publishRecords(storedRecords) {
      const records = new Map(getState().records);
      for (const record of storedRecords) records.set(record.event.id, record);
      setState({ records });
    }

    function toStorageEntry(record) {
      const { id } = record.event;
      if (getState().unreadableIds.has(id)) {
        throw new Error(`Refusing to overwrite the unreadable value of event id "${id}"`);
      }
      return [EVENT_KEY_PREFIX + id, encodeValue(record)];
    }

    /** Converts `items` to records one batch at a time, so that the screen can render between. */
    async function writeRecords(items, toRecord, onProgress) {
      const storedRecords = [];
      try {
        for (let index = 0; index < items.length; index += WRITE_BATCH_SIZE) {
          const batch = items.slice(index, index + WRITE_BATCH_SIZE).map(toRecord);
          await storage.setItems(batch.map(toStorageEntry));
          storedRecords.push(...batch);
          onProgress?.(storedRecords.length, items.length);
        }
      } finally {
        if (storedRecords.length > 0) publishRecords(storedRecords);
      }
      return storedRecords;
    }

    function createContext() {
      return { now: clock.getNow(), createId: idGenerator.createId };
    }

    /**
     * Stores the records that `getChangedRecords(records, context)` returns, and notifies
     * subscribers once. `onProgress(storedCount, totalCount)` follows each batch.
     */
    function updateRecords(getChangedRecords, onProgress) {
      return enqueueAction(() => {
        const changedRecords = getChangedRecords(getState().records, createContext());
        return writeRecords(changedRecords, (record) => record, onProgress);
      });
    }

    /** Stores the record that `getChangedRecord(record, context)` returns. */
    function updateRecord(eventId, getChangedRecord) {
      return updateRecords((records, context) => {
        if (!records.has(eventId)) throw new Error(`No record has eventId "${eventId}"`);
        return [getChangedRecord(records.get(eventId), context)];
      });
    }

    /** Removes the values whose ids `getEventIds(records)` returns, and leaves no tombstone. */
    function removeRecords(getEventIds) {
      return enqueueAction(async () => {
        const eventIds = new Set(getEventIds(getState().records));
        if (eventIds.size === 0) return;

        await storage.removeItems([...eventIds].map((id) => EVENT_KEY_PREFIX + id));
        setState(({ records, unreadableIds }) => ({
          records: new Map([...records].filter(([id]) => !eventIds.has(id))),
          unreadableIds: new Set([...unreadableIds].filter((id) => !eventIds.has(id))),
        }));
      });
    }

    return {
      records: new Map(),
      unreadableIds: new Set(),
      updateRecord,
      updateRecords,
      removeRecords,

      loadEvents: () => enqueueAction(async () => setState(await readRecords(storage))),

      /** Resolves to the new records. */
      addEvents: (inputs, onProgress) =>
        enqueueAction(() => {
          assertEventCapacity(getState().records, inputs.length);
          const context = createContext();
          return writeRecords(inputs, (input) => createRecord(input, context), onProgress);
        }),

      /** With `initialInput`, stores only what differs from it and keeps concurrent changes. */
      editEvent: (eventId, input, initialInput) =>
        updateRecord(eventId, (record, context) => {
          const rebasedInput = initialInput ? rebaseInput(input, initialInput, record) : input;
          return editRecord(record, rebasedInput, context);
        }),

      deleteEvent: (eventId) =>
        updateRecord(eventId, (record, context) => setRecordDeleted(record, true, context)),

      restoreEvent: (eventId) =>
        updateRecord(eventId, (record, context) => setRecordDeleted(record, false, context)),

      eraseEvents: () =>
        removeRecords((records) => [...records.keys(), ...getState().unreadableIds]),
    };
  });
}
