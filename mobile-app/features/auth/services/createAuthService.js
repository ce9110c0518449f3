import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

/** @typedef {{ id: string, email?: string, displayName?: string, providerIds: string[] }} Account */

const LAST_USER_ID_KEY = 'twomugs/lastUserId';

function toAccount({ uid, email, displayName, providerData }) {
  return {
    id: uid,
    email,
    displayName,
    providerIds: providerData.map(({ providerId }) => providerId),
  };
}

function ignoreUnknownEmail(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

/** Asks the server about a login. If it no longer exists, Auth also signs out. */
async function isLoginMissing(user) {
  try {
    await user.reload();
    return false;
  } catch (error) {
    return ['auth/user-not-found', 'auth/user-token-expired'].includes(error.code);
  }
}

export function createAuthService({ auth, storage, callBackend }) {
  return {
    /**
     * Reports the last user first, because Auth stays silent until a network request succeeds or
     * times out, and the stored list should open without waiting for that.
     *
     * @param {(account: Account | null) => Promise<void>} handleAccount
     */
    async watchAccount(handleAccount) {
      const lastUserId = await storage.getItem(LAST_USER_ID_KEY);
      if (lastUserId) handleAccount({ id: lastUserId, providerIds: [] });

      onAuthStateChanged(auth, async (user) => {
        await handleAccount(user && toAccount(user));
        await (user
          ? storage.setItem(LAST_USER_ID_KEY, user.uid)
          : storage.removeItem(LAST_USER_ID_KEY));
      });
    },

    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email.trim(), password),
    createAccount: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email.trim(), password),
    // An unknown address succeeds too, so that the form does not reveal who has an account.
    resetPassword: ({ email }) =>
      sendPasswordResetEmail(auth, email.trim()).catch(ignoreUnknownEmail),
    signInWithCredential: (credential) => signInWithCredential(auth, credential),
    signOut: () => signOut(auth),

    /** Renews the login with a password or a social provider's credential. */
    async reauthenticate({ password, credential }) {
      const user = auth.currentUser;
      try {
        await reauthenticateWithCredential(
          user,
          credential ?? EmailAuthProvider.credential(user.email, password),
        );
      } catch (error) {
        // A deleted login fails like a wrong password; this check returns its user to Welcome.
        await isLoginMissing(user);
        throw error;
      }
    },

    /** Needs a recent login. One that is already gone counts as deleted, even if a reply was lost. */
    async deleteAccount() {
      const user = auth.currentUser;
      try {
        await callBackend('deleteAccount');
      } catch (error) {
        if (!(await isLoginMissing(user))) throw error;
      }
      // The backend has deleted the login by now, so a failure here changes nothing.
      await deleteUser(user).catch(() => {});
      await signOut(auth);
    },
  };
}
