import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/addresses.js';

/** The client SDK on the emulator, signed in as `userId` and subject to the rules. */
export function connectClientFirestore(projectId, userId) {
  setLogLevel('silent');
  const firebaseApp = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(firebaseApp);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
    mockUserToken: { sub: userId },
  });
  return { firestore, close: () => deleteApp(firebaseApp) };
}
