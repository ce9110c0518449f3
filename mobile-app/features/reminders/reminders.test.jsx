import { act, screen } from '@testing-library/react-native';

import { press, renderApp, typeInto } from '../../../test/jest/renderApp.jsx';

function pressSystemNotification(push, data) {
  const [handleMessage] = push.onMessage.mock.lastCall;
  return act(async () => handleMessage({ title: 'Title', body: 'Body', data, wasPressed: true }));
}

test('the permission is first requested when there is a chore', async () => {
  const { push, callBackend } = await renderApp();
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
