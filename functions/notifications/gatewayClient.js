import chunk from 'lodash/chunk.js';
import pLimit from 'p-limit';

// The gateway speaks the format of gorush: https://github.com/appleboy/gorush

// The default of gorush's `core.max_notification`.
const MAX_ENTRY_COUNT = 100;
const MAX_CONCURRENT_REQUEST_COUNT = 5;
const REQUEST_TIMEOUT_MS = 20_000;
const PLATFORM_CODES = { ios: 1, android: 2 };

// APNs reports a reason code, and FCM reports free text.
const INVALID_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|NotRegistered|Requested entity was not found|(invalid|not a valid)[a-z -]*registration[ -]?token/i;

// expo-notifications reads an iOS push's data from the top-level key `body`.
function createIosFields({ collapseId, text, data }, iosBundleId) {
  const fields = {
    topic: iosBundleId,
    collapse_id: collapseId,
    // Wakes the app, so that it can reschedule its reminders.
    content_available: true,
    data: { body: data },
  };
  if (!text) return { ...fields, push_type: 'background', priority: 'normal' };
  const { title, body } = text;
  return {
    ...fields,
    push_type: 'alert',
    priority: 'high',
    sound: 'default',
    title,
    message: body,
  };
}

// A top-level title would create an FCM notification block, which skips the app's background task.
function createAndroidFields({ collapseId, channelId, text, data }) {
  if (!text) return { priority: 'normal', data: { body: data } };
  return {
    priority: 'high',
    data: { title: text.title, message: text.body, channelId, tag: collapseId, body: data },
  };
}

// The gateway masks tokens in its response, so an entry has one token and is matched by `notif_id`.
function createEntry({ device, message }, iosBundleId) {
  return {
    notif_id: device.id,
    platform: PLATFORM_CODES[device.platform],
    tokens: [device.token],
    ...(device.platform === 'ios'
      ? createIosFields(message, iosBundleId)
      : createAndroidFields(message)),
  };
}

async function postBatch({ url, token, iosBundleId }, pushes) {
  const response = await fetch(`${url.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications: pushes.map((push) => createEntry(push, iosBundleId)) }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`push gateway responded with status ${response.status}`);

  const { logs } = await response.json();
  const failureLogs = (logs ?? []).filter(({ type }) => type === 'failed-push');
  const errorsByDeviceId = new Map(failureLogs.map((log) => [log.notif_id, log.error]));
  return pushes
    .filter(({ device }) => errorsByDeviceId.has(device.id))
    .map((push) => {
      const error = errorsByDeviceId.get(push.device.id);
      return { push, error, isTokenInvalid: INVALID_TOKEN_PATTERN.test(error) };
    });
}

/**
 * Posts `pushes`, each `{ device, message }`, and returns the failures that the gateway reports
 * inside a 200 response, each `{ push, error, isTokenInvalid }`. Throws when a request fails.
 * A `message` is `{ collapseId, channelId, text, data }`; `text` is null for a silent push.
 */
export async function postPushes(gatewayConfig, pushes) {
  const limit = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  const failures = await Promise.all(
    chunk(pushes, MAX_ENTRY_COUNT).map((batch) => limit(postBatch, gatewayConfig, batch)),
  );
  return failures.flat();
}
