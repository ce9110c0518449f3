import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useOnForeground } from '../../../shared/hooks/useOnForeground.js';
import { useServices } from '../../../shared/hooks/useServices.js';
import { selectChores, selectIsOffline, selectUser } from '../../sync/index.js';
import { setPushStatus } from '../remindersSlice.js';

// Until there is a chore no message could be sent, so the user is not asked before then.
const selectNeedsPush = (state) =>
  Boolean(selectUser(state)?.remindersOn) && selectChores(state).length > 0;

/** Requests the permission and registers this device, and repeats both on return to the app. */
export function usePushRegistration() {
  const dispatch = useDispatch();
  const { push, reminders } = useServices();
  const needsPush = useSelector(selectNeedsPush);
  const isOffline = useSelector(selectIsOffline);

  const updateRegistration = useCallback(async () => {
    if (!needsPush) return;
    const permission = await push.requestPermission();
    dispatch(setPushStatus(permission));
    if (permission !== 'granted' || isOffline) return;
    await reminders.registerDevice().catch(() => dispatch(setPushStatus('unregistered')));
  }, [needsPush, isOffline, push, reminders, dispatch]);

  useOnForeground(updateRegistration);
  useEffect(() => {
    updateRegistration();
  }, [updateRegistration]);
}
