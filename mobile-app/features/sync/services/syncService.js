import { getSnapshotKeyPrefix, getUserKeyPrefix, removeEntries } from '../engine/storageKeys.js';
import { createSyncEngine, EMPTY_VIEW } from '../engine/syncEngine.js';

/** Runs one sync engine, for whoever is signed in. Takes the engine's options but `userId`. */
export function createSyncService(engineOptions) {
  const { storage, onView, onNotice } = engineOptions;
  let currentUserId = null;
  let engine = null;
  let lastCleanup = Promise.resolve();

  // The outbox stays, to be sent when that user signs in again.
  async function endSession(userId, userEngine) {
    await userEngine.stop();
    await removeEntries(storage, getSnapshotKeyPrefix(userId)).catch(() =>
      onNotice({ type: 'storageFailed' }),
    );
  }

  async function switchUser(userId) {
    if (userId === currentUserId) return lastCleanup;
    if (engine) lastCleanup = endSession(currentUserId, engine);
    const newEngine = userId && createSyncEngine({ ...engineOptions, userId });
    currentUserId = userId;
    engine = newEngine;
    onView(EMPTY_VIEW);

    await lastCleanup;
    return newEngine?.start();
  }

  return {
    switchUser,
    getEngine: () => engine,

    /** Removes everything that this device stores for a user, the outbox included. */
    async eraseUser(userId) {
      await switchUser(null);
      await removeEntries(storage, getUserKeyPrefix(userId));
    },
  };
}
