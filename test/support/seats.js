import sortBy from 'lodash/sortBy.js';
import { backEnd } from './server.js';

/** Returns `{ convention, players }`. The players are attendees named "Player 1" and so on. */
export async function createConventionWithPlayers(playerCount) {
  const convention = await backEnd.createConvention();
  return { convention, players: await backEnd.createMembers(convention, playerCount) };
}

export function signUp(user, table) {
  return user.callFunction('signUpForTable', { tableId: table.id });
}

export function leaveTable(user, table) {
  return user.callFunction('leaveTable', { tableId: table.id });
}

export function switchTable(user, source, target) {
  return user.callFunction('switchTable', { fromTableId: source.id, toTableId: target.id });
}

export function getTable(tableId) {
  return backEnd.getRecord(`tables/${tableId}`);
}

/** Returns the names at a table as `{ seated, reserve }`, each in signup order. */
export async function getSeating(tableId) {
  const signups = sortBy(await backEnd.listRecords('signups', { tableId }), 'sequenceNumber');
  const seating = { seated: [], reserve: [] };
  for (const { userId, guestName, kind, position } of signups) {
    const name = guestName ?? (await backEnd.getRecord(`users/${userId}`)).displayName;
    if (kind === 'seated') seating.seated.push(name);
    else seating.reserve[position - 1] = name;
  }
  return seating;
}

/** Returns the notifications about a table as sorted strings such as "Player 2: promoted". */
export async function listNotified(tableId) {
  const notifications = await backEnd.listRecords('notifications', { tableId });
  const descriptions = notifications.map(async ({ userId, type }) => {
    const { displayName } = await backEnd.getRecord(`users/${userId}`);
    return `${displayName}: ${type}`;
  });
  return (await Promise.all(descriptions)).toSorted();
}

export async function getNotificationParams(tableId, { userId }) {
  const [notification] = await backEnd.listRecords('notifications', { tableId, userId });
  return notification.params;
}

/** Sets the time that the functions see until the end of the test. */
export function setServerTime(now) {
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(now);
}

/** Stores `count` guest signups, without the one call for each that a fixture would need. */
export async function storeGuestSignups(table, count) {
  const batch = backEnd.firestore.batch();
  for (let index = 0; index < count; index += 1) {
    const isSeated = index < table.seats;
    batch.create(backEnd.firestore.doc(`signups/${table.id}_guest_${index}`), {
      tableId: table.id,
      conventionId: table.conventionId,
      userId: null,
      guestName: `Guest ${index + 1}`,
      kind: isSeated ? 'seated' : 'reserve',
      position: isSeated ? null : index - table.seats + 1,
      sequenceNumber: index + 1,
    });
  }
  await batch.commit();
}
