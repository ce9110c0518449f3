import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createMemoryStorage } from '../../../test/support/memoryStorage.js';
import { createDevicePushService } from './devicePushService.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'device-token' }),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const CONTENT = { title: 'Take out bins', body: 'Due today', data: { choreId: 'bins' } };
const NOTIFICATION = { request: { content: CONTENT } };

const createService = () => createDevicePushService(createMemoryStorage());

test('a user who denied the permission is not prompted again', async () => {
  const push = createService();
  expect([await push.requestPermission(), await push.requestPermission()]).toEqual([
    'denied',
    'denied',
  ]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a permission granted later in system settings is reported', async () => {
  const push = createService();
  await push.requestPermission();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });
  expect(await push.requestPermission()).toBe('granted');
});

test('a notification channel is created on Android only', async () => {
  await createService().requestPermission();
  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test("the token is the device's own, prefixed with its platform", async () => {
  expect(await createService().getToken()).toBe('ios:device-token');
});

test('a message that arrives in the open app is not marked as pressed', () => {
  const handleMessage = jest.fn();
  createService().onMessage(handleMessage);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);
  expect(handleMessage).toHaveBeenCalledWith({ ...CONTENT, wasPressed: false });
});

test('the press that launched the app is delivered and then cleared', () => {
  const handleMessage = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
  createService().onMessage(handleMessage);

  expect(handleMessage).toHaveBeenCalledWith({ ...CONTENT, wasPressed: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("openSystemSettings opens the app's page in Settings", async () => {
  await createService().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
