import { initializeApp } from 'firebase-admin/app';

import { createBackend } from './createBackend.js';
import { createServices } from './createServices.js';

/**
 * The one place to hand in a push vendor; see docs/deploying.md.
 *
 * @type {import('../shared/services.js').PushSender | null}
 */
const pushSender = null;

export const {
  createHousehold,
  joinHousehold,
  regenerateInvite,
  updateHousehold,
  leaveHousehold,
  registerPushToken,
  unregisterPushToken,
  deleteAccount,
  onUserWrite,
  onHouseholdWrite,
  onChoreWrite,
  onCompletionCreate,
  sendDueMessages,
  resumeInterruptedJobs,
} = createBackend(createServices(initializeApp(), pushSender));
