import { getChorePath } from '@twomugs/domain';

import { queryCompletions, queryFinishedChores } from './queries.js';

/** Listeners that run only while a screen needs them. Each method returns its stop function. */
export function createScreenListeners({ gateway, replica, onChange }) {
  const ignoreCached =
    (onResult) =>
    (result, { fromCache }) => {
      if (!fromCache) onResult(result);
    };

  function addFinishedChores(chores) {
    replica.getChoreReplica().addFinishedChores(chores);
    onChange();
  }

  return {
    /** Keeps one chore in the view after it is finished, and marks it when it is deleted. */
    watchChore({ householdId, choreId }, onResult, onError) {
      const handleChore = ignoreCached((chore) => {
        // "Missing" may predate this device's own create, so it is confirmed by a read.
        if (!chore) replica.getChoreReplica().refreshChore(choreId);
        else if (chore.status === 'done') addFinishedChores([chore]);
        onResult(chore);
      });
      return gateway.watchDocument(getChorePath(householdId, choreId), handleChore, onError);
    },

    watchFinishedChores({ householdId, maxCount }, onResult, onError) {
      const handleChores = ignoreCached((chores) => {
        addFinishedChores(chores);
        onResult(chores);
      });
      return gateway.watchQuery(queryFinishedChores(householdId, maxCount), handleChores, onError);
    },

    watchCompletions({ householdId, ...criteria }, onResult, onError) {
      return gateway.watchQuery(
        queryCompletions(householdId, criteria),
        ignoreCached(onResult),
        onError,
      );
    },
  };
}
