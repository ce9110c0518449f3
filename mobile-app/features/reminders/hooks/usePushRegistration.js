import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useOnForeground } from '../../../shared/hooks/useOnForeground.js';
import { useServices } from '../../../shared/hooks/useServices.js';
import { selectUserId } from '../../auth/index.js';
import { selectPartner } from '../../household/index.js';
import { selectChores, selectIsOffline, selectUser } from '../../sync/index.js';
import { setPushStatus } from '../remindersSlice.js';

// Without a chore or a partner no message could be sent, so the user is not asked before then.
function selectNeedsPush(state) {
  const canReceiveMessages = selectChores(state).length > 0 || selectPartner(state) !== undefined;
  return Boolean(selectUser(state)?.remindersOn) && canReceiveMessages;
}

/** Requests the permission and registers this device, and repeats both on return to the app. */
export function usePushRegistration() {
  const dispatch = useDispatch();
  const { push, reminders } = useServices();
  const userId = useSelector(selectUserId);
  const needsPush = useSelector(selectNeedsPush);
  const isOffline = useSelector(selectIsOffline);

  const updateRegistration = useCallback(async () => {
    if (!needsPush) return;
    const permission = await push.requestPermission();
    dispatch(setPushStatus(permission));
    if (permission !== 'granted' || isOffline) return;
    await reminders.registerDevice(userId).catch(() => dispatch(setPushStatus('unregistered')));
  }, [userId, needsPush, isOffline, push, reminders, dispatch]);

  useOnForeground(updateRegistration);
  useEffect(() => {
    updateRegistration();
  }, [updateRegistration]);
}
