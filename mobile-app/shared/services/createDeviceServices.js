// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as NetInfo from '@react-native-community/netinfo';
import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- Only the React Native build exports this persistence.
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { AppState, Platform } from 'react-native';
import { v4 as createId } from 'uuid';

import { systemClock } from './systemClock.js';

function createFirebaseHandles(firebaseConfig) {
  const app = initializeApp(firebaseConfig);
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** @returns {import('./interfaces.js').Connectivity} */
function createConnectivity() {
  // The default reachability check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happened while the app was in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh();
  });
  return {
    // `isConnected` is null while unknown, which must not show the offline banner.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

/** The services that every entry point shares; each adds its own `push` and `socialProviders`. */
export function createDeviceServices(firebaseConfig) {
  return {
    firebase: createFirebaseHandles(firebaseConfig),
    storage: AsyncStorage,
    clock: systemClock,
    connectivity: createConnectivity(),
    createId,
  };
}
