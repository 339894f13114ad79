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
import { getMembershipId, getSignupId } from '../../domain/ids.js';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

let convention;
let users;
let paths;
let table;

beforeAll(async () => {
  convention = await backEnd.createConvention();
  const [host, player, member, removedMember] = await backEnd.createMembers(convention, 4);
  const { organizer: outsider } = await backEnd.createConvention();
  users = {
    host,
    player,
    member,
    organizer: convention.organizer,
    'removed member': removedMember,
    'member of another convention': outsider,
    'signed-out user': null,
  };
  table = await backEnd.createTable(convention, { host, players: [player] });
  paths = {
    tables: `tables/${table.id}`,
    signups: `signups/${getSignupId(table.id, player.userId)}`,
  };
  const membershipId = getMembershipId(convention.id, removedMember.userId);
  await backEnd.setFields(`memberships/${membershipId}`, { status: 'removed' });
});

describe.each(['tables', 'signups'])('%s', (collectionName) => {
  function getReference(role) {
    return doc(getClientFirestore(users[role]), paths[collectionName]);
  }

  function listDocuments(role, ...constraints) {
    return getDocs(
      query(collection(getClientFirestore(users[role]), collectionName), ...constraints),
    );
  }

  test.each(['host', 'player', 'member'])('the %s can read', async (role) => {
    await assertSucceeds(getDoc(getReference(role)));
    await assertSucceeds(listDocuments(role, where('conventionId', '==', convention.id)));
  });

  test.each(['removed member', 'member of another convention', 'signed-out user'])(
    'a %s cannot read',
    async (role) => {
      await assertFails(getDoc(getReference(role)));
      await assertFails(listDocuments(role, where('conventionId', '==', convention.id)));
    },
  );

  test('a member cannot list across conventions', async () => {
    await assertFails(listDocuments('member'));
  });

  test.each([
    'host',
    'player',
    'member',
    'organizer',
    'member of another convention',
    'signed-out user',
  ])('the %s cannot update or delete', async (role) => {
    await assertFails(updateDoc(getReference(role), { seats: 20, sequenceNumber: 0 }));
    await assertFails(deleteDoc(getReference(role)));
  });
});

test('a member cannot seat themselves', async () => {
  const { userId } = users.member;
  const reference = doc(getClientFirestore(users.member), 'signups', getSignupId(table.id, userId));

  await assertFails(
    setDoc(reference, { tableId: table.id, conventionId: convention.id, userId, kind: 'seated' }),
  );
});

test('a member cannot create a table directly', async () => {
  const reference = doc(getClientFirestore(users.member), 'tables', backEnd.createId());

  await assertFails(
    setDoc(reference, { conventionId: convention.id, hostId: users.member.userId }),
  );
});
