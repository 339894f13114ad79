import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { HOUR_MS } from '../domain/time';

const MAX_LINK_AGE_MS = HOUR_MS;

function mergeStoredState(storedState, state) {
  const storedLink = storedState?.link;
  const isRecent = storedLink && Date.now() - storedLink.receivedAt < MAX_LINK_AGE_MS;
  return { link: state.link ?? (isRecent ? storedLink : null) };
}

/**
 * Holds `{ link: { path, receivedAt } }` until the signed-in app opens it. It is stored, because
 * the system can end the app while the user fetches the sign-in e-mail.
 */
export const pendingLinkStore = createStore(
  persist(() => ({ link: null }), {
    name: 'pendingLink',
    storage: createJSONStorage(() => AsyncStorage),
    merge: mergeStoredState,
  }),
);

export function setPendingLink(path) {
  pendingLinkStore.setState({ link: { path, receivedAt: Date.now() } });
}

export function clearPendingLink() {
  pendingLinkStore.setState({ link: null });
}
