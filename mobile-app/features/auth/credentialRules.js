export const MIN_PASSWORD_LENGTH = 6;

export function validateEmail(email) {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim()) ? null : { type: 'invalidEmail' };
}

export function validatePassword(password) {
  return password === '' ? { type: 'required' } : null;
}

export function validateNewPassword(password) {
  return password.length < MIN_PASSWORD_LENGTH
    ? { type: 'tooShort', min: MIN_PASSWORD_LENGTH }
    : null;
}
