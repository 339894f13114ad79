import * as logger from 'firebase-functions/logger';
import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import { describeNotification } from '../../domain/notificationText.js';
import { getChannelId, getPushData } from '../../domain/push.js';
import { deleteDevices, listDevices } from './devices.js';
import { postPushes } from './gatewayClient.js';

/** Pairs each device with the message of `payload` in that device's clock format and zone. */
function createPushes(devices, payload) {
  const getMessage = memoize(
    (timeSettings) => ({
      collapseId: payload.id,
      channelId: getChannelId(payload.type),
      text: payload.isSilent ? null : describeNotification(payload, timeSettings),
      data: getPushData(payload),
    }),
    ({ uses24HourClock, timezone }) => `${uses24HourClock} ${timezone}`,
  );
  return devices.map((device) => ({ device, message: getMessage(device) }));
}

/**
 * Creates the server side of PushService. A `payload` is a notification record
 * `{ id, type, conventionId, tableId, threadId, params }`; `id` is its collapse id, and
 * `isSilent: true` wakes the app without showing anything.
 *
 * @param getGatewayConfig Returns `{ url, token, iosBundleId }`. An empty `url` turns push off.
 */
export function createPushService({ firestore, getGatewayConfig }) {
  /** Posts `pushes` and deletes the invalid tokens. Returns the other failures. */
  async function attemptPushes(gatewayConfig, pushes) {
    const failures = await postPushes(gatewayConfig, pushes);
    const [tokenFailures, otherFailures] = partition(failures, 'isTokenInvalid');
    const invalidDevices = tokenFailures.map(({ push }) => push.device);
    await deleteDevices(firestore, invalidDevices);
    return { sentCount: pushes.length - failures.length, failures: otherFailures };
  }

  /**
   * Pushes to every device of `userIds`, and once more to each device that failed. Throws only when
   * a request to the gateway fails, so that one faulty device never holds up the others.
   */
  async function sendToMany(userIds, payload) {
    const gatewayConfig = getGatewayConfig();
    if (!gatewayConfig.url) {
      logger.info('device push is off because PUSH_GATEWAY_URL is not set');
      return { sentCount: 0, failedCount: 0 };
    }
    const pushes = createPushes(await listDevices(firestore, userIds), payload);
    const firstResult = await attemptPushes(gatewayConfig, pushes);
    const failedPushes = firstResult.failures.map(({ push }) => push);
    const { sentCount, failures } = await attemptPushes(gatewayConfig, failedPushes);
    if (failures.length > 0) {
      logger.warn(`push ${payload.id} failed on ${failures.length} devices: ${failures[0].error}`);
    }
    return { sentCount: firstResult.sentCount + sentCount, failedCount: failures.length };
  }

  /** Pushes to every device of `userId`. Throws when all of them fail, so that the caller retries. */
  async function send(userId, payload) {
    const { sentCount, failedCount } = await sendToMany([userId], payload);
    if (sentCount === 0 && failedCount > 0) {
      throw new Error(`push ${payload.id} failed on all ${failedCount} devices of its recipient`);
    }
  }

  return { send, sendToMany };
}
