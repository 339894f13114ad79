import { LIMITS } from '../../domain/limits.js';
import { getMemberNameFields } from '../../domain/memberNames.js';

const FILLER = ' and the Extraordinarily Long Anniversary Collector’s Edition';

function extendText(text, length) {
  return text && `${text.padEnd(length - 1, FILLER)}.`;
}

function extendFields(record, lengthByField) {
  const fields = Object.entries(lengthByField)
    .filter(([field]) => record[field])
    .map(([field, length]) => [field, extendText(record[field], length)]);
  return { ...record, ...Object.fromEntries(fields) };
}

function applyLongText(records) {
  const { nameLength, noteLength, contactNoteLength, messageLength } = LIMITS;
  const displayName = LIMITS.displayNameLength.max;
  function extendCollection(collectionName, lengthByField) {
    return records[collectionName].map((record) => extendFields(record, lengthByField));
  }
  return {
    ...records,
    users: extendCollection('users', { displayName, contactNote: contactNoteLength }),
    conventions: extendCollection('conventions', { name: nameLength }),
    memberships: extendCollection('memberships', { displayName }).map((membership) => ({
      ...membership,
      ...getMemberNameFields(membership.displayName),
    })),
    rooms: extendCollection('rooms', { name: nameLength }),
    tables: extendCollection('tables', { gameTitle: nameLength, note: noteLength }),
    signups: extendCollection('signups', { guestName: displayName }),
    messages: extendCollection('messages', { text: messageLength }),
    lfgPosts: extendCollection('lfgPosts', { gameTitle: nameLength, note: noteLength }),
    reports: extendCollection('reports', { note: noteLength }),
    notifications: records.notifications.map((notification) => ({
      ...notification,
      params: extendFields(notification.params, {
        gameTitle: nameLength,
        roomName: nameLength,
        title: nameLength,
      }),
    })),
  };
}

function removeContent({ users, conventions, joinCodes, memberships, rooms, games }) {
  return {
    users,
    conventions: conventions.map((convention) => ({ ...convention, pinnedMessageId: null })),
    joinCodes,
    memberships,
    rooms,
    games,
  };
}

/** For each value of a scene's `data`, the function that derives its records from the demo's. */
export const DATA_VARIANTS = {
  demo: (records) => records,
  empty: removeContent,
  longText: applyLongText,
};
