import {
  createConventionWithPlayers,
  getSeating,
  getTable,
  listNotified,
  setServerTime,
} from '../support/seats.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let players;

beforeAll(async () => {
  ({ convention, players } = await createConventionWithPlayers(5));
});

describe('cancelTable', () => {
  function cancelTable(table, user = table.host) {
    return user.callFunction('cancelTable', { tableId: table.id });
  }

  test('keeps the signups', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 2) });

    await cancelTable(table);

    expect(await getTable(table.id)).toMatchObject({ status: 'cancelled', seatedCount: 1 });
    expect(await getSeating(table.id)).toEqual({ seated: ['Player 1'], reserve: ['Player 2'] });
  });

  test('tells the players and the host once when an organizer cancels twice', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 2) });

    await cancelTable(table, convention.organizer);
    await cancelTable(table, convention.organizer);

    expect(await listNotified(table.id)).toEqual([
      'Maya: table-cancelled',
      'Player 1: table-cancelled',
      'Player 2: table-cancelled',
    ]);
  });

  test('refuses a finished table', async () => {
    const table = await backEnd.createTable(convention);
    setServerTime(table.endAt);

    await expectRefusal(cancelTable(table), 'table-finished');
  });
});

describe('transferTable', () => {
  function transferTable(table, { userId }, user = table.host) {
    return user.callFunction('transferTable', { tableId: table.id, hostId: userId });
  }

  test('keeps the seat of a seated player who becomes the host', async () => {
    const table = await backEnd.createTable(convention, { seats: 2, players: players.slice(0, 3) });

    await transferTable(table, players[0]);

    expect(await getTable(table.id)).toMatchObject({
      hostId: players[0].userId,
      hostPlays: true,
      seatedCount: 2,
    });
    expect(await getSeating(table.id)).toEqual({ seated: ['Player 2'], reserve: ['Player 3'] });
  });

  test('gives the seat of a previous host who played to the first reserve', async () => {
    const table = await backEnd.createTable(convention, {
      seats: 2,
      hostPlays: true,
      players: players.slice(0, 2),
    });

    await transferTable(table, players[0]);

    expect(await getSeating(table.id)).toEqual({ seated: ['Player 2'], reserve: [] });
  });

  test('takes no seat from a player when an organizer chooses a reserve', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 2) });

    await transferTable(table, players[1], convention.organizer);

    expect(await getTable(table.id)).toMatchObject({ hostPlays: false, reserveCount: 0 });
    expect((await getSeating(table.id)).seated).toEqual(['Player 1']);
  });

  test('tells the new host, the previous host and the players', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });

    await transferTable(table, players[1], convention.organizer);

    expect(await listNotified(table.id)).toEqual([
      'Maya: host-changed',
      'Player 1: host-changed',
      'Player 2: host-assigned',
    ]);
  });

  test('accepts a repeat from the previous host', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });

    await transferTable(table, players[0]);
    await transferTable(table, players[0]);

    expect(await listNotified(table.id)).toEqual(['Player 1: host-assigned']);
  });

  test('refuses a host who chooses a reserve', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 2) });

    await expectRefusal(transferTable(table, players[1]), 'player-not-seated');
  });

  test('refuses a new host who is not a member', async () => {
    const table = await backEnd.createTable(convention);
    const user = await backEnd.createUser();

    await expectRefusal(transferTable(table, user, convention.organizer), 'player-not-member');
  });
});

describe('finishTables', () => {
  // The job covers every convention, so these tables end before those of any other test.
  async function createPastTable() {
    const signupOpensAt = Date.UTC(2022, 0, 1);
    setServerTime(signupOpensAt);
    const pastConvention = await backEnd.createConvention({
      startDate: '2022-03-11',
      signupOpensAt,
    });
    const { host, ...table } = await backEnd.createTable(pastConvention);
    return { host, table };
  }

  function finishTablesAt(now) {
    setServerTime(now);
    return backEnd.functions.finishTables.run();
  }

  test('marks a table at its end and keeps updatedAt', async () => {
    const { table } = await createPastTable();

    await finishTablesAt(table.endAt);

    expect(await getTable(table.id)).toEqual({ ...table, status: 'finished' });
  });

  test('leaves a running table open', async () => {
    const { table } = await createPastTable();

    await finishTablesAt(table.endAt - 1);

    expect(await getTable(table.id)).toMatchObject({ status: 'open' });
  });

  test('leaves a cancelled table cancelled', async () => {
    const { table, host } = await createPastTable();
    await host.callFunction('cancelTable', { tableId: table.id });

    await finishTablesAt(table.endAt);

    expect(await getTable(table.id)).toMatchObject({ status: 'cancelled' });
  });
});
