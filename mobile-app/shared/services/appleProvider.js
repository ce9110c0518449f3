import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider } from 'firebase/auth';

import AppleSignInButton from '../components/AppleSignInButton.jsx';

const PROVIDER_ID = 'apple.com';
const AUTHORIZATION_CODE_TOKEN_TYPE = '3';

// The JS SDK's revokeAccessToken needs an access token, and iOS yields only an authorization code.
// This is the request that Firebase's iOS SDK makes with one.
async function revokeAuthorizationCode(auth, authorizationCode) {
  const { apiScheme, apiHost, apiKey } = auth.config;
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      providerId: PROVIDER_ID,
      tokenType: AUTHORIZATION_CODE_TOKEN_TYPE,
      token: authorizationCode,
      idToken: await auth.currentUser.getIdToken(),
    }),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken returned status ${response.status}`);
}

async function requestAppleCredential(rawNonce) {
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    return await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** @returns {import('./interfaces.js').SocialProvider} */
export function createAppleProvider(auth) {
  return {
    id: PROVIDER_ID,
    name: 'Apple',
    BrandedButton: AppleSignInButton,

    async authorize() {
      const rawNonce = randomUUID();
      const result = await requestAppleCredential(rawNonce);
      if (!result) return null;
      return {
        credential: new OAuthProvider(PROVIDER_ID).credential({
          idToken: result.identityToken,
          rawNonce,
        }),
        revokeAccess: () => revokeAuthorizationCode(auth, result.authorizationCode),
      };
    },
  };
}
