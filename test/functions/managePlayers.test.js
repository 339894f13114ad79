import { getSignupId } from '../../domain/ids.js';
import {
  createConventionWithPlayers,
  getSeating,
  getTable,
  listNotified,
  setServerTime,
  signUp,
} from '../support/seats.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let players;

beforeAll(async () => {
  ({ convention, players } = await createConventionWithPlayers(5));
});

function callAsHost(table, name, data) {
  return table.host.callFunction(name, { tableId: table.id, ...data });
}

function removePlayer(table, { userId }) {
  return callAsHost(table, 'removePlayer', { signupId: getSignupId(table.id, userId) });
}

describe('removePlayer', () => {
  test('gives the seat of a no-show to the first reserve after the start', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 2) });
    setServerTime(table.startAt);

    await removePlayer(table, players[0]);

    expect(await getSeating(table.id)).toEqual({ seated: ['Player 2'], reserve: [] });
    expect(await listNotified(table.id)).toEqual(['Player 1: removed', 'Player 2: promoted']);
  });

  test('notifies once on a repeat', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });

    await removePlayer(table, players[0]);
    await removePlayer(table, players[0]);

    expect(await listNotified(table.id)).toEqual(['Player 1: removed']);
  });

  test('stops the player from signing up again', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });

    await removePlayer(table, players[0]);

    await expectRefusal(signUp(players[0], table), 'removed-from-table');
  });

  test('leaves a signup of another table alone', async () => {
    const table = await backEnd.createTable(convention);
    const otherTable = await backEnd.createTable(convention, { players: [players[0]] });
    const signupId = getSignupId(otherTable.id, players[0].userId);

    await callAsHost(table, 'removePlayer', { signupId });

    expect((await getSeating(otherTable.id)).seated).toEqual(['Player 1']);
  });

  test('removes a guest', async () => {
    const table = await backEnd.createTable(convention);
    await callAsHost(table, 'seatWalkIn', { guestId: backEnd.createId(), guestName: 'Noor' });
    const [signup] = await backEnd.listRecords('signups', { tableId: table.id });

    await callAsHost(table, 'removePlayer', { signupId: signup.id });

    expect(await getTable(table.id)).toMatchObject({ seatedCount: 0, removedUserIds: [] });
  });

  test('refuses a finished table', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });
    setServerTime(table.endAt);

    await expectRefusal(removePlayer(table, players[0]), 'table-finished');
  });
});

describe('allowPlayer', () => {
  test('lets a removed player sign up again', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });
    await removePlayer(table, players[0]);

    await callAsHost(table, 'allowPlayer', { userId: players[0].userId });

    expect(await signUp(players[0], table)).toMatchObject({ kind: 'seated' });
  });
});

describe('seatWalkIn', () => {
  test('seats and notifies a member after the start, once', async () => {
    const table = await backEnd.createTable(convention, { seats: 1 });
    setServerTime(table.startAt);

    await callAsHost(table, 'seatWalkIn', { userId: players[0].userId });
    await callAsHost(table, 'seatWalkIn', { userId: players[0].userId });

    expect((await getSeating(table.id)).seated).toEqual(['Player 1']);
    expect(await listNotified(table.id)).toEqual(['Player 1: seated-by-host']);
  });

  test('seats a guest once per guestId', async () => {
    const table = await backEnd.createTable(convention);
    const guest = { guestId: backEnd.createId(), guestName: 'Noor' };

    await callAsHost(table, 'seatWalkIn', guest);
    await callAsHost(table, 'seatWalkIn', guest);

    expect(await getSeating(table.id)).toEqual({ seated: ['Noor'], reserve: [] });
  });

  test('corrects the name of a guest on a repeat, also at a full table', async () => {
    const table = await backEnd.createTable(convention, { seats: 1 });
    const guestId = backEnd.createId();
    await callAsHost(table, 'seatWalkIn', { guestId, guestName: 'Nor' });

    await callAsHost(table, 'seatWalkIn', { guestId, guestName: 'Noor' });

    expect(await getSeating(table.id)).toEqual({ seated: ['Noor'], reserve: [] });
  });

  test('moves a guest to the reserve without a notification', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });
    await callAsHost(table, 'seatWalkIn', { guestId: backEnd.createId(), guestName: 'Noor' });

    await callAsHost(table, 'updateTable', { seats: 1 });

    expect((await getSeating(table.id)).reserve).toEqual(['Noor']);
    expect(await listNotified(table.id)).toEqual([]);
  });

  test('ends the removal of the member', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });
    await removePlayer(table, players[0]);

    await callAsHost(table, 'seatWalkIn', { userId: players[0].userId });

    expect(await getTable(table.id)).toMatchObject({ seatedCount: 1, removedUserIds: [] });
  });

  test('never seats a guest ahead of the reserve', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 3) });
    const guest = { guestId: backEnd.createId(), guestName: 'Noor' };

    await expectRefusal(callAsHost(table, 'seatWalkIn', guest), 'table-full');
  });

  test('never seats a reserve ahead of an earlier one', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 3) });

    await expectRefusal(
      callAsHost(table, 'seatWalkIn', { userId: players[2].userId }),
      'table-full',
    );
  });

  test('refuses to seat a non-member', async () => {
    const table = await backEnd.createTable(convention);
    const { userId } = await backEnd.createUser();

    await expectRefusal(callAsHost(table, 'seatWalkIn', { userId }), 'player-not-member');
  });

  test('refuses to seat the host', async () => {
    const table = await backEnd.createTable(convention);

    await expectRefusal(
      callAsHost(table, 'seatWalkIn', { userId: table.hostId }),
      'host-cannot-sign-up',
    );
  });

  test.each([
    ['userId', {}],
    ['guestName', { guestId: 'a'.repeat(20) }],
  ])('names %s when it is missing', async (field, data) => {
    const call = players[0].callFunction('seatWalkIn', { tableId: backEnd.createId(), ...data });

    await expectRefusal(call, 'invalid-field', { field });
  });
});
