import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getMembershipId } from '../../domain/ids.js';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

const MEMBERS = ['organizer', 'attendee'];
const NON_MEMBERS = [
  'member who left',
  'removed member',
  'member of another convention',
  'signed-out user',
];

let convention;
let users;
let paths;

function getMembershipPath({ userId }) {
  return `memberships/${getMembershipId(convention.id, userId)}`;
}

function getReference(userName, path) {
  return doc(getClientFirestore(users[userName]), path);
}

function listDocuments(userName, collectionName, ...constraints) {
  return getDocs(
    query(collection(getClientFirestore(users[userName]), collectionName), ...constraints),
  );
}

beforeAll(async () => {
  convention = await backEnd.createConvention();
  const { id: conventionId, organizer } = convention;
  const [attendee, formerMember, removedMember] = await backEnd.createMembers(convention, 3);
  await formerMember.callFunction('leaveConvention', { conventionId });
  await organizer.callFunction('removeMember', { conventionId, userId: removedMember.userId });
  users = {
    organizer,
    attendee,
    'member who left': formerMember,
    'removed member': removedMember,
    'member of another convention': (await backEnd.createConvention()).organizer,
    'signed-out user': null,
  };
  paths = {
    conventions: `conventions/${conventionId}`,
    rooms: `rooms/${convention.rooms[0].id}`,
    memberships: getMembershipPath(organizer),
  };
});

describe.each(['conventions', 'rooms', 'memberships'])('a document of %s', (collectionName) => {
  test.each(MEMBERS)('can be read by the %s', async (userName) => {
    await assertSucceeds(getDoc(getReference(userName, paths[collectionName])));
  });

  test.each(NON_MEMBERS)('cannot be read by a %s', async (userName) => {
    await assertFails(getDoc(getReference(userName, paths[collectionName])));
  });

  test.each([...MEMBERS, ...NON_MEMBERS])('cannot be written by the %s', async (userName) => {
    const reference = getReference(userName, paths[collectionName]);
    const newReference = getReference(userName, `${collectionName}/${backEnd.createId()}`);

    await assertFails(setDoc(newReference, { conventionId: convention.id }));
    await assertFails(updateDoc(reference, { name: 'Changed' }));
    await assertFails(deleteDoc(reference));
  });

  test('cannot be listed without a filter', async () => {
    await assertFails(listDocuments('organizer', collectionName));
  });
});

describe.each(['rooms', 'memberships'])('the %s of a convention', (collectionName) => {
  test.each(MEMBERS)('can be listed by the %s', async (userName) => {
    await assertSucceeds(
      listDocuments(userName, collectionName, where('conventionId', '==', convention.id)),
    );
  });

  test.each(NON_MEMBERS)('cannot be listed by a %s', async (userName) => {
    await assertFails(
      listDocuments(userName, collectionName, where('conventionId', '==', convention.id)),
    );
  });
});

test('a convention cannot be found by its join code', async () => {
  const constraint = where('joinCode', '==', convention.joinCode);

  await assertFails(listDocuments('member of another convention', 'conventions', constraint));
});

test('a removed member can read their own membership', async () => {
  await assertSucceeds(
    getDoc(getReference('removed member', getMembershipPath(users['removed member']))),
  );
});

test('a user can list their own memberships', async () => {
  await assertSucceeds(
    listDocuments('attendee', 'memberships', where('userId', '==', users.attendee.userId)),
  );
});

test('a user cannot list the conventions of a fellow member', async () => {
  await assertFails(
    listDocuments('attendee', 'memberships', where('userId', '==', users.organizer.userId)),
  );
});

test('an attendee cannot raise their role', async () => {
  const reference = getReference('attendee', getMembershipPath(users.attendee));

  await assertFails(updateDoc(reference, { role: 'organizer' }));
});

test('a removed member cannot reactivate their membership', async () => {
  const reference = getReference('removed member', getMembershipPath(users['removed member']));

  await assertFails(updateDoc(reference, { status: 'active' }));
});

test('a non-member cannot create their own membership', async () => {
  const outsider = users['member of another convention'];
  const reference = getReference('member of another convention', getMembershipPath(outsider));
  const membership = {
    conventionId: convention.id,
    userId: outsider.userId,
    role: 'attendee',
    status: 'active',
  };

  await assertFails(setDoc(reference, membership));
});
