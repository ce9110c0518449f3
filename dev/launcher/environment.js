import { delimiter, join } from 'node:path';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../addresses.js';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..', '..');

// npm puts node_modules/.bin first, but a `firebase` installed on the machine may already have the
// Firestore emulator, which the project's copy would download.
function moveProjectBinariesLast(searchPath) {
  const isProjectDirectory = (directory) => directory.includes('node_modules');
  return searchPath
    .split(delimiter)
    .filter((directory) => !isProjectDirectory(directory))
    .concat(join(ROOT_DIRECTORY, 'node_modules', '.bin'))
    .join(delimiter);
}

/** The environment for the Firebase and Expo command lines: no account and no network needed. */
export const TOOL_ENVIRONMENT = {
  ...process.env,
  PATH: moveProjectBinariesLast(process.env.PATH),
  // Without this, firebase-admin probes a cloud metadata address for credentials.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Points the Admin SDK in this process at the emulators. */
export function connectAdminSdkToEmulators() {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
}
