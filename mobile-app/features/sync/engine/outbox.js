import { getOutboxKeyPrefix, readEntries } from './storageKeys.js';

const FORMAT_VERSION = 1;
const PAYLOAD_CHECKS = {
  create: (payload) => payload.choreId && payload.fields,
  update: (payload) => payload.settings || (payload.choreId && (payload.fields || payload.status)),
  delete: (payload) => payload.choreId,
  complete: (payload) => payload.choreId && payload.occurrenceDate,
  undo: (payload) => payload.choreId && payload.completion,
};

function isReadable(item) {
  const hasEnvelope = item?.version === FORMAT_VERSION && item.id && item.path && item.payload;
  return Boolean(hasEnvelope && PAYLOAD_CHECKS[item.op]?.(item.payload));
}

/** One user's unsent changes, in order, each under its own storage key. */
export function createOutbox({ userId, storage, onStorageError }) {
  const keyPrefix = getOutboxKeyPrefix(userId);
  let items = [];
  let unreadableKeys = [];
  let lastSequence = 0;
  let lastWrite = Promise.resolve(true);

  // Serial, so that a kill never leaves a later item stored without an earlier one.
  function enqueueWrite(writeStorage) {
    lastWrite = lastWrite.then(async () => {
      try {
        await writeStorage();
        return true;
      } catch (error) {
        onStorageError(error);
        return false;
      }
    });
    return lastWrite;
  }

  return {
    getItems: () => items,
    getUnreadableCount: () => unreadableKeys.length,
    waitForWrites: () => lastWrite,

    async load() {
      const entries = await readEntries(storage, keyPrefix);
      unreadableKeys = entries.filter(([, item]) => !isReadable(item)).map(([key]) => key);
      items = entries
        .map(([, item]) => item)
        .filter(isReadable)
        .sort((first, second) => first.sequence - second.sequence);
      lastSequence = items.at(-1)?.sequence ?? 0;
    },

    /** The changes take effect at once. If storage fails, they are still sent from memory. */
    add(changes) {
      // `createdAt` cannot order the items, because the device's clock can move back.
      const newItems = changes.map((change, index) => ({
        ...change,
        version: FORMAT_VERSION,
        sequence: lastSequence + index + 1,
      }));
      lastSequence += newItems.length;
      items = [...items, ...newItems];
      const entries = newItems.map((item) => [keyPrefix + item.id, JSON.stringify(item)]);
      enqueueWrite(() => storage.multiSet(entries));
    },

    /** Resolves to false, and keeps the items, if storage fails. */
    async remove(ids) {
      const wasRemoved = await enqueueWrite(() =>
        storage.multiRemove(ids.map((id) => keyPrefix + id)),
      );
      if (wasRemoved) items = items.filter((item) => !ids.includes(item.id));
      return wasRemoved;
    },

    async removeUnreadable() {
      if (await enqueueWrite(() => storage.multiRemove(unreadableKeys))) unreadableKeys = [];
    },
  };
}
