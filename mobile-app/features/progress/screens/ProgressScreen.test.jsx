import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../../test/jest/renderApp.jsx';

test('the chart has a spoken summary of each week in the period', async () => {
  await renderApp({ completions: [{}] });
  await press('Progress', 'tab');
  await press('12 weeks', 'radio');

  expect(
    screen.getByLabelText(/^Week of 11 Jan: Alex 1, Sam 0\..*Week of 26 Oct: Alex 0, Sam 0\.$/),
  ).toBeOnTheScreen();
});

test('skips alone leave the empty state', async () => {
  await renderApp({ completions: [{ kind: 'skipped' }] });
  await press('Progress', 'tab');

  expect(screen.getByText('Complete a chore to start tracking')).toBeOnTheScreen();
});
