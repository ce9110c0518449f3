import { createBackend } from '@twomugs/backend/createBackend';

import { createDevServices } from './createDevServices.js';

// The two scheduled functions are omitted: dev/start.js runs their handlers on a timer.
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
} = createBackend(createDevServices());
