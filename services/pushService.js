import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { CHANNEL_IDS } from '../domain/push';

const BACKGROUND_TASK_NAME = 'background-notification';
const PERMISSION_REQUESTED_KEY = 'push/permissionRequested';

const { DEFAULT, HIGH } = Notifications.AndroidImportance;
const ANDROID_CHANNELS = {
  [CHANNEL_IDS.myGames]: { name: 'My games', importance: HIGH },
  [CHANNEL_IDS.reminders]: { name: 'Reminders', importance: HIGH },
  [CHANNEL_IDS.announcements]: { name: 'Announcements', importance: HIGH },
  [CHANNEL_IDS.newTables]: { name: 'New tables', importance: DEFAULT },
};

// In the foreground the app shows its own banner.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Android 13 and later need a channel before a request for permission or for a token. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, channel),
    ),
  );
}

function createTokenMethods() {
  let reportedToken = null;
  Notifications.addPushTokenListener((token) => {
    reportedToken = token;
  });

  /** Returns `{ token, platform }`. The token is from APNs on iOS and from FCM on Android. */
  async function getDeviceToken() {
    await createChannels();
    // After one failure, getDevicePushTokenAsync rejects until the app restarts. FCM keeps trying.
    const { type, data } = await Notifications.getDevicePushTokenAsync().catch(
      (error) => reportedToken ?? Promise.reject(error),
    );
    return { token: data, platform: type };
  }

  function deleteDeviceToken() {
    reportedToken = null;
    return Notifications.unregisterForNotificationsAsync();
  }

  return { getDeviceToken, deleteDeviceToken };
}

/**
 * Calls `handler({ id, title, body, data, isOpened })` for each notification that arrives in the
 * foreground, and with `isOpened` for each tap, including the one that started the app.
 */
function onNotification(handler) {
  function emitNotification({ request }, isOpened) {
    const { title, body, data } = request.content;
    handler({ id: request.identifier, title, body, data, isOpened });
  }

  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    emitNotification(notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener((notification) => {
      const isSilent = !notification.request.content.title;
      if (!isSilent) emitNotification(notification, false);
    }),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * Calls `handler(data)` for each push, also while the app is closed. The system then loads the
 * bundle without rendering, so call this from the entry point's module scope.
 */
function onBackgroundNotification(handler) {
  defineTask(BACKGROUND_TASK_NAME, async ({ data: payload }) => {
    const dataString = payload.data?.dataString;
    if (!dataString) return Notifications.BackgroundNotificationTaskResult.NoData;
    await handler(JSON.parse(dataString));
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  return Notifications.registerTaskAsync(BACKGROUND_TASK_NAME);
}

function scheduleReminder({ id, fireAt, title, body, data }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_IDS.reminders,
    },
  });
}

/** Makes `reminders` the only scheduled notifications. Scheduling an existing id replaces it. */
async function setReminders(reminders) {
  await createChannels();
  const reminderIds = new Set(reminders.map(({ id }) => id));
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    requests
      .filter(({ identifier }) => !reminderIds.has(identifier))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
  await Promise.all(reminders.map(scheduleReminder));
}

/** Cancels every reminder and removes every notification that is showing. */
async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Creates the phone's side of PushService. `storage` has the AsyncStorage API. */
export function createPushService({ storage }) {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  let lastChange = Promise.resolve();

  /** Changes run in order, so that an earlier list cannot schedule what a later call cancelled. */
  function enqueueChange(applyChange) {
    lastChange = lastChange.then(applyChange, applyChange);
    return lastChange;
  }

  /** Returns "granted", "denied" or "undetermined". */
  async function getPermissionStatus() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return status;
    // Android 13 reports "denied" with `canAskAgain` both before and after the first request.
    const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    const canAsk = status === 'undetermined' || (canAskAgain && !wasRequested);
    return canAsk ? 'undetermined' : 'denied';
  }

  /** Shows the system dialog unless the user has already answered it. Returns the new status. */
  async function requestPermission() {
    if ((await getPermissionStatus()) === 'undetermined') {
      await createChannels();
      await Notifications.requestPermissionsAsync();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    }
    return getPermissionStatus();
  }

  return {
    getPermissionStatus,
    requestPermission,
    ...createTokenMethods(),
    onNotification,
    onBackgroundNotification,
    setReminders: (reminders) => enqueueChange(() => setReminders(reminders)),
    cancelReminder: (reminderId) =>
      enqueueChange(() => Notifications.cancelScheduledNotificationAsync(reminderId)),
    clearNotifications: () => enqueueChange(clearNotifications),
  };
}
