import { subscribeToUserId } from '../firebase/authState';
import { clearCache, readCacheOwner } from '../services/cache';
import { openUserSession } from './userSession';

/**
 * Keeps one user session open for whoever is signed in, and calls `onChange` with
 * `{ status, ...userSession }`, where `status` is "loading", "signed-out" or "signed-in".
 * Returns the stop function.
 */
export function startSessionLifecycle(services, onChange) {
  let requestedUserId;
  let userSession = null;
  let lastTransition = Promise.resolve();

  // Transitions run one at a time, so that one user's last write cannot follow the clearing.
  function enqueueTransition(runTransition) {
    lastTransition = lastTransition.then(runTransition).catch(console.error);
  }

  async function closeUserSession() {
    await userSession?.closeSession();
    userSession = null;
  }

  function switchUser(userId) {
    if (userId === requestedUserId) return;
    requestedUserId = userId;
    enqueueTransition(async () => {
      onChange({ status: userId ? 'loading' : 'signed-out' });
      await closeUserSession();
      if (!userId) return clearCache(services.storage);
      userSession = await openUserSession(services, userId);
      onChange({ status: 'signed-in', ...userSession });
    });
  }

  // Without signal, Auth can take a minute to restore its session. The cache shows meanwhile.
  enqueueTransition(async () => {
    const ownerId = await readCacheOwner(services.storage);
    if (ownerId && requestedUserId === undefined) switchUser(ownerId);
  });
  const unsubscribe = subscribeToUserId(services.auth, switchUser);

  return () => {
    unsubscribe();
    requestedUserId = null;
    enqueueTransition(closeUserSession);
  };
}
