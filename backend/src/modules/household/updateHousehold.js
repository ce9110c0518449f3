import { getHouseholdPath } from '@twomugs/domain';

import { createInputError } from '../../shared/callableErrors.js';
import { parseHouseholdName, parseTimeZone } from '../../shared/input.js';
import { requireHousehold } from './membership.js';

// The client SDK encodes an undefined property as null.
const isProvided = (value) => value !== undefined && value !== null;

export function updateHousehold({ firestore }, userId, input) {
  const updates = {
    ...(isProvided(input.name) && { name: parseHouseholdName(input) }),
    ...(isProvided(input.timezone) && { timezone: parseTimeZone(input) }),
  };
  if (Object.keys(updates).length === 0) throw createInputError('name or timezone', 'provided');

  return firestore.runTransaction(async (transaction) => {
    const household = await requireHousehold(firestore, userId, transaction);
    transaction.update(firestore.doc(getHouseholdPath(household.id)), updates);
  });
}
