import {
  getChorePath,
  getDayStart,
  getHouseholdPath,
  getUserPath,
  getZonedDate,
  isTimeZone,
} from '@twomugs/domain';

import { createChoreReplica } from './choreReplica.js';
import { createListenerSet } from './listenerSet.js';
import { listChoreActivities, listCompletionActivities, listRemoved } from './partnerActivity.js';
import { queryCompletions, queryFinishedChores, queryLiveChores } from './queries.js';

const NO_HOUSEHOLD = { household: null, hasLoadedChores: false, hasFinishedChores: false };
export const EMPTY_SUMMARY = { hasLoadedUser: false, user: null, ...NO_HOUSEHOLD };

/** Follows what the server holds for one user: their document, household, chores and today. */
export function createServerReplica(options) {
  const { userId, gateway, clock, hasPendingChange } = options;
  const { onChange, onHouseholdId, onActivities } = options;
  const listeners = createListenerSet({ gateway, onChange });
  let summary = EMPTY_SUMMARY;
  let choreReplica = createHouseholdChores();
  let isRunning = false;

  const getHouseholdId = () => summary.user?.householdId ?? null;
  const getPartnerId = () => summary.household?.memberIds.find((id) => id !== userId);

  function createHouseholdChores() {
    return createChoreReplica({
      clock,
      onChange,
      isListening: () => isRunning && listeners.isCurrent(),
      readChore: (choreId) =>
        gateway.runTransaction((transaction) =>
          transaction.get(getChorePath(getHouseholdId(), choreId)),
        ),
    });
  }

  function updateSummary(updates) {
    summary = { ...summary, ...updates };
    updateListeners();
  }

  function handleUser(user) {
    const hasChangedHousehold = (user?.householdId ?? null) !== getHouseholdId();
    if (hasChangedHousehold) {
      choreReplica.stop();
      choreReplica = createHouseholdChores();
    }
    updateSummary({ user, hasLoadedUser: true, ...(hasChangedHousehold && NO_HOUSEHOLD) });
    onHouseholdId(getHouseholdId());
  }

  function handleHousehold(household, previous) {
    updateSummary({ household });
    if (!household || !previous || household.memberIds.length === previous.memberIds.length) return;
    onActivities([{ action: getPartnerId() ? 'join' : 'leave' }]);
  }

  // A chore that left the listener is either finished or deleted; only a read tells which.
  async function reportIfDeleted({ id, title }) {
    if (hasPendingChange(id) || choreReplica.isConfirmed(id)) return;
    if ((await choreReplica.refreshChore(id)) === null) onActivities([{ action: 'delete', title }]);
  }

  function handleLiveChores(chores, previous) {
    choreReplica.setLiveChores(chores);
    updateSummary({ hasLoadedChores: true });
    if (!previous) return;
    onActivities(listChoreActivities(previous, chores, getPartnerId()));
    listRemoved(previous, chores).forEach(reportIfDeleted);
  }

  function handleFinished(chores) {
    if (chores.length === 0) choreReplica.refreshFinishedChores();
    updateSummary({ hasFinishedChores: chores.length > 0 });
  }

  function handleTodayCompletions(completions, previous) {
    choreReplica.setTodayCompletions(completions);
    if (previous) onActivities(listCompletionActivities(previous, completions, getPartnerId()));
  }

  function listTargets() {
    const targets = [{ path: getUserPath(userId), onResult: handleUser }];
    const householdId = getHouseholdId();
    if (!householdId) return targets;

    targets.push(
      { path: getHouseholdPath(householdId), onResult: handleHousehold },
      { query: queryFinishedChores(householdId, 1), onResult: handleFinished },
      { query: queryLiveChores(householdId), onResult: handleLiveChores },
    );
    const timezone = summary.household?.timezone;
    if (!isTimeZone(timezone)) return targets;

    const since = getDayStart(getZonedDate(clock.now(), timezone), timezone);
    return [
      ...targets,
      { query: queryCompletions(householdId, { since }), onResult: handleTodayCompletions },
    ];
  }

  function updateListeners() {
    listeners.setTargets(isRunning ? listTargets() : []);
  }

  return {
    updateListeners,
    restartListeners: listeners.restart,
    isWaiting: listeners.isWaiting,
    hasListenerError: listeners.hasFailure,
    getSummary: () => summary,
    getChoreReplica: () => choreReplica,
    getSnapshot: () => ({
      ...summary,
      chores: choreReplica.getChores(),
      completions: choreReplica.getCompletions(),
    }),

    start(storedSnapshot) {
      if (storedSnapshot) {
        summary = storedSnapshot.summary;
        choreReplica.setLiveChores(storedSnapshot.chores);
        choreReplica.setTodayCompletions(storedSnapshot.completions);
      }
      isRunning = true;
      updateListeners();
    },

    stop() {
      isRunning = false;
      choreReplica.stop();
      updateListeners();
    },

    confirmChange({ payload }, result) {
      if (payload.settings) {
        if (summary.user) updateSummary({ user: { ...summary.user, ...payload.settings } });
      } else if (payload.householdId === getHouseholdId()) {
        choreReplica.confirmResult(payload.choreId, result);
      }
    },
  };
}
