import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createAppleProvider } from './appleProvider.js';
import { createGoogleProvider } from './googleProvider.js';
import { createSocialProviders } from './socialProviders.js';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const GOOGLE_SETTINGS = { webClientId: 'web', iosClientId: 'ios' };
const AUTH = {
  config: { apiScheme: 'https', apiHost: 'auth.example', apiKey: 'key' },
  currentUser: { getIdToken: async () => 'firebase-token' },
};

const listProviderNames = (settings) =>
  createSocialProviders(AUTH, settings).map(({ name }) => name);

test('without settings there is no provider', () => {
  expect(listProviderNames({ google: {}, isAppleEnabled: false })).toEqual([]);
});

test('Apple is offered on iOS only', () => {
  const expectedNames = Platform.OS === 'ios' ? ['Apple', 'Google'] : ['Google'];
  expect(listProviderNames({ google: GOOGLE_SETTINGS, isAppleEnabled: true })).toEqual(
    expectedNames,
  );
});

describe('Google', () => {
  test('turns its ID token into a Firebase credential', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });
    const { credential } = await createGoogleProvider(GOOGLE_SETTINGS).authorize();
    expect(credential).toMatchObject({ providerId: 'google.com', idToken: 'google-token' });
  });

  test('resolves to null when cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await createGoogleProvider(GOOGLE_SETTINGS).authorize()).toBeNull();
  });
});

describe('Apple', () => {
  beforeEach(() => {
    signInAsync.mockResolvedValue({ identityToken: 'apple-token', authorizationCode: 'code' });
  });

  test('gets the hashed nonce, and Firebase the raw one', async () => {
    const { credential } = await createAppleProvider(AUTH).authorize();
    expect(signInAsync).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' }),
    );
    expect(credential).toMatchObject({ idToken: 'apple-token', nonce: 'raw-nonce' });
  });

  test('resolves to null when cancelled', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await createAppleProvider(AUTH).authorize()).toBeNull();
  });

  test('revokes access with the authorization code', async () => {
    const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
    await (await createAppleProvider(AUTH).authorize()).revokeAccess();

    const [url, { body }] = fetchMock.mock.lastCall;
    expect(url).toBe('https://auth.example/v2/accounts:revokeToken?key=key');
    expect(JSON.parse(body)).toMatchObject({ token: 'code', idToken: 'firebase-token' });
  });
});
