import attempt from 'lodash/attempt';

const SESSIONS_KEY = 'signIn/pendingSessions';
const INSTALLATION_ID_KEY = 'signIn/installationId';

// The link in an e-mail can belong to an earlier attempt than the latest.
const MAX_PENDING_SESSION_COUNT = 5;

/** Returns the `{ sessionId, codeVerifier }` pairs of unfinished sign-ins, newest first. */
export async function readPendingSessions(storage) {
  const sessions = attempt(JSON.parse, await storage.getItem(SESSIONS_KEY));
  return Array.isArray(sessions) ? sessions : [];
}

export async function addPendingSession(storage, session) {
  const sessions = [session, ...(await readPendingSessions(storage))];
  await storage.setItem(SESSIONS_KEY, JSON.stringify(sessions.slice(0, MAX_PENDING_SESSION_COUNT)));
}

export function clearPendingSessions(storage) {
  return storage.removeItem(SESSIONS_KEY);
}

/** Returns the random id that separates this phone from others on its network in the rate limit. */
export async function getInstallationId(storage, createId) {
  const installationId = (await storage.getItem(INSTALLATION_ID_KEY)) ?? createId();
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
