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

function ignoreMissingLogin(error) {
  const isMissing =
    error.code === 'auth/user-not-found' || error.details?.reason === 'account-deleted';
  if (!isMissing) throw error;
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
      sendPasswordResetEmail(auth, email.trim()).catch(ignoreMissingLogin),
    signInWithCredential: (credential) => signInWithCredential(auth, credential),
    signOut: () => signOut(auth),

    /** Renews the login with a password or a social provider's credential. */
    reauthenticate({ password, credential }) {
      const user = auth.currentUser;
      return reauthenticateWithCredential(
        user,
        credential ?? EmailAuthProvider.credential(user.email, password),
      );
    },

    /** Needs a recent login. An account that is already gone counts as deleted. */
    async deleteAccount() {
      await callBackend('deleteAccount').catch(ignoreMissingLogin);
      // The backend has deleted the login by now, so a failure here changes nothing.
      if (auth.currentUser) await deleteUser(auth.currentUser).catch(() => {});
      await signOut(auth);
    },
  };
}
