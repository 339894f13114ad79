import { AppState } from 'react-native';
import { buildReminders, SCHEDULE_CHANGE_TYPES, SEAT_LOSS_TYPES } from '../domain/reminders';
import { callFunction } from '../firebase/callFunction';
import { resetDevice } from './resetDevice';
import { getPhoneTimeSettings } from './timeSettings';

async function refreshReminders({ functions, pushService, clock }) {
  const { games, remindersEnabled } = await callFunction(functions, 'listUpcomingGames');
  const reminders = buildReminders(games, getPhoneTimeSettings(), clock.getNow());
  return pushService.setReminders(remindersEnabled ? reminders : []);
}

/** Keeps the reminders in step with the pushes that arrive while the app is not in the foreground. */
export function registerReminderTask(services) {
  const { auth, pushService } = services;
  return pushService.onBackgroundNotification(async ({ type, tableId }) => {
    if (AppState.currentState === 'active') return;
    // This step needs no request, so it takes effect even when the refresh finds no signal.
    if (SEAT_LOSS_TYPES.includes(type)) await pushService.cancelReminder(tableId);

    await auth.authStateReady();
    // A sign-out without signal leaves the token registered, so that account's pushes still arrive.
    if (!auth.currentUser) await resetDevice(pushService);
    else if (SCHEDULE_CHANGE_TYPES.includes(type)) await refreshReminders(services);
  });
}
