import * as account from '../modules/account/index.js';
import * as household from '../modules/household/index.js';
import * as reminders from '../modules/reminders/index.js';

const hasReminder = (chore) => Boolean(chore) && chore.reminder !== 'off';

/**
 * Binds the modules to their services. The result knows nothing of Cloud Functions, so tests and
 * the dev scheduler call it directly.
 *
 * @param {import('../shared/services.js').BackendServices} services
 */
export function createHandlers(services) {
  function createCallable(handleCall, { isAllowedWhileDeleting = false } = {}) {
    return async (userId, input) => {
      await account.verifyCaller(services, userId, { isAllowedWhileDeleting });
      return handleCall(services, userId, input ?? {});
    };
  }

  return {
    callables: {
      createHousehold: createCallable(household.createHousehold),
      joinHousehold: createCallable(household.joinHousehold),
      regenerateInvite: createCallable(household.regenerateInvite),
      updateHousehold: createCallable(household.updateHousehold),
      leaveHousehold: createCallable(household.leaveHousehold),
      registerPushToken: createCallable(reminders.registerPushToken),
      unregisterPushToken: createCallable(reminders.unregisterPushToken),
      deleteAccount: createCallable(account.deleteAccount, { isAllowedWhileDeleting: true }),
    },

    async handleUserWrite(event) {
      await household.copyMemberName(services, event.userId);
      await reminders.planDigest(services, event);
    },

    async handleHouseholdWrite({ before, after, eventTime }) {
      if (!before || !after || before.timezone === after.timezone) return;
      await reminders.planHouseholdMessages(services, { household: after, eventTime });
    },

    async handleChoreWrite(event) {
      if (hasReminder(event.before) || hasReminder(event.after)) {
        await reminders.planReminder(services, event);
      }
      await household.recordOverdueChoreChange(services, event);
      await household.updateChoreLimitFlag(services, event);
    },

    async handleCompletionCreate(completion, eventTime) {
      await household.recordLateCompletion(services, { completion, eventTime });
      await reminders.announceCompletion(services, { completion, eventTime });
    },

    sendDueMessages: () => reminders.sendDueMessages(services),

    async resumeInterruptedJobs() {
      await household.resumeHouseholdJobs(services);
      await account.resumeAccountDeletions(services);
    },
  };
}
