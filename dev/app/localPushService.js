import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';

import {
  EMULATOR_PORTS,
  PUSH_MESSAGES,
  PUSH_PERMISSION_KEY,
  PUSH_PROJECT_ID,
} from '../addresses.js';

/**
 * Delivers what the local PushSender records. The token lives in memory.
 *
 * @returns {import('@twomugs/mobile-app/shared/services/interfaces.js').PushService}
 */
export function createLocalPushService({ host, storage, createId }) {
  const firestore = getFirestore(initializeApp({ projectId: PUSH_PROJECT_ID }, 'push'));
  connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore, { mockUserToken: 'owner' });
  const handlers = new Set();
  let registration = null;

  function deliverMessages(snapshot) {
    for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
      handlers.forEach((handler) => handler({ ...doc.get('message'), wasPressed: false }));
    }
  }

  function createRegistration() {
    const token = createId();
    const ownMessages = query(collection(firestore, PUSH_MESSAGES), where('token', '==', token));
    return { token, stopListening: onSnapshot(ownMessages, deliverMessages) };
  }

  return {
    requestPermission: async () => (await storage.getItem(PUSH_PERMISSION_KEY)) ?? 'granted',
    // Acts as if the user allowed notifications there.
    openSystemSettings: () => storage.removeItem(PUSH_PERMISSION_KEY),

    async getToken() {
      registration ??= createRegistration();
      return registration.token;
    },

    async unregister() {
      registration?.stopListening();
      registration = null;
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
