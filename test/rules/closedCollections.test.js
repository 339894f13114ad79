import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

const CLOSED_COLLECTIONS = [
  'appleTokens',
  'broadcasts',
  'deletedConventions',
  'deletedUsers',
  'deviceTokens',
  'digestWindows',
  'gameRequests',
  'gameSearches',
  'imports',
  'tableCounts',
  'joinCodes',
  'leases',
  'memberCleanups',
  'rateLimits',
  'reports',
  'signInSessions',
  'threadParticipants',
];

const users = { 'signed-out user': null };
let conventionId;

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  conventionId = convention.id;
  users.organizer = convention.organizer;
  users.member = await backEnd.createMember(convention);
  users['non-member'] = await backEnd.createUser();
});

describe.each(CLOSED_COLLECTIONS)('%s', (collectionName) => {
  test.each(['organizer', 'member', 'non-member', 'signed-out user'])(
    'is closed to the %s, even for a document that names them',
    async (role) => {
      const firestore = getClientFirestore(users[role]);
      const userId = users[role]?.userId ?? backEnd.createId();
      const reference = doc(firestore, collectionName, userId);
      await backEnd.setFields(reference.path, { userId, conventionId });

      await assertFails(getDoc(reference));
      await assertFails(
        getDocs(
          query(
            collection(firestore, collectionName),
            where('userId', '==', userId),
            where('conventionId', '==', conventionId),
          ),
        ),
      );
      await assertFails(setDoc(reference, { userId, conventionId }));
      await assertFails(
        setDoc(doc(firestore, collectionName, backEnd.createId()), { userId, conventionId }),
      );
      await assertFails(deleteDoc(reference));
    },
  );
});
