import AsyncStorage from '@react-native-async-storage/async-storage';
import * as NetInfo from '@react-native-community/netinfo';
import { deleteApp, getApp } from 'firebase/app';

import { createDeviceServices } from './createDeviceServices.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const createServices = () => createDeviceServices({ projectId: 'test', apiKey: 'key' });

afterEach(() => deleteApp(getApp()));

test('Auth looks for its session in AsyncStorage', async () => {
  await createServices().firebase.auth.authStateReady();
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('firebase:authUser:key:[DEFAULT]');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('NetInfo isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createServices().connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});
