import range from 'lodash/range.js';
import { LIMITS } from '../../domain/limits.js';
import {
  createConventionWithPlayers,
  getSeating,
  getTable,
  listNotified,
  setServerTime,
  signUp,
  storeGuestSignups,
} from '../support/seats.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let players;

beforeAll(async () => {
  ({ convention, players } = await createConventionWithPlayers(20));
});

test('seats a member while a seat is free', async () => {
  const table = await backEnd.createTable(convention);

  expect(await signUp(players[0], table)).toEqual({ kind: 'seated', position: null });
  expect(await getTable(table.id)).toMatchObject({ seatedCount: 1, status: 'open' });
  expect(await listNotified(table.id)).toEqual([]);
});

test('puts the fourth player in reserve when the host plays at a 4-seat table', async () => {
  const table = await backEnd.createTable(convention, {
    hostPlays: true,
    players: players.slice(0, 3),
  });

  expect(await signUp(players[3], table)).toEqual({ kind: 'reserve', position: 1 });
  expect(await getTable(table.id)).toMatchObject({
    seatedCount: 4,
    reserveCount: 1,
    status: 'full',
  });
});

test('gives 20 simultaneous sign-ups 4 seats and reserve positions 1 to 16', async () => {
  const table = await backEnd.createTable(convention);

  const results = await Promise.all(players.map((player) => signUp(player, table)));

  const positions = results.map(({ position }) => position);
  expect(positions).toEqual([null, null, null, null, ...range(1, 17)]);
  const names = players.map(({ displayName }) => displayName);
  expect(await getSeating(table.id)).toEqual({
    seated: names.slice(0, 4),
    reserve: names.slice(4),
  });
});

test('refuses only the faulty one of several simultaneous sign-ups', async () => {
  const table = await backEnd.createTable(convention);
  const users = [players[0], table.host, players[1]];

  const results = await Promise.allSettled(users.map((user) => signUp(user, table)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await getSeating(table.id)).seated).toEqual(['Player 1', 'Player 2']);
});

test('gives one seat to two simultaneous requests of one user', async () => {
  const table = await backEnd.createTable(convention);

  await Promise.all([signUp(players[0], table), signUp(players[0], table)]);

  expect(await getSeating(table.id)).toEqual({ seated: ['Player 1'], reserve: [] });
});

test('answers a repeat with the current position and writes nothing', async () => {
  const { host, ...table } = await backEnd.createTable(convention, {
    seats: 1,
    players: players.slice(0, 3),
  });

  expect(await signUp(players[1], table)).toEqual({ kind: 'reserve', position: 1 });
  expect(await getTable(table.id)).toEqual(table);
});

test('answers a repeat that arrives after the start', async () => {
  const table = await backEnd.createTable(convention, { players: [players[0]] });
  setServerTime(table.startAt);

  expect(await signUp(players[0], table)).toMatchObject({ kind: 'seated' });
});

test.each([
  ['signup-not-open', () => convention.signupOpensAt - 1],
  ['table-started', (table) => table.startAt],
  ['table-finished', (table) => table.endAt],
])('refuses with %s at that time', async (reason, getTime) => {
  const table = await backEnd.createTable(convention);
  setServerTime(getTime(table));

  await expectRefusal(signUp(players[0], table), reason);
});

test('refuses from signupClosesAt', async () => {
  const signupClosesAt = convention.getInstant('10:00');
  const closingConvention = await backEnd.createConvention({ signupClosesAt });
  const table = await backEnd.createTable(closingConvention);
  setServerTime(signupClosesAt);

  await expectRefusal(signUp(closingConvention.organizer, table), 'signup-closed');
});

test('refuses a cancelled table', async () => {
  const table = await backEnd.createTable(convention);
  await table.host.callFunction('cancelTable', { tableId: table.id });

  await expectRefusal(signUp(players[0], table), 'table-cancelled');
});

test('refuses a withdrawn table', async () => {
  const table = await backEnd.createTable(convention);
  await backEnd.setTableFields(table.id, { withdrawn: true });

  await expectRefusal(signUp(players[0], table), 'table-not-found');
});

test('refuses the host', async () => {
  const table = await backEnd.createTable(convention);

  await expectRefusal(signUp(table.host, table), 'host-cannot-sign-up');
});

test('fills the reserve to its limit and refuses the next user', async () => {
  const table = await backEnd.createTable(convention);
  await storeGuestSignups(table, table.seats + LIMITS.reserveCount - 1);

  expect(await signUp(players[0], table)).toMatchObject({ position: LIMITS.reserveCount });
  await expectRefusal(signUp(players[1], table), 'reserve-full');
});

test('refuses a member once the deletion of the convention has started', async () => {
  const deletedConvention = await backEnd.createConvention();
  const table = await backEnd.createTable(deletedConvention);
  await backEnd.firestore.doc(`conventions/${deletedConvention.id}`).delete();

  await expectRefusal(signUp(deletedConvention.organizer, table), 'not-member');
});
