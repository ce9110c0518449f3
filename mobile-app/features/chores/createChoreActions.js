import * as domain from '@twomugs/domain';

import { playHaptic } from '../../shared/services/playHaptic.js';

/** Everything that a user can do to a chore, each with its haptic and toast. */
export function createChoreActions({ engine, clock, toasts, createId, t, formatters }) {
  const getHousehold = () => engine.getView().household;
  const getToday = () => domain.getZonedDate(clock.now(), getHousehold().timezone);
  const formatDueDate = (date) => formatters.formatRelativeDate(date, getToday());

  function submitRequests(createRequest, chores) {
    const now = clock.now();
    return engine.submit(chores.map((chore) => createRequest(chore, now, getHousehold().timezone)));
  }

  function undoCompletions(completions) {
    const requests = [];
    for (const completion of completions) {
      const chore = engine.getView().chores[completion.choreId];
      const conflictReason = chore ? domain.findUndoConflict(chore, completion) : 'deleted';
      if (conflictReason) {
        const message = t(`sync.undoConflict.${conflictReason}`);
        toasts.show({ id: completion.id, tone: 'info', title: completion.choreTitle, message });
      } else {
        requests.push(domain.requestUndo(chore, completion));
      }
    }
    engine.submit(requests);
  }

  /** Submits one completion per chore, and offers a single Undo for all of them. */
  function submitWithUndo(createRequest, chores) {
    playHaptic('complete');
    const changeIds = submitRequests(createRequest, chores);
    // A change that conflicts has no completion; the sender reports the reason.
    const completions = changeIds.map((id) => engine.getView().completions[id]).filter(Boolean);
    if (completions.length === 0) return;

    toasts.show({
      ...describeResult(completions),
      // A notice about one change replaces the entry with that change's id.
      id: changeIds.join(),
      tone: 'success',
      durationMs: domain.UNDO_WINDOW_MS,
      action: { label: t('chores.undo'), onPress: () => undoCompletions(completions) },
    });
  }

  function describeResult(completions) {
    if (completions.length > 1)
      return { message: t('chores.caughtUpCount', { count: completions.length }) };

    const [completion] = completions;
    const outcome = t(`chores.outcome.${domain.getCompletionAction(completion)}`);
    const { status, nextDue } = completion.after;
    const message =
      status === 'done'
        ? outcome
        : t('chores.outcomeAndNext', { outcome, date: formatDueDate(nextDue) });
    return { title: completion.choreTitle, message };
  }

  return {
    completeChore: (chore) => submitWithUndo(domain.requestComplete, [chore]),
    skipChore: (chore) => submitWithUndo(domain.requestSkip, [chore]),
    catchUpChores: (chores) => submitWithUndo(domain.requestCatchUp, chores),
    undoCompletion: (completion) => undoCompletions([completion]),
    pauseChore: (chore) => submitRequests(domain.requestPause, [chore]),
    resumeChore: (chore) => submitRequests(domain.requestResume, [chore]),

    createChore(values) {
      playHaptic('save');
      engine.submit([
        domain.requestCreate({ id: createId(), householdId: getHousehold().id }, values),
      ]);
    },

    editChore(chore, values) {
      playHaptic('save');
      engine.submit([domain.requestEdit(chore, values, clock.now(), getHousehold().timezone)]);
    },

    deleteChore(chore) {
      playHaptic('delete');
      submitRequests(domain.requestDelete, [chore]);
    },
  };
}
