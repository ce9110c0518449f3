import { act, screen } from '@testing-library/react-native';

import { press, renderApp, typeInto } from '../../../test/jest/renderApp.jsx';

function pressSystemNotification(push, data) {
  const [handleMessage] = push.onMessage.mock.lastCall;
  return act(async () => handleMessage({ title: 'Title', body: 'Body', data, wasPressed: true }));
}

test('a paired user is registered before there is any chore', async () => {
  const { callBackend } = await renderApp();
  expect(callBackend).toHaveBeenCalledWith('registerPushToken', { token: 'device-token' });
});

test('a token left registered by an offline sign-out is invalidated at the next start', async () => {
  const { storage } = await renderApp();
  screen.unmount();
  const { push } = await renderApp({
    account: null,
    beforeStart: ({ services }) => Object.assign(services, { storage }),
  });

  expect(push.unregister).toHaveBeenCalledTimes(1);
});

test('a solo user is first asked for the permission when there is a chore', async () => {
  const { push, callBackend } = await renderApp({ household: { memberIds: ['alex'] } });
  expect(push.requestPermission).not.toHaveBeenCalled();

  await press('Add chore');
  await typeInto('Title', 'Wash up');
  await press('Save');
  expect(callBackend).toHaveBeenCalledWith('registerPushToken', { token: 'device-token' });
});

test('pressing a reminder opens its chore', async () => {
  const { push } = await renderApp({ chores: [{}] });
  await pressSystemNotification(push, { kind: 'reminder', choreId: 'bins' });

  expect(screen.getByRole('heading', { name: 'Take out bins' })).toBeOnTheScreen();
});

test('pressing the digest opens Today', async () => {
  const { push } = await renderApp({ chores: [{}] });
  await press('All chores', 'tab');
  await press(/^Take out bins/);
  await pressSystemNotification(push, { kind: 'digest' });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
