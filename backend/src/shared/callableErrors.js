import { HttpsError } from 'firebase-functions/https';

// The app translates `details.reason`; keep these keys stable.
const CALLABLE_ERRORS = {
  'signed-out': ['unauthenticated', 'Sign in first'],
  'account-deleted': ['unauthenticated', 'This account has been deleted'],
  'no-household': ['failed-precondition', 'Create or join a household first'],
  'code-not-found': ['not-found', 'Code not found'],
  'code-expired': ['failed-precondition', 'Code expired'],
  'household-full': ['failed-precondition', 'Household already has two members'],
  'own-code': ['failed-precondition', 'This is your own code. Share it with your partner'],
  'already-paired': ['failed-precondition', 'Leave your household before joining another'],
  'too-many-attempts': ['resource-exhausted', 'Too many wrong codes. Try again in an hour'],
};

export function createCallableError(reason) {
  const [code, message] = CALLABLE_ERRORS[reason];
  return new HttpsError(code, message, { reason });
}

export function createInputError(field, requirement) {
  const details = { reason: 'invalid-input', field };
  return new HttpsError('invalid-argument', `${field} must be ${requirement}`, details);
}
