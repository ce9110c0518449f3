import { validateDisplayName } from '@twomugs/domain';

/** The provider's first name, or the first word of the email address. Empty if neither is valid. */
export function suggestDisplayName({ displayName, email }) {
  const [firstWord] = (displayName || email || '').trim().split(/[\s._+@\d]/);
  const name = firstWord.charAt(0).toUpperCase() + firstWord.slice(1).replace(/-$/, '');
  return validateDisplayName(name) ? '' : name;
}
