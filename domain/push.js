import { getNotificationPath } from './links.js';

/** The Android notification channels. The phone creates them and the server addresses them. */
export const CHANNEL_IDS = {
  myGames: 'my-games',
  newTables: 'new-tables',
  announcements: 'announcements',
  reminders: 'reminders',
};

/** These types are about the convention rather than the user's games, and no setting turns them off. */
export const CONVENTION_NOTICE_TYPES = ['announcement', 'report-received'];

export function getChannelId(type) {
  if (type === 'new-tables') return CHANNEL_IDS.newTables;
  return CONVENTION_NOTICE_TYPES.includes(type) ? CHANNEL_IDS.announcements : CHANNEL_IDS.myGames;
}

/** Returns the data that accompanies the text of a push or reminder. */
export function getPushData(notification) {
  const { type, tableId } = notification;
  return { type, tableId, path: getNotificationPath(notification) };
}
