import isEqual from 'fast-deep-equal';

import { getSnapshotKeyPrefix, readEntries } from './storageKeys.js';

const FORMAT_VERSION = 1;

/**
 * Stores the last server snapshot, since Firestore's cache on a phone lives in memory only. Each
 * document has its own key, so a save costs the same with 500 chores as with 30.
 */
export function createSnapshotStore({ userId, storage, onStorageError }) {
  const keyPrefix = getSnapshotKeyPrefix(userId);
  const summaryKey = `${keyPrefix}summary`;
  const choreKeyPrefix = `${keyPrefix}chores/`;
  const completionKeyPrefix = `${keyPrefix}completions/`;
  let storedValues = new Map();
  let lastSave = Promise.resolve();

  function toValuesByKey({ chores, completions, ...summary }) {
    const liveChores = Object.values(chores).filter((chore) => chore && chore.status !== 'done');
    const existingCompletions = Object.values(completions).filter(Boolean);
    return new Map([
      ...liveChores.map((chore) => [choreKeyPrefix + chore.id, chore]),
      ...existingCompletions.map((completion) => [completionKeyPrefix + completion.id, completion]),
      [summaryKey, summary],
    ]);
  }

  async function writeDifferences(snapshot) {
    const values = toValuesByKey(snapshot);
    const removedKeys = [...storedValues.keys()].filter((key) => !values.has(key));
    const changedEntries = [...values]
      .filter(([key, value]) => !isEqual(storedValues.get(key), value))
      .map(([key, value]) => [key, JSON.stringify({ version: FORMAT_VERSION, value })]);

    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    removedKeys.forEach((key) => storedValues.delete(key));
    if (changedEntries.length > 0) await storage.multiSet(changedEntries);
    storedValues = values;
  }

  return {
    /** Resolves to null if nothing is stored. An unreadable entry is left for the server to replace. */
    async load() {
      const entries = await readEntries(storage, keyPrefix);
      storedValues = new Map(
        entries.map(([key, entry]) => [
          key,
          entry?.version === FORMAT_VERSION ? entry.value : null,
        ]),
      );
      const listValues = (prefix) =>
        [...storedValues]
          .filter(([key, value]) => value && key.startsWith(prefix))
          .map(([, value]) => value);

      const summary = storedValues.get(summaryKey);
      if (!summary) return null;
      return {
        summary,
        chores: listValues(choreKeyPrefix),
        completions: listValues(completionKeyPrefix),
      };
    },

    save(snapshot) {
      lastSave = lastSave.then(() => writeDifferences(snapshot)).catch(onStorageError);
    },

    waitForWrites: () => lastSave,
  };
}
