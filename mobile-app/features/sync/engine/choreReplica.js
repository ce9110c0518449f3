import { indexById } from './documentMaps.js';

const VERIFY_DELAY_MS = 2000;

const getRevision = (chore) => chore.revision ?? 0;

/**
 * The newest known server state of one household's chores and of today's completions.
 *
 * A transaction's result and the listener's update arrive in either order. So a result is kept as
 * "confirmed", in front of the listener's copy, until the listener has caught up with it.
 */
export function createChoreReplica({ clock, readChore, isListening, onChange }) {
  let liveChores = {};
  let todayCompletions = {};
  // By id; null means deleted.
  const confirmedChores = new Map();
  // By completion id: { choreId, completion }, where a null completion means undone.
  const confirmedCompletions = new Map();
  let cancelVerification;

  function hasListenerCaughtUp(choreId) {
    const [live, confirmed] = [liveChores[choreId], confirmedChores.get(choreId)];
    return Boolean(live && confirmed) && getRevision(live) >= getRevision(confirmed);
  }

  // The listener omits finished and deleted chores, so for those absence is agreement.
  function differsFromListener(choreId) {
    if (!confirmedChores.has(choreId)) return false;
    const confirmed = confirmedChores.get(choreId);
    return choreId in liveChores || (confirmed !== null && confirmed.status !== 'done');
  }

  function reconcile() {
    for (const choreId of confirmedChores.keys()) {
      if (hasListenerCaughtUp(choreId)) confirmedChores.delete(choreId);
    }
    cancelVerification?.();
    if (confirmedCompletions.size > 0 || [...confirmedChores.keys()].some(differsFromListener)) {
      cancelVerification = clock.schedule(verifyConfirmed, VERIFY_DELAY_MS);
    }
  }

  // A listener may skip a short-lived state altogether, so a lasting difference is read again.
  function verifyConfirmed() {
    if (!isListening()) return;
    for (const [completionId, { choreId }] of confirmedCompletions) {
      if (!differsFromListener(choreId)) confirmedCompletions.delete(completionId);
    }
    [...confirmedChores.keys()].filter(differsFromListener).forEach(refreshChore);
    onChange();
  }

  /** Reads a chore from the server. Resolves to null if it is deleted, undefined if unknown. */
  async function refreshChore(choreId) {
    const confirmedBefore = confirmedChores.get(choreId);
    const chore = await readChore(choreId).catch(() => undefined);
    const isCurrent = chore !== undefined && confirmedChores.get(choreId) === confirmedBefore;
    if (isCurrent) confirmedChores.set(choreId, chore);
    reconcile();
    onChange();
    return chore;
  }

  return {
    refreshChore,
    isConfirmed: (choreId) => confirmedChores.has(choreId),
    getChores: () => ({ ...liveChores, ...Object.fromEntries(confirmedChores) }),

    getCompletions() {
      const entries = [...confirmedCompletions].map(([id, { completion }]) => [id, completion]);
      return { ...todayCompletions, ...Object.fromEntries(entries) };
    },

    setLiveChores(chores) {
      liveChores = indexById(chores);
      reconcile();
    },

    setTodayCompletions(completions) {
      todayCompletions = indexById(completions);
    },

    /** Records what a sent change left on the server. */
    confirmResult(choreId, { chore, createdCompletion, deletedCompletionId }) {
      confirmedChores.set(choreId, chore);
      const completionId = createdCompletion?.id ?? deletedCompletionId;
      if (completionId) {
        confirmedCompletions.set(completionId, { choreId, completion: createdCompletion ?? null });
      }
      reconcile();
    },

    /** Adds finished chores from a listener of their own, unless a newer copy is known. */
    addFinishedChores(chores) {
      for (const chore of chores) {
        const known = confirmedChores.get(chore.id);
        const isNewest = known === undefined || (known && getRevision(known) <= getRevision(chore));
        if (isNewest) confirmedChores.set(chore.id, chore);
      }
      reconcile();
    },

    refreshFinishedChores() {
      for (const [choreId, chore] of confirmedChores) {
        if (chore?.status === 'done') refreshChore(choreId);
      }
    },

    stop: () => cancelVerification?.(),
  };
}
