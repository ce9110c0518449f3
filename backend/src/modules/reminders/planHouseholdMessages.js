import { queryActiveChores } from '../household/index.js';
import { planReminder } from './choreReminder.js';
import { planDigest } from './dailyDigest.js';

/** Plans every digest and reminder of a household again, after its time zone changed. */
export async function planHouseholdMessages(services, { household, eventTime }) {
  for (const userId of household.memberIds) await planDigest(services, { userId, eventTime });

  const chores = await queryActiveChores(services.firestore, household.id).select('reminder').get();
  for (const chore of chores.docs.filter((snapshot) => snapshot.get('reminder') !== 'off')) {
    await planReminder(services, { householdId: household.id, choreId: chore.id, eventTime });
  }
}
