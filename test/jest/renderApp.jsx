import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getChoresPath, getCompletionsPath } from '@twomugs/domain';
import { AppState } from 'react-native';

import { createShell } from '../../mobile-app/app/createShell.jsx';
import { systemClock } from '../../mobile-app/shared/services/systemClock.js';
import {
  ALEX,
  buildChore,
  buildCompletion,
  buildHousehold,
  HOUSEHOLD_ID,
  MONDAY_MORNING,
} from '../support/fixtures.js';
import { buildHouseholdDocuments } from '../support/householdDocuments.js';
import { createMemoryServer } from '../support/memoryServer.js';
import { createMemoryStorage } from '../support/memoryStorage.js';

const ALEX_ACCOUNT = { id: ALEX, email: 'alex@example.com', providerIds: ['password'] };

const createAsyncMocks = (...names) =>
  Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));

/** Moves the fake clock, and lets the promises and renders that follow finish. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(20);
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener('active')));
}

function createTestServices(server, account) {
  let idCount = 0;
  return {
    gateway: server.gateway,
    storage: createMemoryStorage(),
    clock: systemClock,
    connectivity: { subscribe: () => () => {} },
    socialProviders: [],
    callBackend: jest.fn(async () => {}),
    createId() {
      idCount += 1;
      return `id-${idCount}`;
    },
    auth: {
      ...createAsyncMocks('signIn', 'createAccount', 'resetPassword', 'signInWithCredential'),
      ...createAsyncMocks('signOut', 'reauthenticate', 'deleteAccount'),
      watchAccount: (handleAccount) => handleAccount(account),
    },
    push: {
      ...createAsyncMocks('openSystemSettings', 'unregister'),
      requestPermission: jest.fn(async () => 'granted'),
      getToken: async () => 'device-token',
      onMessage: jest.fn(() => () => {}),
    },
  };
}

/**
 * Renders the whole app, with the real sync engine on an in-memory server, on Monday morning.
 * `beforeStart({ services, server })` can adjust either.
 */
export async function renderApp({
  account = ALEX_ACCOUNT,
  household,
  chores = [],
  completions = [],
  beforeStart,
} = {}) {
  jest.useFakeTimers({ now: MONDAY_MORNING });
  const server = createMemoryServer(
    buildHouseholdDocuments({
      household: buildHousehold(household),
      chores: chores.map(buildChore),
      completions: completions.map(buildCompletion),
    }),
  );
  const services = createTestServices(server, account);
  beforeStart?.({ services, server });

  const App = createShell(services);
  render(<App />);
  await advanceTime(0);
  await advanceTime(20);

  return {
    ...services,
    server,
    listChores: () => server.runQuery({ path: getChoresPath(HOUSEHOLD_ID) }),
    listCompletions: () => server.runQuery({ path: getCompletionsPath(HOUSEHOLD_ID) }),
  };
}
