import { Platform } from 'react-native';

import { createAppleProvider } from './appleProvider.js';
import { createGoogleProvider } from './googleProvider.js';

/** The providers that this build's settings enable on this platform. */
export function createSocialProviders(auth, { google, isAppleEnabled }) {
  const hasApple = Platform.OS === 'ios' && isAppleEnabled;
  const hasGoogle = Platform.select({
    ios: google.webClientId && google.iosClientId,
    android: google.webClientId,
  });
  return [hasApple && createAppleProvider(auth), hasGoogle && createGoogleProvider(google)].filter(
    Boolean,
  );
}
