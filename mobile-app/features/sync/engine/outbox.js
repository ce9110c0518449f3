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
  const obsoleteKeys = new Set();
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
      const newItems = changes.map((change) => {
        // Follows `createdAt`, but keeps increasing when the device's clock moves back.
        lastSequence = Math.max(lastSequence + 1, change.createdAt);
        return { ...change, version: FORMAT_VERSION, sequence: lastSequence };
      });
      items = [...items, ...newItems];
      const entries = newItems.map((item) => [keyPrefix + item.id, JSON.stringify(item)]);
      enqueueWrite(() => storage.multiSet(entries));
    },

    /** A key that storage fails to remove is tried again with the next, so none is left behind. */
    async remove(ids) {
      ids.forEach((id) => obsoleteKeys.add(keyPrefix + id));
      items = items.filter((item) => !ids.includes(item.id));
      const keys = [...obsoleteKeys];
      const wasRemoved = await enqueueWrite(() => storage.multiRemove(keys));
      if (wasRemoved) keys.forEach((key) => obsoleteKeys.delete(key));
    },

    async removeUnreadable() {
      if (await enqueueWrite(() => storage.multiRemove(unreadableKeys))) unreadableKeys = [];
    },
  };
}
