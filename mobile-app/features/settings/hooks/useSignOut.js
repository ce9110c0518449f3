import { useRequest } from '../../../shared/hooks/useRequest.js';
import { useServices } from '../../../shared/hooks/useServices.js';

export function useSignOut() {
  const { auth, reminders } = useServices();
  return useRequest(async () => {
    await reminders.unregisterDevice();
    await auth.signOut();
  });
}
