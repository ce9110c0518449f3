import { OAuthProvider } from 'firebase/auth';

const TEST_IDENTITIES = [
  { id: 'apple.com', name: 'Apple', claims: { sub: 'demo-robin', email: 'robin@example.com' } },
  { id: 'google.com', name: 'Google', claims: { sub: 'demo-jo', email: 'jo@example.com' } },
];

/** @returns {import('@twomugs/mobile-app/shared/services/interfaces.js').SocialProvider[]} */
export function createEmulatorSocialProviders() {
  return TEST_IDENTITIES.map(({ id, name, claims }) => ({
    id,
    name,
    // The Auth emulator accepts plain JSON claims in place of a signed token.
    authorize: async () => ({
      credential: new OAuthProvider(id).credential({ idToken: JSON.stringify(claims) }),
    }),
  }));
}
