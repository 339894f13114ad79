import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getMembershipId } from '../../domain/ids.js';
import { ALL_ROLES, createUsersByRole, MEMBER_ROLES, NON_MEMBER_ROLES } from '../support/roles.js';
import * as client from '../support/rules.js';
import { backEnd } from '../support/server.js';

let convention;
let users;
let paths;

function getMembershipPath({ userId }) {
  return `memberships/${getMembershipId(convention.id, userId)}`;
}

beforeAll(async () => {
  convention = await backEnd.createConvention();
  users = await createUsersByRole(convention);
  paths = {
    conventions: `conventions/${convention.id}`,
    rooms: `rooms/${convention.rooms[0].id}`,
    memberships: getMembershipPath(users.organizer),
  };
});

describe.each(['conventions', 'rooms', 'memberships'])('a document of %s', (collectionName) => {
  test.each(MEMBER_ROLES)('can be read by the %s', async (role) => {
    await assertSucceeds(client.getDocument(users[role], paths[collectionName]));
  });

  test.each(NON_MEMBER_ROLES)('cannot be read by a %s', async (role) => {
    await assertFails(client.getDocument(users[role], paths[collectionName]));
  });

  test.each(ALL_ROLES)('cannot be written by the %s', async (role) => {
    const path = paths[collectionName];
    const newPath = `${collectionName}/${backEnd.createId()}`;

    await assertFails(client.setDocument(users[role], newPath, { conventionId: convention.id }));
    await assertFails(client.updateDocument(users[role], path, { name: 'Changed' }));
    await assertFails(client.deleteDocument(users[role], path));
  });

  test('cannot be listed without a filter', async () => {
    await assertFails(client.listDocuments(users.organizer, collectionName));
  });
});

describe.each(['rooms', 'memberships'])('the %s of a convention', (collectionName) => {
  function listAsRole(role) {
    return client.listDocuments(users[role], collectionName, { conventionId: convention.id });
  }

  test.each(MEMBER_ROLES)('can be listed by the %s', (role) => assertSucceeds(listAsRole(role)));

  test.each(NON_MEMBER_ROLES)('cannot be listed by a %s', (role) => assertFails(listAsRole(role)));
});

test('a convention cannot be found by its join code', async () => {
  const user = users['member of another convention'];

  await assertFails(client.listDocuments(user, 'conventions', { joinCode: convention.joinCode }));
});

test('a removed member can read their own membership', async () => {
  const user = users['removed member'];

  await assertSucceeds(client.getDocument(user, getMembershipPath(user)));
});

test('a user can list their own memberships', async () => {
  const { userId } = users.attendee;

  await assertSucceeds(client.listDocuments(users.attendee, 'memberships', { userId }));
});

test('a user cannot list the conventions of a fellow member', async () => {
  const { userId } = users.organizer;

  await assertFails(client.listDocuments(users.attendee, 'memberships', { userId }));
});

test('an attendee cannot raise their role', async () => {
  const user = users.attendee;

  await assertFails(client.updateDocument(user, getMembershipPath(user), { role: 'organizer' }));
});

test('a removed member cannot reactivate their membership', async () => {
  const user = users['removed member'];

  await assertFails(client.updateDocument(user, getMembershipPath(user), { status: 'active' }));
});

test('a non-member cannot create their own membership', async () => {
  const user = users['member of another convention'];
  const membership = {
    conventionId: convention.id,
    userId: user.userId,
    role: 'attendee',
    status: 'active',
  };

  await assertFails(client.setDocument(user, getMembershipPath(user), membership));
});
