import noop from 'lodash/noop';

/**
 * Removes the push token, reminders and notifications of the account that used this device.
 * Deleting the token stops pushes even when the server was not told. It can hang without signal.
 */
export function resetDevice(pushService) {
  pushService.deleteDeviceToken().catch(noop);
  return pushService.clearNotifications();
}
