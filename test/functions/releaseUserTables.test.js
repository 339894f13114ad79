import { getMembershipId, getSignupId } from '../../domain/ids.js';
import { eraseUserFromTables, releaseUserTables } from '../../functions/seats/releaseUserTables.js';
import {
  createConventionWithPlayers,
  getSeating,
  getTable,
  listNotified,
  setServerTime,
  signUp,
} from '../support/seats.js';
import { backEnd } from '../support/server.js';

let convention;
let players;
let user;

beforeAll(async () => {
  ({ convention, players } = await createConventionWithPlayers(2));
});

beforeEach(async () => {
  user = await backEnd.createMember(convention);
});

async function setMembershipStatus(status) {
  await backEnd.setFields(`memberships/${getMembershipId(convention.id, user.userId)}`, { status });
}

async function releaseUser() {
  await setMembershipStatus('left');
  await releaseUserTables(backEnd.dependencies, {
    conventionId: convention.id,
    userId: user.userId,
  });
}

test('gives the seat to the first reserve, with one notification after a repeat', async () => {
  const table = await backEnd.createTable(convention, { seats: 1, players: [user, ...players] });

  await releaseUser();
  await releaseUser();

  expect(await getSeating(table.id)).toEqual({ seated: ['Player 1'], reserve: ['Player 2'] });
  expect(await listNotified(table.id)).toEqual(['Player 1: promoted']);
});

test('cancels a hosted table and promotes nobody into the seat of its host', async () => {
  const fields = { host: user, hostPlays: true, seats: 2, players };
  const table = await backEnd.createTable(convention, fields);

  await releaseUser();

  expect(await getTable(table.id)).toMatchObject({ status: 'cancelled', seatedCount: 1 });
  expect(await listNotified(table.id)).toEqual([
    'Player 1: table-cancelled',
    'Player 2: table-cancelled',
  ]);
});

test('removes the user from a finished table without a promotion', async () => {
  const table = await backEnd.createTable(convention, { seats: 1, players: [user, ...players] });
  setServerTime(table.endAt);

  await releaseUser();

  expect(await getSeating(table.id)).toEqual({ seated: [], reserve: ['Player 1', 'Player 2'] });
  expect(await getTable(table.id)).toMatchObject({ status: 'full', seatedCount: 0 });
  expect(await listNotified(table.id)).toEqual([]);
});

test('does not cancel a hosted table that has finished', async () => {
  const table = await backEnd.createTable(convention, { host: user, players });
  setServerTime(table.endAt);

  await releaseUser();

  expect(await getTable(table.id)).toMatchObject({ status: 'open', hostId: null });
  expect(await listNotified(table.id)).toEqual([]);
});

test('keeps the seats of the user in another convention', async () => {
  const otherConvention = await backEnd.createConvention({ organizer: user });
  const table = await backEnd.createTable(otherConvention, { players: [user] });

  await releaseUser();

  expect(await backEnd.getSignup(table.id, user.userId)).toMatchObject({ kind: 'seated' });
});

test('leaves no signup when a sign-up races the clean-up', async () => {
  const table = await backEnd.createTable(convention);

  await Promise.allSettled([signUp(user, table), releaseUser()]);

  expect(await backEnd.getSignup(table.id, user.userId)).toBeNull();
});

test('keeps the seat of a user who rejoined before the clean-up reached it', async () => {
  const table = await backEnd.createTable(convention, { players: [user] });
  const { userId } = user;

  await releaseUserTables(backEnd.dependencies, { conventionId: convention.id, userId });

  expect(await backEnd.getSignup(table.id, userId)).toMatchObject({ kind: 'seated' });
});

test('deletes a signup whose table is already deleted', async () => {
  const table = await backEnd.createTable(convention, { players: [user] });
  await backEnd.firestore.doc(`tables/${table.id}`).delete();

  await releaseUser();

  expect(await backEnd.getSignup(table.id, user.userId)).toBeNull();
});

test('eraseUserFromTables leaves the uid on no table or signup', async () => {
  await backEnd.createTable(convention, { host: user });
  await backEnd.createTable(convention, { players: [user] });
  const table = await backEnd.createTable(convention, { players: [user] });
  const signupId = getSignupId(table.id, user.userId);
  await table.host.callFunction('removePlayer', { tableId: table.id, signupId });
  await setMembershipStatus('left');

  await eraseUserFromTables(backEnd.dependencies, user.userId);

  const filters = { conventionId: convention.id };
  const tables = await backEnd.listRecords('tables', filters);
  const signups = await backEnd.listRecords('signups', filters);
  expect(JSON.stringify([tables, signups])).not.toContain(user.userId);
});
