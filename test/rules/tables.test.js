import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getSignupId } from '../../domain/ids.js';
import { ALL_ROLES, createUsersByRole, MEMBER_ROLES, NON_MEMBER_ROLES } from '../support/roles.js';
import * as client from '../support/rules.js';
import { backEnd } from '../support/server.js';

let conventionId;
let table;
let users;
let paths;

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  const player = await backEnd.createMember(convention);
  conventionId = convention.id;
  table = await backEnd.createTable(convention, { players: [player] });
  users = { ...(await createUsersByRole(convention)), host: table.host, player };
  paths = {
    tables: `tables/${table.id}`,
    signups: `signups/${getSignupId(table.id, player.userId)}`,
  };
});

describe.each(['tables', 'signups'])('%s', (collectionName) => {
  test.each(['host', 'player', ...MEMBER_ROLES])('the %s can read', async (role) => {
    await assertSucceeds(client.getDocument(users[role], paths[collectionName]));
    await assertSucceeds(client.listDocuments(users[role], collectionName, { conventionId }));
  });

  test.each(NON_MEMBER_ROLES)('a %s cannot read', async (role) => {
    await assertFails(client.getDocument(users[role], paths[collectionName]));
    await assertFails(client.listDocuments(users[role], collectionName, { conventionId }));
  });

  test('a member cannot list across conventions', async () => {
    await assertFails(client.listDocuments(users.attendee, collectionName));
  });

  test.each(['host', 'player', ...ALL_ROLES])('the %s cannot update or delete', async (role) => {
    const path = paths[collectionName];

    await assertFails(client.updateDocument(users[role], path, { seats: 20, sequenceNumber: 0 }));
    await assertFails(client.deleteDocument(users[role], path));
  });
});

test('a member cannot seat themselves', async () => {
  const { userId } = users.attendee;
  const path = `signups/${getSignupId(table.id, userId)}`;
  const signup = { tableId: table.id, conventionId, userId, kind: 'seated' };

  await assertFails(client.setDocument(users.attendee, path, signup));
});

test('a member cannot create a table directly', async () => {
  const fields = { conventionId, hostId: users.attendee.userId };

  await assertFails(client.setDocument(users.attendee, `tables/${backEnd.createId()}`, fields));
});
