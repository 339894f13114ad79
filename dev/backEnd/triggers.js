import { LOOPBACK_HOST, PORTS } from '../environment.js';

async function sendHubRequest(action) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${action}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} returned status ${response.status}`);
}

/** Seeding needs this: the Functions emulator starts one process for each concurrent event. */
export function disableTriggers() {
  return sendHubRequest('disableBackgroundTriggers');
}

export function enableTriggers() {
  return sendHubRequest('enableBackgroundTriggers');
}
