import sortBy from 'lodash/sortBy.js';
import { describeNotification } from './notificationText.js';
import { getPushData } from './push.js';
import { MINUTE_MS } from './time.js';

const REMINDER_LEAD_MS = 15 * MINUTE_MS;

// iOS keeps only the 64 earliest scheduled notifications.
const MAX_REMINDER_COUNT = 64;

/** After one of these notification types, the recipient no longer plays at the table. */
export const SEAT_LOSS_TYPES = ['moved-to-reserve', 'removed', 'table-cancelled'];

/** These notification types can add, move or remove a reminder of the recipient. */
export const SCHEDULE_CHANGE_TYPES = [
  ...SEAT_LOSS_TYPES,
  'promoted',
  'seated-by-host',
  'host-assigned',
  'host-changed',
  'table-changed',
  'membership-ended',
  'own-change',
];

/**
 * Returns the reminders `{ id, fireAt, title, body, data }` that are still to fire at `now`.
 * `games` is the result of the `listUpcomingGames` callable, and a reminder's id is its table's id.
 */
export function buildReminders(games, timeSettings, now) {
  return sortBy(games, 'startAt')
    .filter(({ startAt }) => startAt - REMINDER_LEAD_MS > now)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ conventionId, tableId, ...params }) => {
      const notification = { type: 'reminder', conventionId, tableId, params };
      return {
        id: tableId,
        fireAt: params.startAt - REMINDER_LEAD_MS,
        ...describeNotification(notification, timeSettings),
        data: getPushData(notification),
      };
    });
}
