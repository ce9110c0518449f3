import { useServices } from '../../../shared/hooks/useServices.js';

/** The signed-in user's engine. Signed-in screens remount when the user changes. */
export const useSyncEngine = () => useServices().sync.getEngine();
