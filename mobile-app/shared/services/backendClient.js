import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30_000;
// Moving or deleting years of history gets the functions' whole timeout. Sign-out barely waits.
const TIMEOUTS_MS = {
  joinHousehold: 300_000,
  leaveHousehold: 300_000,
  deleteAccount: 300_000,
  unregisterPushToken: 5000,
};

/** @returns {(name: string, input?: object) => Promise<any>} */
export function createBackendClient({ functions, auth }) {
  return async function callBackend(name, input) {
    const timeout = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
    try {
      return (await httpsCallable(functions, name, { timeout })(input)).data;
    } catch (error) {
      // Reloading a deleted or disabled user makes Auth sign out, which returns to Welcome.
      if (error.code === 'functions/unauthenticated') auth.currentUser?.reload().catch(() => {});
      throw error;
    }
  };
}
