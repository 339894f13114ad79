import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { ALL_ROLES, createUsersByRole } from '../support/roles.js';
import * as client from '../support/rules.js';
import { backEnd } from '../support/server.js';

const PATH = `notifications/${backEnd.createId()}`;

let users;
let recipient;
let fields;

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  users = await createUsersByRole(convention);
  recipient = await backEnd.createMember(convention);
  fields = { userId: recipient.userId, conventionId: convention.id, type: 'promoted' };
  await backEnd.setFields(PATH, { ...fields, readAt: null });
});

function listInbox(user) {
  return client.listDocuments(user, 'notifications', { userId: recipient.userId });
}

describe('the recipient', () => {
  test('lists their inbox', () => assertSucceeds(listInbox(recipient)));

  test('marks a notification read', () =>
    assertSucceeds(client.updateDocument(recipient, PATH, { readAt: serverTimestamp() })));

  test('cannot choose the time of reading', () =>
    assertFails(client.updateDocument(recipient, PATH, { readAt: new Date(0) })));

  test('cannot change another field', () =>
    assertFails(
      client.updateDocument(recipient, PATH, { readAt: serverTimestamp(), type: 'removed' }),
    ));

  test('cannot create a notification', () =>
    assertFails(client.setDocument(recipient, `notifications/${backEnd.createId()}`, fields)));

  test('cannot delete a notification', () => assertFails(client.deleteDocument(recipient, PATH)));
});

describe.each(ALL_ROLES)('the %s', (role) => {
  test('cannot read the notification', () => assertFails(client.getDocument(users[role], PATH)));

  test('cannot list the inbox', () => assertFails(listInbox(users[role])));

  test('cannot mark the notification read', () =>
    assertFails(client.updateDocument(users[role], PATH, { readAt: serverTimestamp() })));
});
