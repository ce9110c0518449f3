import { selectIsAuthResolved, selectUserId, setAccount } from '../features/auth/index.js';
import { createHouseholdService, selectPartner } from '../features/household/index.js';
import { createRemindersService } from '../features/reminders/index.js';
import { createSyncService, describeSyncNotice, setSyncView } from '../features/sync/index.js';
import i18n from '../i18n/index.js';
import { createToastQueue } from '../shared/services/toastQueue.js';

/** Builds the feature services, connects them to the store, and starts following the session. */
export function startServices({ gateway, callBackend, ...services }, store) {
  const { auth, storage, clock, connectivity, createId, push } = services;
  const toasts = createToastQueue(clock);

  const sync = createSyncService({
    gateway,
    storage,
    clock,
    connectivity,
    createId,
    onView: (view) => store.dispatch(setSyncView(view)),
    onNotice(notice) {
      const partnerName = selectPartner(store.getState())?.name;
      toasts.show(describeSyncNotice(notice, { t: i18n.t, partnerName }));
    },
  });

  const reminders = createRemindersService({ push, storage, callBackend });

  // After an offline sign-out this fails, and is tried again on reconnecting and at each start.
  function invalidateFormerToken() {
    if (!selectIsAuthResolved(store.getState())) return;
    reminders.invalidateFormerToken(selectUserId(store.getState())).catch(() => {});
  }

  connectivity.subscribe(invalidateFormerToken);
  auth.watchAccount((account) => {
    const userId = account?.id ?? null;
    if (userId !== selectUserId(store.getState())) toasts.clear();
    store.dispatch(setAccount(account));
    invalidateFormerToken();
    return sync.switchUser(userId);
  });

  return {
    ...services,
    toasts,
    sync,
    household: createHouseholdService(callBackend),
    reminders,
  };
}
