import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { buildReminders, SCHEDULE_CHANGE_TYPES } from '../domain/reminders';
import { useCallFunction } from './useCallable';
import { useConnection } from './useConnection';
import { useForegroundEffect } from './useForegroundEffect';
import { useUnreadNotifications } from './useInbox';
import { useMemberships } from './useMemberships';
import { useProfile } from './useProfile';
import { usePushPermission } from './usePushPermission';
import { usePhoneTimeSettings } from './useTimeFormatter';

const QUERY_KEY = ['upcomingGames'];

// A reset also discards the last result and any request in flight, which can predate the change.
function refreshUpcomingGames(queryClient) {
  return queryClient.resetQueries({ queryKey: QUERY_KEY });
}

/** Reschedules the reminders whenever the JSON form of `watchedValue` changes. */
export function useReminderRefresh(watchedValue) {
  const queryClient = useQueryClient();
  const fingerprint = JSON.stringify(watchedValue);
  useEffect(() => {
    refreshUpcomingGames(queryClient);
  }, [queryClient, fingerprint]);
}

/**
 * Schedules a reminder for each upcoming game in all of the user's conventions. The games come
 * only from the server: the cache can be older than a cancellation that the background task applied.
 */
export function useReminders() {
  const { pushService, clock } = useServices();
  const queryClient = useQueryClient();
  const callFunction = useCallFunction();
  const { isOffline } = useConnection();
  const { status } = usePushPermission();
  const { timezone, uses24HourClock } = usePhoneTimeSettings();
  const isSettingOff = useProfile().data?.remindersEnabled === false;
  const conventionIds = useMemberships().data?.map(({ conventionId }) => conventionId);
  const latestChange = useUnreadNotifications().find(({ type }) =>
    SCHEDULE_CHANGE_TYPES.includes(type),
  );

  const { data, dataUpdatedAt } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => callFunction('listUpcomingGames'),
    enabled: status === 'granted' && !isSettingOff && !isOffline,
    retry: 5,
  });
  useReminderRefresh([conventionIds, latestChange?.id]);
  useForegroundEffect(() => refreshUpcomingGames(queryClient));

  useEffect(() => {
    if (isSettingOff) {
      pushService.setReminders([]);
    } else if (data) {
      const timeSettings = { timezone, uses24HourClock };
      pushService.setReminders(buildReminders(data.games, timeSettings, clock.getNow()));
    }
  }, [pushService, clock, isSettingOff, data, dataUpdatedAt, timezone, uses24HourClock]);
}
