import AsyncStorage from '@react-native-async-storage/async-storage';
import { redirectSystemPath } from '../../app/+native-intent';
import { HOUR_MS } from '../../domain/time';
import { clearPendingLink, pendingLinkStore } from '../../services/pendingLink';

const INVITATION = { path: 'tablecall://join/K7P2QX', initial: true };

beforeEach(clearPendingLink);

/** Empties the store's memory and reads its storage again, as a new process does. */
async function restartStore() {
  const storedState = await AsyncStorage.getItem('pendingLink');
  clearPendingLink();
  await AsyncStorage.setItem('pendingLink', storedState);
  await pendingLinkStore.persist.rehydrate();
}

test('the sign-in return URL reaches the router and keeps the pending invitation', () => {
  const returnUrl = 'tablecall://sign-in?code=abc';
  redirectSystemPath(INVITATION);

  expect(redirectSystemPath({ path: returnUrl, initial: false })).toBe(returnUrl);
  expect(pendingLinkStore.getState().link.path).toBe('/join/K7P2QX');
});

test('a pending link survives a restart', async () => {
  redirectSystemPath(INVITATION);

  await restartStore();

  expect(pendingLinkStore.getState().link.path).toBe('/join/K7P2QX');
});

test('a restart after an hour drops the pending link', async () => {
  redirectSystemPath(INVITATION);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR_MS);

  await restartStore();

  expect(pendingLinkStore.getState().link).toBeNull();
});
