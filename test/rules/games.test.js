import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { getClientFirestore } from '../support/rules.js';
import { backEnd } from '../support/server.js';

const GAME_PATH = 'games/90000001';

let user;

beforeAll(async () => {
  user = await backEnd.createUser();
  await backEnd.setFields(GAME_PATH, { title: 'Harbor Lights' });
});

test('a signed-in user reads a game', async () => {
  await assertSucceeds(getDoc(doc(getClientFirestore(user), GAME_PATH)));
});

test('a signed-in user can wait for a game that is not fetched yet', async () => {
  await assertSucceeds(getDoc(doc(getClientFirestore(user), 'games/90000002')));
});

test('a signed-out user cannot read a game', async () => {
  await assertFails(getDoc(doc(getClientFirestore(null), GAME_PATH)));
});

test('a user cannot list the cached games', async () => {
  await assertFails(getDocs(collection(getClientFirestore(user), 'games')));
});

test.each([
  ['signed-in', () => user],
  ['signed-out', () => null],
])('a %s user cannot change or delete a game', async (_, getUser) => {
  const reference = doc(getClientFirestore(getUser()), GAME_PATH);

  await assertFails(setDoc(reference, { title: 'Changed' }));
  await assertFails(deleteDoc(reference));
});
