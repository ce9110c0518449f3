const REASONS_BY_CODE = {
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  // With email enumeration protection, production reports only the first of these three.
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'other-provider',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-requests',
  'auth/user-disabled': 'user-disabled',
  'auth/user-mismatch': 'user-mismatch',
  'auth/user-token-expired': 'signed-out',
  'auth/operation-not-allowed': 'provider-disabled',
  // The Functions SDK reports a failed request as "internal".
  'functions/internal': 'network',
  'functions/unavailable': 'network',
  'functions/deadline-exceeded': 'network',
};

/** The key under `errors` in the translations that explains an Auth or callable error. */
export function getErrorReason(error) {
  return error.details?.reason ?? REASONS_BY_CODE[error.code] ?? 'unexpected';
}

export function describeError(error, t) {
  return t(`errors.${getErrorReason(error)}`, { message: error.message });
}
