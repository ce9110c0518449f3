import { useSelector } from 'react-redux';

import { selectIsAuthResolved, selectUserId, WelcomeScreen } from '../features/auth/index.js';
import ToastHost from '../shared/components/ToastHost.jsx';
import SignedInApp from './SignedInApp.jsx';

export default function AppRoot() {
  const isAuthResolved = useSelector(selectIsAuthResolved);
  const userId = useSelector(selectUserId);
  if (!isAuthResolved) return null;

  return (
    <>
      {userId ? <SignedInApp key={userId} /> : <WelcomeScreen />}
      <ToastHost />
    </>
  );
}
