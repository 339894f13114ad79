import { createHash } from 'node:crypto';
import { getSeedUserId } from '../testLogins.js';

const CLIENT_ID_LENGTH = 20;

/**
 * Returns functions that map the keys of the seed data to ids. User ids depend only on `namespace`,
 * so a phone stays signed in. The other ids change with `seededAt`, so it drops its cached tables.
 */
export function createSeedIds(namespace, seededAt) {
  function createId(kind, key) {
    const hash = createHash('sha256').update(`${namespace}/${seededAt}/${kind}/${key}`);
    return hash.digest('hex').slice(0, CLIENT_ID_LENGTH);
  }
  return {
    conventionId: createId('convention', 'current'),
    upcomingConventionId: createId('convention', 'upcoming'),
    getUserId: (person) => getSeedUserId(namespace, person),
    getRoomId: (key) => createId('room', key),
    getTableId: (key) => createId('table', key),
    getPostId: (key) => createId('post', key),
    getMessageId: (key) => createId('message', key),
    getNotificationId: (key) => createId('notification', key),
  };
}
