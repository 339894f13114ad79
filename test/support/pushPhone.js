import { getPushGatewayUrl } from '../../dev/standIns/pushConfig.js';
import { createFakePushService } from '../../dev/standIns/pushDevice.js';
import { backEnd, openApp } from './phone';
import { waitUntil } from './waitUntil.js';

/** Starts the app on a phone that allows notifications, and waits until pushes can reach it. */
export async function openAppWithPush({ user, path }) {
  const pushService = createFakePushService({
    permissionStatus: 'granted',
    gatewayUrl: getPushGatewayUrl(),
  });
  const phone = await openApp({ user, path, services: { pushService } });
  await waitUntil(async () => {
    const devices = await backEnd.listRecords('deviceTokens', { userId: user.userId });
    return devices.length > 0;
  });
  return phone;
}
