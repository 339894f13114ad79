import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createPushService } from '../../services/pushService';
import { createMemoryStorage } from '../support/memoryStorage';

// The real module cannot load under the Android preset, which lacks its native modules.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  BackgroundNotificationTaskResult: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-task-manager');

const DATA = { type: 'promoted', tableId: 'catan', path: '/conventions/con/table/catan' };
const CONTENT = { title: 'You got a seat at Catan', body: 'Library', data: DATA };
const NOTIFICATION = { request: { identifier: 'notification-1', content: CONTENT } };

let pushService;

beforeEach(() => {
  jest.resetAllMocks();
  pushService = createPushService({ storage: createMemoryStorage() });
});

function setPermission(status, canAskAgain) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

function subscribeHandler() {
  const handler = jest.fn();
  pushService.onNotification(handler);
  return handler;
}

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('before any request, "%s" with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  setPermission(status, canAskAgain);

  expect(await pushService.getPermissionStatus()).toBe(expected);
});

test('does not ask again after a refusal, although the system would allow it', async () => {
  setPermission('denied', true);
  await pushService.requestPermission();

  expect(await pushService.requestPermission()).toBe('denied');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('creates the channels before it asks, on Android only', async () => {
  setPermission('undetermined', true);
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await pushService.requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 4, ios: 0 }));
});

test('returns the native token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });

  expect(await pushService.getDeviceToken()).toEqual({ token: 'token', platform: Platform.OS });
});

describe('when the token request fails and the system reports a token later', () => {
  beforeEach(() => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'token' });
  });

  test('returns the reported token', async () => {
    expect(await pushService.getDeviceToken()).toEqual({ token: 'token', platform: Platform.OS });
  });

  test('rejects once that token is deleted', async () => {
    await pushService.deleteDeviceToken();

    await expect(pushService.getDeviceToken()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  });
});

test('reports a push that arrives in the foreground', () => {
  const handler = subscribeHandler();

  Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION);

  expect(handler).toHaveBeenCalledWith({ id: 'notification-1', ...CONTENT, isOpened: false });
});

test('does not report a silent push', () => {
  const handler = subscribeHandler();
  const request = { identifier: 'silent', content: { title: null, body: null, data: DATA } };

  Notifications.addNotificationReceivedListener.mock.lastCall[0]({ request });

  expect(handler).not.toHaveBeenCalled();
});

test('reports the tap that started the app and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });

  const handler = subscribeHandler();

  expect(handler).toHaveBeenCalledWith({ id: 'notification-1', ...CONTENT, isOpened: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('passes the data of a background push to its handler', async () => {
  const handler = jest.fn();
  await pushService.onBackgroundNotification(handler);
  const [taskName, runTask] = defineTask.mock.lastCall;

  await runTask({ data: { data: { dataString: JSON.stringify(DATA) } } });

  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
  expect(handler).toHaveBeenCalledWith(DATA);
});

test('schedules the given reminders and cancels the others', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'catan' },
    { identifier: 'azul' },
  ]);

  await pushService.setReminders([{ id: 'catan', fireAt: 60_000, ...CONTENT }]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['azul']]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'catan',
    content: { ...CONTENT, sound: true },
    trigger: { type: 'date', date: 60_000, channelId: 'reminders' },
  });
});

test.each([
  ['setReminders', []],
  ['cancelReminder', 'catan'],
  ['clearNotifications', undefined],
])('%s cancels a reminder that an unfinished call schedules', async (methodName, argument) => {
  const scheduledIds = new Set();
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...scheduledIds].map((identifier) => ({ identifier })),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(({ identifier }) =>
    scheduledIds.add(identifier),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation((id) =>
    scheduledIds.delete(id),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(() => scheduledIds.clear());

  await Promise.all([
    pushService.setReminders([{ id: 'catan', fireAt: 60_000, ...CONTENT }]),
    pushService[methodName](argument),
  ]);

  expect([...scheduledIds]).toEqual([]);
});

test('a failed change of the reminders does not block the next one', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockRejectedValue(new Error('storage failed'));
  await expect(pushService.setReminders([])).rejects.toThrow('storage failed');

  await pushService.cancelReminder('catan');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('catan');
});
