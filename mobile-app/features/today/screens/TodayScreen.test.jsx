import { fireEvent, screen } from '@testing-library/react-native';
import { getChoresPath } from '@twomugs/domain';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  press,
  renderApp,
  returnToForeground,
} from '../../../../test/jest/renderApp.jsx';
import {
  createRange,
  HOUSEHOLD_ID,
  parseZonedTime,
  SAM,
} from '../../../../test/support/fixtures.js';
import CompletionRing from '../components/CompletionRing.jsx';

// Each row renders one ring, so the ring's calls count the row's renders.
jest.mock('../components/CompletionRing.jsx', () =>
  jest.fn(jest.requireActual('../components/CompletionRing.jsx').default),
);

const DISHES = { id: 'dishes', title: 'Dishes', repeat: 'daily' };
const PLANTS = { id: 'plants', title: 'Plants', repeat: 'daily' };

const listRenderedTitles = () => [
  ...new Set(CompletionRing.mock.calls.map(([{ label }]) => label)),
];
const listUndoButtons = () => screen.queryAllByRole('button', { name: /^Undo/ });

describe('completing', () => {
  test('fills the ring, plays a haptic and announces the next date', async () => {
    await renderApp({ chores: [DISHES] });
    await press('Dishes', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Dishes' })).toBeChecked();
    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Dishes. Done. Next: Tomorrow',
      { queue: true },
    );
  });

  test('several chores gives each its own Undo', async () => {
    const { listCompletions } = await renderApp({ chores: [DISHES, PLANTS] });
    await press('Dishes', 'checkbox');
    await press('Plants', 'checkbox');
    await press('Undo: Dishes');

    expect(listCompletions()).toMatchObject([{ choreId: 'plants' }]);
  });

  test('offers Undo for 5 s', async () => {
    await renderApp({ chores: [DISHES] });
    await press('Dishes', 'checkbox');
    await advanceTime(4900);
    expect(listUndoButtons()).toHaveLength(1);
    await advanceTime(100);
    expect(listUndoButtons()).toHaveLength(0);
  });

  test.each([
    ['complete', 'done'],
    ['skip', 'skipped'],
  ])('through the "%s" accessibility action records "%s"', async (actionName, kind) => {
    const { listCompletions } = await renderApp({ chores: [DISHES] });
    fireEvent(screen.getByRole('button', { name: /^Dishes/ }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime(0);

    expect(listCompletions()).toMatchObject([{ kind }]);
  });
});

describe('rendering', () => {
  test('a completion redraws only its own row', async () => {
    await renderApp({ chores: [DISHES, PLANTS] });
    CompletionRing.mockClear();
    await press('Dishes', 'checkbox');
    await advanceTime(10_000);

    expect(listRenderedTitles()).toEqual(['Dishes']);
  });

  test('a passing minute redraws only the row whose text changed', async () => {
    await renderApp({ chores: [{ ...DISHES, dueTime: '09:50' }, PLANTS] });
    CompletionRing.mockClear();
    await advanceTime(61_000);

    expect(listRenderedTitles()).toEqual(['Dishes']);
  });

  test("opening reads the live chores, today's completions and one finished chore", async () => {
    let watchQuery;
    const { server } = await renderApp({
      chores: [DISHES, ...createRange(20).map((id) => ({ id, status: 'done' }))],
      completions: [{ id: 'today' }, ...createRange(20).map((id) => ({ id, completedAt: 0 }))],
      beforeStart({ services }) {
        watchQuery = jest.spyOn(services.gateway, 'watchQuery');
      },
    });

    expect(watchQuery.mock.calls.flatMap(([query]) => server.runQuery(query))).toHaveLength(3);
  });
});

describe('states', () => {
  test.each([
    ['A free day', { chores: [{ startDate: '2027-01-13' }] }],
    ['Nothing due this week', { chores: [{ startDate: '2027-03-01' }] }],
    ['Nothing due this week', { chores: [{ status: 'paused' }] }],
    ['All done for today', { chores: [{ status: 'done' }], completions: [{}] }],
  ])('shows "%s" for %j', async (expectedTitle, contents) => {
    await renderApp(contents);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('an empty filter offers the whole list', async () => {
    await renderApp({ chores: [{ ...DISHES, assignee: SAM }] });
    await press('Mine', 'radio');
    await press('Show everything');

    expect(screen.getByRole('checkbox', { name: 'Dishes' })).toBeOnTheScreen();
  });

  test('Retry restarts a failed listener', async () => {
    const { server } = await renderApp({
      chores: [DISHES],
      beforeStart: ({ server: { unreadablePaths } }) =>
        unreadablePaths.add(getChoresPath(HOUSEHOLD_ID)),
    });
    server.unreadablePaths.clear();
    await press('Retry');

    expect(screen.getByRole('checkbox', { name: 'Dishes' })).toBeOnTheScreen();
  });

  test('returning from the background shows the current day', async () => {
    await renderApp({ chores: [DISHES] });
    jest.setSystemTime(parseZonedTime('2027-01-14 08:00'));
    await returnToForeground();

    expect(screen.getByText('3 days late · 3 missed')).toBeOnTheScreen();
  });
});
