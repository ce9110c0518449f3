const UNREGISTER_TIMEOUT_MS = 3000;

/** @param {import('../../../shared/services/interfaces.js').PushService} push */
export function createRemindersService(push, callBackend) {
  let token = null;

  return {
    async registerDevice() {
      token = await push.getToken();
      await callBackend('registerPushToken', { token });
    },

    /** Never rejects, because signing out must work offline. Either step alone stops the messages. */
    async unregisterDevice() {
      push.unregister().catch(() => {});
      if (token)
        await callBackend('unregisterPushToken', { token }, UNREGISTER_TIMEOUT_MS).catch(() => {});
      token = null;
    },
  };
}
