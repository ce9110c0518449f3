import * as domain from '@twomugs/domain';

import { ALEX, BERLIN, buildFields, HOUSEHOLD_ID, parseZonedTime, SAM } from './fixtures.js';

/** Creates a chore and applies user actions to it through the domain, on a clock set by the test. */
export function createChoreHistory(fieldOverrides, timeZone = BERLIN) {
  let now = parseZonedTime('2027-01-11 10:00', timeZone);
  let changeCount = 0;

  const history = {
    chore: null,
    setTime(text) {
      now = parseZonedTime(text, timeZone);
    },
    apply(request, completion) {
      changeCount += 1;
      const change = { ...request, id: `change-${changeCount}`, createdAt: now.getTime() };
      const context = { userId: ALEX, memberIds: [ALEX, SAM], completion };
      const result = domain.applyChange(history.chore, change, context);
      history.chore = result.chore;
      return result;
    },
    // `seenChore` is the copy on the user's screen, which may be older than the stored one.
    complete: (seenChore = history.chore) =>
      history.apply(domain.requestComplete(seenChore, now, timeZone)),
    skip: (seenChore = history.chore) =>
      history.apply(domain.requestSkip(seenChore, now, timeZone)),
    edit: (updates, seenChore = history.chore) =>
      history.apply(domain.requestEdit(seenChore, { ...seenChore, ...updates }, now, timeZone)),
    catchUp: (seenChore = history.chore) =>
      history.apply(domain.requestCatchUp(seenChore, now, timeZone)),
    pause: () => history.apply(domain.requestPause(history.chore)),
    resume: () => history.apply(domain.requestResume(history.chore, now, timeZone)),
    delete: () => history.apply(domain.requestDelete(history.chore)),
    undo: (completion) => history.apply(domain.requestUndo(history.chore, completion), completion),
  };

  const identity = { id: 'bins', householdId: HOUSEHOLD_ID };
  history.apply(domain.requestCreate(identity, buildFields(fieldOverrides)));
  return history;
}
