import { useRequest } from '../../../shared/hooks/useRequest.js';
import { useServices } from '../../../shared/hooks/useServices.js';

export function useSignOut() {
  const { auth, reminders } = useServices();
  return useRequest(async () => {
    // Signing out has to work offline. The token is invalidated on the device afterwards anyway.
    await reminders.removeTokenFromServer().catch(() => {});
    await auth.signOut();
  });
}
