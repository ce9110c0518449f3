import { setTimeout as sleep } from 'node:timers/promises';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

/** @returns {import('../shared/services.js').BackendServices} */
export function createServices(firebaseApp, pushSender) {
  return {
    auth: getAuth(firebaseApp),
    firestore: getFirestore(firebaseApp),
    clock: { now: Date.now, sleep },
    logger,
    pushSender,
  };
}
