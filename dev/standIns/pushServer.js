import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { LOOPBACK_HOST, PORTS } from '../environment.js';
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

function sendJson(response, status, body) {
  response.writeHead(status, {
    'Content-Type': 'application/json',
    // The browser preview polls from another origin.
    'Access-Control-Allow-Origin': '*',
  });
  response.end(JSON.stringify(body));
}

/**
 * Starts a push gateway that speaks gorush's format and records each push instead of sending it.
 * `GET /deliveries/{deviceToken}` lists a device's pushes, oldest first.
 *
 * @param options.onEntries Receives the entries of each accepted request.
 * @param options.getDeliveryError Returns the provider's error for a device token, if it has one.
 */
export async function startPushServer({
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

  async function handlePush(request, response) {
    if (request.headers.authorization !== `Bearer ${PUSH_STAND_IN_CONFIG.token}`) {
      return sendJson(response, 401, { message: 'bearer token is invalid' });
    }
    const { notifications: entries } = await json(request);
    if (entries.length === 0 || entries.length > MAX_ENTRY_COUNT) {
      const message = `notifications must have 1 to ${MAX_ENTRY_COUNT} entries`;
      return sendJson(response, 400, { message });
    }
    onEntries?.(entries);
    const logs = entries.flatMap((entry) =>
      entry.tokens.flatMap((token) => deliverEntry(entry, token)),
    );
    const counts = entries.flatMap(({ tokens }) => tokens).length;
    return sendJson(response, 200, { success: 'ok', counts, logs });
  }

  async function handleRequest(request, response) {
    if (request.method === 'POST' && request.url === '/api/push') {
      return handlePush(request, response);
    }
    const [, token] = request.url.match(/^\/deliveries\/(.+)$/) ?? [];
    if (token) return sendJson(response, 200, deliveriesByToken.get(token) ?? []);
    return sendJson(response, 404, { message: `no route for ${request.method} ${request.url}` });
  }

  const server = createServer((request, response) =>
    handleRequest(request, response).catch(({ message }) => sendJson(response, 400, { message })),
  );
  await once(server.listen(port, host), 'listening');
  return server;
}
