import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import * as client from '../support/rules.js';
import { backEnd } from '../support/server.js';

const GAME_PATH = 'games/90000001';

let user;

beforeAll(async () => {
  user = await backEnd.createUser();
  await backEnd.setFields(GAME_PATH, { title: 'Harbor Lights' });
});

test('a signed-in user reads a game', async () => {
  await assertSucceeds(client.getDocument(user, GAME_PATH));
});

test('a signed-in user can wait for a game that is not fetched yet', async () => {
  await assertSucceeds(client.getDocument(user, 'games/90000002'));
});

test('a signed-out user cannot read a game', async () => {
  await assertFails(client.getDocument(null, GAME_PATH));
});

test('a user cannot list the cached games', async () => {
  await assertFails(client.listDocuments(user, 'games'));
});

test.each([
  ['signed-in', () => user],
  ['signed-out', () => null],
])('a %s user cannot change or delete a game', async (_, getUser) => {
  await assertFails(client.setDocument(getUser(), GAME_PATH, { title: 'Changed' }));
  await assertFails(client.deleteDocument(getUser(), GAME_PATH));
});
