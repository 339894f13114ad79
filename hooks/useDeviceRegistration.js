import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { resetDevice } from '../services/resetDevice';
import { useCallFunction } from './useCallable';
import { useConnection } from './useConnection';
import { useForegroundEffect } from './useForegroundEffect';
import { usePushPermission } from './usePushPermission';
import { usePhoneTimeSettings } from './useTimeFormatter';

const TOKEN_CACHE_KEY = 'deviceToken';
const UNREGISTER_TIMEOUT_MS = 5000;

/** Keeps this device registered for the signed-in user, and resets it when the session ends. */
export function useDeviceRegistration() {
  const { auth, pushService } = useServices();
  const { userId, cache } = useSession();
  const { isOffline } = useConnection();
  const { status } = usePushPermission();
  const timeSettings = usePhoneTimeSettings();
  const callFunction = useCallFunction();
  const isEnabled = status === 'granted' && !isOffline;

  const tokenQuery = useQuery({
    queryKey: ['deviceToken'],
    queryFn: () => pushService.getDeviceToken(),
    enabled: isEnabled,
  });
  const device = tokenQuery.data;

  // A query rather than a mutation: the call is idempotent and must be repeated until it succeeds.
  const registrationQuery = useQuery({
    queryKey: ['deviceRegistration', device, timeSettings],
    queryFn: async () => {
      cache.writeValue(TOKEN_CACHE_KEY, device.token, { isPinned: true });
      await callFunction('registerDevice', { ...device, ...timeSettings });
      return device.token;
    },
    enabled: isEnabled && Boolean(device),
    retry: 3,
    staleTime: Infinity,
    gcTime: 0,
  });

  useForegroundEffect(() => {
    if (!isEnabled) return;
    // The system can replace the token while the app is in the background.
    tokenQuery.refetch();
    if (registrationQuery.isError) registrationQuery.refetch();
  });

  // A session can also end without a sign-out, for example when another phone deletes the account.
  useEffect(
    () => () => {
      auth
        .authStateReady()
        .then(() => auth.currentUser?.uid !== userId && resetDevice(pushService));
    },
    [auth, pushService, userId],
  );
}

/** Returns the async function to await before sign-out. It never rejects, and is quick offline. */
export function useUnregisterDevice() {
  const { pushService } = useServices();
  const { cache } = useSession();
  const callFunction = useCallFunction();

  return async () => {
    const token = cache.readValue(TOKEN_CACHE_KEY);
    await Promise.allSettled([
      token && callFunction('unregisterDevice', { token }, { timeoutMs: UNREGISTER_TIMEOUT_MS }),
      resetDevice(pushService),
    ]);
  };
}
