import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import i18n from '../../i18n/index.js';

const HAS_PROMPTED_KEY = 'twomugs/hasPromptedForPush';
// Repeats `defaultChannel` in app.json.
const ANDROID_CHANNEL_ID = 'reminders';

// The open app shows a toast instead of the system banner.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

const isGranted = ({ status }) => status === 'granted';

function toMessage({ request: { content } }, wasPressed) {
  return { title: content.title, body: content.body, data: content.data ?? {}, wasPressed };
}

function subscribeToMessages(handler) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    handler(toMessage(response.notification, true));
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const subscriptions = [
    Notifications.addNotificationReceivedListener((received) =>
      handler(toMessage(received, false)),
    ),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  // The press that launched the app happened before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}

async function requestPermission(storage) {
  if (Platform.OS === 'android') {
    // Android 13 and later show the prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('settings.reminders'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  let permission = await Notifications.getPermissionsAsync();
  // Android reports "denied" before the first prompt too, so the prompt is recorded here.
  if (!isGranted(permission) && !(await storage.getItem(HAS_PROMPTED_KEY))) {
    await storage.setItem(HAS_PROMPTED_KEY, 'true');
    permission = await Notifications.requestPermissionsAsync();
  }
  return isGranted(permission) ? 'granted' : 'denied';
}

// The prefix, "ios" or "android", tells a PushSender whether to use APNs or FCM.
async function getToken() {
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return `${type}:${data}`;
}

/** @returns {import('./interfaces.js').PushService} */
export function createDevicePushService(storage) {
  // The app calls nothing else on a service that reports "unsupported".
  if (Platform.OS === 'web')
    return {
      requestPermission: async () => 'unsupported',
      onMessage: () => () => {},
      unregister: async () => {},
    };

  return {
    requestPermission: () => requestPermission(storage),
    getToken,
    onMessage: subscribeToMessages,
    openSystemSettings: () => Linking.openSettings(),
    unregister: Notifications.unregisterForNotificationsAsync,
  };
}
