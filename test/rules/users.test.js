import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { profileSchema } from '../../domain/schemas/profile.js';
import { ALL_ROLES, createUsersByRole } from '../support/roles.js';
import * as client from '../support/rules.js';
import { backEnd } from '../support/server.js';

const NEW_PROFILE = {
  displayName: 'Sam',
  pushNewTables: true,
  pushMyGames: true,
  createdAt: serverTimestamp(),
};

let owner;
let users;

function getProfilePath({ userId }) {
  return `users/${userId}`;
}

function createOwnProfile(user, fields) {
  return client.setDocument(user, getProfilePath(user), { ...NEW_PROFILE, ...fields });
}

function updateProfile(user, fields) {
  return client.updateDocument(user, getProfilePath(owner), fields);
}

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  owner = await backEnd.createMember(convention);
  users = await createUsersByRole(convention);
});

describe('the owner', () => {
  test('reads their profile', () =>
    assertSucceeds(client.getDocument(owner, getProfilePath(owner))));

  test('creates their profile', async () => {
    const user = await backEnd.createUser({ hasProfile: false });

    await assertSucceeds(createOwnProfile(user));
  });

  test('cannot choose the creation time', async () => {
    const user = await backEnd.createUser({ hasProfile: false });

    await assertFails(createOwnProfile(user, { createdAt: Timestamp.fromMillis(0) }));
  });

  test('changes their settings', () =>
    assertSucceeds(
      updateProfile(owner, {
        pushNewTables: false,
        pushMyGames: false,
        remindersEnabled: false,
        blockedUserIds: [users.attendee.userId],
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
    assertSucceeds(updateProfile(owner, profileSchema.parse(fields))),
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
  ])('cannot save %s', (_, fields) => assertFails(updateProfile(owner, fields)));

  test('cannot delete their profile directly', () =>
    assertFails(client.deleteDocument(owner, getProfilePath(owner))));

  test('cannot list profiles', () => assertFails(client.listDocuments(owner, 'users')));

  test('cannot recreate their profile after deleting their account', async () => {
    const user = await backEnd.createUser();
    await user.callFunction('deleteAccount');

    await assertFails(createOwnProfile(user));
  });
});

describe.each(ALL_ROLES)('the %s', (role) => {
  test('cannot read the profile', () =>
    assertFails(client.getDocument(users[role], getProfilePath(owner))));

  test('cannot change the profile', () =>
    assertFails(updateProfile(users[role], { pushMyGames: false })));

  test("cannot create another user's profile", () =>
    assertFails(client.setDocument(users[role], `users/${backEnd.createId()}`, NEW_PROFILE)));
});
