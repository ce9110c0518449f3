import { PUSH_MESSAGES } from '../addresses.js';

/**
 * Records each message in a list that the local PushService listens to.
 *
 * @returns {import('../../backend/src/shared/services.js').PushSender}
 */
export function createLocalPushSender(pushFirestore) {
  return {
    async send(token, message) {
      await pushFirestore.collection(PUSH_MESSAGES).add({ token, message });
      return 'sent';
    },
  };
}
