import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';

/** @returns {import('./interfaces.js').SocialProvider} */
export function createGoogleProvider({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    id: 'google.com',
    name: 'Google',

    async authorize() {
      await GoogleSignin.hasPlayServices();
      const { type, data } = await GoogleSignin.signIn();
      if (type === 'cancelled') return null;

      // Firebase holds the session. Google's own would sign the next user in as this one.
      await GoogleSignin.signOut();
      return { credential: GoogleAuthProvider.credential(data.idToken) };
    },
  };
}
