import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { profileSchema } from '../../domain/schemas/profile.js';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

const NEW_PROFILE = {
  displayName: 'Sam',
  pushNewTables: true,
  pushMyGames: true,
  createdAt: serverTimestamp(),
};

const users = { 'signed-out user': null };

function getProfileReference(viewer, owner = viewer) {
  return doc(getClientFirestore(viewer), 'users', owner.userId);
}

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  users.owner = await backEnd.createMember(convention);
  users.organizer = convention.organizer;
  users['other member'] = await backEnd.createMember(convention);
  users['non-member'] = await backEnd.createUser();
});

describe('the owner', () => {
  test('reads their profile', () => assertSucceeds(getDoc(getProfileReference(users.owner))));

  test('creates their profile', async () => {
    const user = await backEnd.createUser({ hasProfile: false });

    await assertSucceeds(setDoc(getProfileReference(user), NEW_PROFILE));
  });

  test('cannot choose the creation time', async () => {
    const user = await backEnd.createUser({ hasProfile: false });

    await assertFails(
      setDoc(getProfileReference(user), { ...NEW_PROFILE, createdAt: Timestamp.fromMillis(0) }),
    );
  });

  test('changes their settings', () =>
    assertSucceeds(
      updateDoc(getProfileReference(users.owner), {
        pushNewTables: false,
        pushMyGames: false,
        remindersEnabled: false,
        blockedUserIds: [users['non-member'].userId],
      }),
    ));

  test.each([
    ['the shortest values', { displayName: 'Jo', contactNote: '' }],
    ['the longest values', { displayName: 'x'.repeat(40), contactNote: 'x'.repeat(200) }],
    [
      'the longest values in Japanese',
      { displayName: '卓'.repeat(40), contactNote: '卓'.repeat(200) },
    ],
    ['a name of two emoji', { displayName: '🎲🎲' }],
    ['the longest name of emoji', { displayName: '🎲'.repeat(20) }],
  ])('saves %s that the form accepts', (_, fields) =>
    assertSucceeds(updateDoc(getProfileReference(users.owner), profileSchema.parse(fields))),
  );

  test.each([
    ['a short name', { displayName: 'S' }],
    ['a blank name', { displayName: '   ' }],
    ['a long name', { displayName: 'x'.repeat(41) }],
    ['a long contact note', { contactNote: 'x'.repeat(201) }],
    ['a toggle that is not a boolean', { pushMyGames: 'yes' }],
    ['a block list that is not a list', { blockedUserIds: 'everyone' }],
    [
      '501 blocked people',
      { blockedUserIds: Array.from({ length: 501 }, (_, index) => `user${index}`) },
    ],
    ['a role', { role: 'organizer' }],
    ['a new creation time', { createdAt: serverTimestamp() }],
  ])('cannot save %s', (_, fields) =>
    assertFails(updateDoc(getProfileReference(users.owner), fields)),
  );

  test('cannot delete their profile directly', () =>
    assertFails(deleteDoc(getProfileReference(users.owner))));

  test('cannot list profiles', () =>
    assertFails(getDocs(collection(getClientFirestore(users.owner), 'users'))));

  test('cannot recreate their profile after deleting their account', async () => {
    const user = await backEnd.createUser();
    await user.callFunction('deleteAccount');

    await assertFails(setDoc(getProfileReference(user), NEW_PROFILE));
  });
});

describe.each(['organizer', 'other member', 'non-member', 'signed-out user'])('the %s', (role) => {
  test('cannot read the profile', () =>
    assertFails(getDoc(getProfileReference(users[role], users.owner))));

  test('cannot change the profile', () =>
    assertFails(updateDoc(getProfileReference(users[role], users.owner), { pushMyGames: false })));

  test("cannot create another user's profile", () =>
    assertFails(
      setDoc(getProfileReference(users[role], { userId: backEnd.createId() }), NEW_PROFILE),
    ));
});
