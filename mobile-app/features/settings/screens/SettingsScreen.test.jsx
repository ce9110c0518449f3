import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { press, renderApp, typeInto } from '../../../../test/jest/renderApp.jsx';
import { ALEX, parseZonedTime } from '../../../../test/support/fixtures.js';

async function openSettings(contents) {
  const app = await renderApp(contents);
  await press('Settings', 'tab');
  return app;
}

function buildSoloHousehold(expiry) {
  return {
    memberIds: [ALEX],
    inviteCode: 'AC3K7M',
    inviteExpiresAt: parseZonedTime(expiry).getTime(),
  };
}

test('Share opens the share sheet with the code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSettings({ household: buildSoloHousehold('2027-01-12 10:00') });
  await press('Share');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('AC3K7M') });
});

test('an expired code is not offered', async () => {
  await openSettings({ household: buildSoloHousehold('2027-01-11 09:00') });

  expect(screen.queryByText('AC3K7M')).toBeNull();
  expect(screen.getByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
});

test('Sign out works when the backend cannot be reached', async () => {
  const { auth, callBackend } = await openSettings({ chores: [{}] });
  callBackend.mockRejectedValue({ code: 'functions/internal' });
  await press('Sign out');

  expect(auth.signOut).toHaveBeenCalled();
});

test('a failed account deletion is reported, and the app stays usable', async () => {
  const { auth } = await openSettings();
  auth.deleteAccount.mockRejectedValue({ code: 'functions/internal' });
  await press('Delete my account and data');
  await typeInto('Password', 'secret-password');
  await press('Delete for good');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
