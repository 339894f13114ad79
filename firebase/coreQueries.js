import { collection, query, where } from 'firebase/firestore';
import { getConventionKey } from '../domain/cacheKeys';
import { getMembershipId } from '../domain/ids';
import { defineCollectionQuery, defineDocumentQuery } from './liveQuery';

// The cache evicts the data of a query with `isPinned` last, because every screen depends on it.

function queryConvention(firestore, collectionName, conventionId, ...constraints) {
  return query(
    collection(firestore, collectionName),
    where('conventionId', '==', conventionId),
    ...constraints,
  );
}

export function getProfileQuery(userId) {
  return { ...defineDocumentQuery('profile', `users/${userId}`), isPinned: true };
}

export function getOwnMembershipsQuery(userId) {
  const liveQuery = defineCollectionQuery('memberships', (firestore) =>
    query(
      collection(firestore, 'memberships'),
      where('userId', '==', userId),
      where('status', '==', 'active'),
    ),
  );
  return { ...liveQuery, isPinned: true };
}

export function getConventionQuery(conventionId) {
  const key = getConventionKey(conventionId, 'details');
  return { ...defineDocumentQuery(key, `conventions/${conventionId}`), isPinned: true };
}

export function getRoomsQuery(conventionId) {
  const liveQuery = defineCollectionQuery(getConventionKey(conventionId, 'rooms'), (firestore) =>
    queryConvention(firestore, 'rooms', conventionId),
  );
  return { ...liveQuery, isPinned: true };
}

export function getMemberQuery(conventionId, userId) {
  return defineDocumentQuery(
    getConventionKey(conventionId, `members/${userId}`),
    `memberships/${getMembershipId(conventionId, userId)}`,
  );
}

export function getOwnSignupsQuery(conventionId, userId) {
  const key = getConventionKey(conventionId, 'ownSignups');
  const liveQuery = defineCollectionQuery(key, (firestore) =>
    queryConvention(firestore, 'signups', conventionId, where('userId', '==', userId)),
  );
  return { ...liveQuery, isPinned: true };
}

export function getTableSignupsQuery(conventionId, tableId) {
  return defineCollectionQuery(getConventionKey(conventionId, `signups/${tableId}`), (firestore) =>
    queryConvention(firestore, 'signups', conventionId, where('tableId', '==', tableId)),
  );
}

export function getGameQuery(bggId) {
  return defineDocumentQuery(`games/${bggId}`, `games/${bggId}`);
}
