import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

const users = { 'a signed-out user': null };
let fields;
let path;

beforeAll(async () => {
  const convention = await backEnd.createConvention();
  users.recipient = await backEnd.createMember(convention);
  users['another member'] = await backEnd.createMember(convention);
  users['an organizer'] = convention.organizer;
  users['a non-member'] = await backEnd.createUser();
  fields = { userId: users.recipient.userId, conventionId: convention.id, type: 'promoted' };
  path = `notifications/${backEnd.createId()}`;
  await backEnd.setFields(path, { ...fields, readAt: null });
});

function getReference(userName, documentPath = path) {
  return doc(getClientFirestore(users[userName]), documentPath);
}

function listInbox(userName) {
  const notifications = collection(getClientFirestore(users[userName]), 'notifications');
  return getDocs(query(notifications, where('userId', '==', users.recipient.userId)));
}

describe('the recipient', () => {
  test('lists their inbox', () => assertSucceeds(listInbox('recipient')));

  test('marks a notification read', () =>
    assertSucceeds(updateDoc(getReference('recipient'), { readAt: serverTimestamp() })));

  test('cannot choose the time of reading', () =>
    assertFails(updateDoc(getReference('recipient'), { readAt: new Date(0) })));

  test('cannot change another field', () =>
    assertFails(
      updateDoc(getReference('recipient'), { readAt: serverTimestamp(), type: 'removed' }),
    ));

  test('cannot create a notification', () =>
    assertFails(setDoc(getReference('recipient', `notifications/${backEnd.createId()}`), fields)));

  test('cannot delete a notification', () => assertFails(deleteDoc(getReference('recipient'))));
});

describe.each(['another member', 'an organizer', 'a non-member', 'a signed-out user'])(
  '%s',
  (userName) => {
    test('cannot read the notification', () => assertFails(getDoc(getReference(userName))));

    test('cannot list the inbox', () => assertFails(listInbox(userName)));

    test('cannot mark the notification read', () =>
      assertFails(updateDoc(getReference(userName), { readAt: serverTimestamp() })));
  },
);
