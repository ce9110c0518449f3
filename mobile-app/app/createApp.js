import { createAuthService } from '../features/auth/index.js';
import { createFirestoreGateway } from '../features/sync/index.js';
import { createBackendClient } from '../shared/services/backendClient.js';
import { createShell } from './createShell.jsx';

/**
 * @param {import('../shared/services/interfaces.js').PlatformServices} services
 * @returns The root component.
 */
export function createApp({ firebase, ...deviceServices }) {
  const callBackend = createBackendClient(firebase);
  return createShell({
    ...deviceServices,
    callBackend,
    auth: createAuthService({ auth: firebase.auth, storage: deviceServices.storage, callBackend }),
    gateway: createFirestoreGateway(firebase.firestore),
  });
}
