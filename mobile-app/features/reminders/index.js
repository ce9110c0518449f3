export { usePushMessages } from './hooks/usePushMessages.js';
export { usePushRegistration } from './hooks/usePushRegistration.js';
export { remindersSlice, selectPushStatus } from './remindersSlice.js';
export { createRemindersService } from './services/remindersService.js';
