import { registerRootComponent } from 'expo';

import { createApp } from './app/createApp.js';
import { createUnconfiguredApp } from './app/createUnconfiguredApp.jsx';
import { createDeviceServices } from './shared/services/createDeviceServices.js';
import { createDevicePushService } from './shared/services/devicePushService.js';
import { createSocialProviders } from './shared/services/socialProviders.js';

// Expo inlines a setting only where its full name is written out.
const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

function createReleaseApp() {
  const services = createDeviceServices({
    apiKey: REQUIRED_SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: REQUIRED_SETTINGS.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: REQUIRED_SETTINGS.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const socialProviders = createSocialProviders(services.firebase.auth, {
    google: {
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    isAppleEnabled: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
  });
  return createApp({
    ...services,
    socialProviders,
    push: createDevicePushService(services.storage),
  });
}

const missingNames = Object.keys(REQUIRED_SETTINGS).filter((name) => !REQUIRED_SETTINGS[name]);
registerRootComponent(
  missingNames.length > 0 ? createUnconfiguredApp(missingNames) : createReleaseApp(),
);
