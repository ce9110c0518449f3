// The "demo-" prefix tells the emulators that no real project exists.
export const PROJECT_ID = 'demo-twomugs';
// A separate database, so that recorded push messages stay out of the app's data and rules.
export const PUSH_PROJECT_ID = 'demo-twomugs-push';
export const PUSH_MESSAGES = 'localPushMessages';
// Storing "denied" under this key makes the local PushService deny the permission.
export const PUSH_PERMISSION_KEY = 'localPushPermission';

export const LOOPBACK_HOST = '127.0.0.1';
// The emulator ports repeat firebase.dev.json.
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400 };
export const APP_PORT = 8081;
