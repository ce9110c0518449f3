const REGISTRATION_KEY = 'twomugs/pushRegistration';

/** Keeps this device's push token registered to the signed-in user, and to nobody else. */
export function createRemindersService({ push, storage, callBackend }) {
  let pendingInvalidation = null;

  const readRegistration = async () => JSON.parse(await storage.getItem(REGISTRATION_KEY));

  async function invalidateToken() {
    await push.unregister();
    await storage.removeItem(REGISTRATION_KEY);
  }

  /** Invalidates a token registered to anyone but `userId`. This needs the network. */
  async function invalidateFormerToken(userId) {
    const registration = await readRegistration();
    if (!registration || registration.userId === userId) return;
    pendingInvalidation ??= invalidateToken().finally(() => {
      pendingInvalidation = null;
    });
    await pendingInvalidation;
  }

  return {
    invalidateFormerToken,

    async registerDevice(userId) {
      await invalidateFormerToken(userId);
      const token = await push.getToken();
      await storage.setItem(REGISTRATION_KEY, JSON.stringify({ userId, token }));
      await callBackend('registerPushToken', { token });
    },

    async removeTokenFromServer() {
      const registration = await readRegistration();
      if (registration) await callBackend('unregisterPushToken', { token: registration.token });
    },
  };
}
