import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useForegroundEffect } from './useForegroundEffect';

const QUERY_KEY = ['pushPermission'];

/**
 * Returns `{ status, requestPermission, openSystemSettings }`. `status` is "granted", "denied",
 * "undetermined", or undefined until it is known. `requestPermission` shows the system dialog only
 * if the user has never answered it, so call it after any action that leads to notifications.
 */
export function usePushPermission() {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushService.getPermissionStatus(),
    staleTime: Infinity,
  });
  useForegroundEffect(refetch);

  async function requestPermission() {
    queryClient.setQueryData(QUERY_KEY, await pushService.requestPermission());
  }

  return { status, requestPermission, openSystemSettings: () => Linking.openSettings() };
}
