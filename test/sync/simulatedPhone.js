import { createSyncEngine } from '../../mobile-app/features/sync/engine/syncEngine.js';
import { BERLIN } from '../support/fixtures.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { createUnreliableGateway } from './unreliableGateway.js';

/** The real sync engine on a device whose network, storage and process a test controls. */
export function createSimulatedPhone({ userId, gateway, clock }) {
  let appProcess;
  let idCount = 0;

  const phone = {
    userId,
    engine: null,
    storedEntries: new Map(),
    views: [],
    notices: [],
    committedWrites: [],
    queuedWriteCount: 0,

    hasNetwork: true,
    isReachable: true,
    failingStorageOperation: null,
    lostReplyCount: 0,
    getLatencyMs: () => 20,
    getListenerLatencyMs: () => 30,
    getStorageLatencyMs: () => 1,
    getMergedResultCount: () => 1,

    getView: () => phone.engine.getView(),
    getChore: (choreId = 'bins') => phone.getView().chores[choreId],
    listNotices: (type) => phone.notices.filter((notice) => notice.type === type),

    /** Submits `createRequest(chore, now, timeZone)`. Returns the change's id. */
    submit(createRequest, choreId) {
      const request = createRequest(phone.getChore(choreId), clock.now(), BERLIN);
      return phone.engine.submit([request])[0];
    },

    setOnline(isOnline) {
      phone.hasNetwork = isOnline;
      phone.isReachable = isOnline;
      appProcess.onConnectivity?.(isOnline);
    },

    /** Kills the app without letting it finish any write. */
    kill() {
      appProcess.isAlive = false;
      phone.engine.stop();
    },

    restart() {
      phone.kill();
      return phone.start();
    },

    start() {
      const ownProcess = { isAlive: true };
      appProcess = ownProcess;
      const wait = (delayMs) =>
        new Promise((resolve) => clock.schedule(() => ownProcess.isAlive && resolve(), delayMs));

      async function beforeStorageWrite(operation) {
        await wait(phone.getStorageLatencyMs());
        if (operation === phone.failingStorageOperation) throw new Error('Storage is full');
      }

      phone.engine = createSyncEngine({
        userId,
        clock,
        gateway: createUnreliableGateway(gateway, phone, wait),
        storage: createMemoryStorage(phone.storedEntries, beforeStorageWrite),
        connectivity: {
          subscribe(listener) {
            ownProcess.onConnectivity = listener;
            listener(phone.hasNetwork);
            return () => delete ownProcess.onConnectivity;
          },
        },
        createId() {
          idCount += 1;
          return `${userId}-${idCount}`;
        },
        onView: (view) => phone.views.push(view),
        onNotice: (notice) => phone.notices.push(notice),
      });
      return phone.engine.start();
    },
  };
  return phone;
}
