import express from 'express';
import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { allowAnyOrigin, startHttpServer } from './httpServer.js';
import { PUSH_STAND_IN_CONFIG } from './pushConfig.js';

const MAX_ENTRY_COUNT = 100;
const IOS_PLATFORM_CODE = 1;

/** Returns what a phone reads from `entry`. `title` is undefined for a silent push. */
function toDelivery(entry) {
  const { data } = entry;
  return entry.platform === IOS_PLATFORM_CODE
    ? { id: entry.collapse_id, title: entry.title, body: entry.message, data: data.body }
    : { id: data.tag, title: data.title, body: data.message, data: data.body };
}

/**
 * Starts a push gateway that speaks gorush's format and records each push instead of sending it.
 * `GET /deliveries/{deviceToken}` lists a device's pushes, oldest first.
 *
 * @param options.onEntries Receives the entries of each accepted request.
 * @param options.getDeliveryError Returns the provider's error for a device token, if it has one.
 */
export function startPushServer({
  host = LOOPBACK_HOST,
  port = PORTS.push,
  onEntries,
  getDeliveryError,
} = {}) {
  const deliveriesByToken = new Map();

  /** Records `entry` for `token` and returns its failure logs. gorush masks the token in them. */
  function deliverEntry(entry, token) {
    const error = getDeliveryError?.(token);
    if (error) return [{ type: 'failed-push', notif_id: entry.notif_id, token: '****', error }];
    deliveriesByToken.set(token, [...(deliveriesByToken.get(token) ?? []), toDelivery(entry)]);
    return [];
  }

  function handlePush(request, response) {
    if (request.get('Authorization') !== `Bearer ${PUSH_STAND_IN_CONFIG.token}`) {
      return response.status(401).json({ message: 'bearer token is invalid' });
    }
    const entries = request.body?.notifications ?? [];
    if (entries.length === 0 || entries.length > MAX_ENTRY_COUNT) {
      const message = `notifications must have 1 to ${MAX_ENTRY_COUNT} entries`;
      return response.status(400).json({ message });
    }
    onEntries?.(entries);
    const logs = entries.flatMap((entry) =>
      entry.tokens.flatMap((token) => deliverEntry(entry, token)),
    );
    const counts = entries.flatMap(({ tokens }) => tokens).length;
    return response.json({ success: 'ok', counts, logs });
  }

  function sendDeliveries({ params }, response) {
    response.json(deliveriesByToken.get(params.token) ?? []);
  }

  const app = express()
    .post('/api/push', express.json({ limit: '10mb' }), handlePush)
    .get('/deliveries/:token', allowAnyOrigin, sendDeliveries);
  return startHttpServer(app, { host, port });
}
