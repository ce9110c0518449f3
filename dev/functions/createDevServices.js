import { createServices } from '@twomugs/backend/createServices';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID, PUSH_PROJECT_ID } from '../addresses.js';
import { createLocalPushSender } from './localPushSender.js';

export function createDevServices() {
  const pushFirestore = getFirestore(initializeApp({ projectId: PUSH_PROJECT_ID }, 'push'));
  const firebaseApp = initializeApp({ projectId: PROJECT_ID });
  return createServices(firebaseApp, createLocalPushSender(pushFirestore));
}
