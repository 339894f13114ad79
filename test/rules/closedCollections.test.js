import { assertFails } from '@firebase/rules-unit-testing';
import { createUsersByRole, MEMBER_ROLES } from '../support/roles.js';
import * as client from '../support/rules.js';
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
  'reminderRefreshes',
  'reports',
  'signInSessions',
  'threadParticipants',
];

const ROLES = [...MEMBER_ROLES, 'member of another convention', 'signed-out user'];

let conventionId;
let users;

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  conventionId = convention.id;
  users = await createUsersByRole(convention);
});

describe.each(CLOSED_COLLECTIONS)('%s', (collectionName) => {
  test.each(ROLES)('is closed to the %s, even for a document that names them', async (role) => {
    const user = users[role];
    const fields = { userId: user?.userId ?? backEnd.createId(), conventionId };
    const path = `${collectionName}/${fields.userId}`;
    await backEnd.setFields(path, fields);

    await assertFails(client.getDocument(user, path));
    await assertFails(client.listDocuments(user, collectionName, fields));
    await assertFails(client.setDocument(user, path, fields));
    await assertFails(client.setDocument(user, `${collectionName}/${backEnd.createId()}`, fields));
    await assertFails(client.deleteDocument(user, path));
  });
});
