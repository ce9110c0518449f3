export { planReminder } from './choreReminder.js';
export { planDigest } from './dailyDigest.js';
export { announceCompletion, sendDueMessages } from './dispatchMessages.js';
export { planHouseholdMessages } from './planHouseholdMessages.js';
export { registerPushToken, unregisterPushToken } from './pushTokens.js';
