import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useSession } from '../context/SessionContext';

const SIGNED_OUT_STORE = createStore(() => ({ isOffline: false, lastUpdatedAt: null }));

/** Returns `{ isOffline, lastUpdatedAt }`. `lastUpdatedAt` is null before the first server reply. */
export function useConnection() {
  const { connection } = useSession();
  return useStore(connection?.store ?? SIGNED_OUT_STORE);
}
