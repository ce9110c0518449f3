import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../test/jest/renderApp.jsx';

test('a screen that throws shows the error, and Retry brings the app back', async () => {
  console.error.mockImplementation(() => {});
  const throwError = () => {
    throw new Error('Simulated failure');
  };
  const { push } = await renderApp({
    beforeStart: ({ services }) => services.push.onMessage.mockImplementation(throwError),
  });
  expect(screen.getByText(/Simulated failure/)).toBeOnTheScreen();
  console.error.mockClear();

  push.onMessage.mockReturnValue(() => {});
  await press('Retry');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
