import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../../test/jest/renderApp.jsx';
import { createRange } from '../../../../test/support/fixtures.js';

const BINS = { repeat: 'daily', startDate: '2027-01-08' };

async function openDetail(contents) {
  const app = await renderApp({ chores: [BINS], ...contents });
  await press(/^Take out bins/);
  return app;
}

test.each([
  ['Complete', { nextDue: '2027-01-09' }],
  ['Skip this occurrence', { nextDue: '2027-01-09' }],
  ['Catch up', { nextDue: '2027-01-11' }],
  ['Pause', { status: 'paused' }],
])('%s stores %j', async (buttonName, expectedFields) => {
  const { listChores } = await openDetail();
  await press(buttonName);
  expect(listChores()).toMatchObject([expectedFields]);
});

test('Delete says that it affects both partners, and keeps the completions', async () => {
  const { listChores, listCompletions } = await openDetail({ completions: [{}] });
  await press('Delete');
  expect(screen.getByText(/for both partners/)).toBeOnTheScreen();
  await press('Delete chore');

  expect(listChores()).toEqual([]);
  expect(listCompletions()).toHaveLength(1);
});

test("the history lists 10 completions, a former member's under that name", async () => {
  await openDetail({ completions: createRange(12).map((id) => ({ id, completedBy: 'former' })) });
  expect(screen.getAllByText('Former partner')).toHaveLength(10);
});

test('Resume is refused at 500 active chores', async () => {
  const activeChores = createRange(500).map((index) => ({ id: String(index), title: 'Dust' }));
  await renderApp({ chores: [...activeChores, { status: 'paused' }] });
  await press('All chores', 'tab');
  await press('Paused', 'radio');
  await press(/^Take out bins/);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();
});
