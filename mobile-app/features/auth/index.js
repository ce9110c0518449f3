export {
  authSlice,
  selectAccount,
  selectIsAuthResolved,
  selectUserId,
  setAccount,
} from './authSlice.js';
export { validatePassword } from './credentialRules.js';
export { default as WelcomeScreen } from './screens/WelcomeScreen.jsx';
export { createAuthService } from './services/createAuthService.js';
