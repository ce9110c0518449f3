import { screen } from '@testing-library/react-native';

import { press, renderApp, typeInto } from '../../../../test/jest/renderApp.jsx';

const account = { id: 'kim', email: 'kim.lee@example.com', providerIds: ['password'] };

test("Skip creates a household with default names in the phone's zone", async () => {
  const { callBackend } = await renderApp({ account });
  await press('Skip for now');

  expect(callBackend).toHaveBeenCalledWith('createHousehold', {
    name: 'Our home',
    displayName: 'Kim',
    timezone: 'Europe/Berlin',
  });
});

test('Create sends the names that were typed', async () => {
  const { callBackend } = await renderApp({ account });
  await press('Create household');
  await typeInto('Household name', 'The Nest');
  await press('Create');

  expect(callBackend).toHaveBeenCalledWith(
    'createHousehold',
    expect.objectContaining({ name: 'The Nest' }),
  );
});

test.each([
  ['code-not-found', 'Code not found'],
  ['code-expired', 'Code expired'],
  ['household-full', 'Household already has two members'],
])('Join shows %s as "%s"', async (reason, expectedMessage) => {
  const { callBackend } = await renderApp({ account });
  callBackend.mockRejectedValueOnce({ details: { reason } });
  await press('Join with code');
  await typeInto('Invite code', 'ac3-k7m');
  await press('Join');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
