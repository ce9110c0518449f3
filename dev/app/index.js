import { createApp } from '@twomugs/mobile-app/app/createApp.js';
import { createDeviceServices } from '@twomugs/mobile-app/shared/services/createDeviceServices.js';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import { EMULATOR_PORTS, PROJECT_ID } from '../addresses.js';
import { createEmulatorSocialProviders } from './emulatorSocialProviders.js';
import { createLocalPushService } from './localPushService.js';

// The emulators run on the machine that served this bundle.
const host =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

const services = createDeviceServices({ projectId: PROJECT_ID, apiKey: 'emulator' });
const { auth, firestore, functions } = services.firebase;
connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);
connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);

registerRootComponent(
  createApp({
    ...services,
    push: createLocalPushService({ ...services, host }),
    socialProviders: createEmulatorSocialProviders(),
  }),
);
