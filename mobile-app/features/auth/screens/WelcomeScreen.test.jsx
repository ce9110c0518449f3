import { screen } from '@testing-library/react-native';

import { press, renderApp, typeInto } from '../../../../test/jest/renderApp.jsx';

const LOGIN = { email: 'alex@example.com', password: 'secret-password' };

async function renderWithLogin({ email, password } = LOGIN) {
  const app = await renderApp({ account: null });
  await typeInto('Email', email);
  await typeInto('Password', password);
  return app;
}

test('Sign in submits the email and password', async () => {
  const { auth } = await renderWithLogin();
  await press('Sign in');
  expect(auth.signIn).toHaveBeenCalledWith(LOGIN);
});

test('Retry repeats a failed sign-in', async () => {
  const { auth } = await renderWithLogin();
  auth.signIn.mockRejectedValueOnce({ code: 'auth/invalid-credential' });
  await press('Sign in');
  expect(screen.getByText('The email or password is incorrect')).toBeVisible();

  await press('Retry');
  expect(auth.signIn).toHaveBeenCalledTimes(2);
});

test('a short password is rejected before any request', async () => {
  const { auth } = await renderWithLogin({ ...LOGIN, password: 'short' });
  await press('Create account');
  await press('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 6 characters');
  expect(auth.createAccount).not.toHaveBeenCalled();
});

test('no social button shows without a configured provider', async () => {
  await renderApp({ account: null });
  expect(screen.queryByRole('button', { name: /^Continue with/ })).toBeNull();
});
