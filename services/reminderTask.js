import { AppState } from 'react-native';
import { buildReminders, SCHEDULE_CHANGE_TYPES, SEAT_LOSS_TYPES } from '../domain/reminders';
import { callFunction } from '../firebase/callFunction';
import { getPhoneTimeSettings } from './timeSettings';

async function refreshReminders({ auth, functions, pushService, clock }) {
  await auth.authStateReady();
  if (!auth.currentUser) return pushService.clearNotifications();

  const { games, remindersEnabled } = await callFunction(functions, 'listUpcomingGames');
  const reminders = buildReminders(games, getPhoneTimeSettings(), clock.getNow());
  return pushService.setReminders(remindersEnabled ? reminders : []);
}

/** Keeps the reminders in step with the pushes that arrive while the app is not in the foreground. */
export function registerReminderTask(services) {
  const { pushService } = services;
  return pushService.onBackgroundNotification(async ({ type, tableId }) => {
    if (AppState.currentState === 'active' || !SCHEDULE_CHANGE_TYPES.includes(type)) return;
    // This step needs no request, so it takes effect even when the refresh finds no signal.
    if (SEAT_LOSS_TYPES.includes(type)) await pushService.cancelReminder(tableId);
    await refreshReminders(services);
  });
}
