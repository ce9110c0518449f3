import { httpsCallable } from 'firebase/functions';

// Matches the functions' own timeout; deleting years of history outlasts the default 70 s.
const DEFAULT_TIMEOUT_MS = 300_000;

/** @returns {(name: string, input?: object, timeout?: number) => Promise<any>} */
export function createBackendClient({ functions, auth }) {
  return async function callBackend(name, input, timeout = DEFAULT_TIMEOUT_MS) {
    try {
      return (await httpsCallable(functions, name, { timeout })(input)).data;
    } catch (error) {
      // Reloading a deleted or disabled user makes Auth sign out, which returns to Welcome.
      if (error.code === 'functions/unauthenticated') auth.currentUser?.reload().catch(() => {});
      throw error;
    }
  };
}
