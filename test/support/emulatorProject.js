import { randomUUID } from 'node:crypto';

import { createServices } from '@twomugs/backend/createServices';
import { deleteApp, initializeApp } from 'firebase-admin/app';

import { connectAdminSdkToEmulators } from '../../dev/launcher/environment.js';

/** Backend services on an emulator project. A new project is empty and has no triggers attached. */
export function connectToProject(projectId = `demo-${randomUUID().slice(0, 13)}`) {
  connectAdminSdkToEmulators();
  const firebaseApp = initializeApp({ projectId }, randomUUID());
  return { ...createServices(firebaseApp, null), projectId, close: () => deleteApp(firebaseApp) };
}
