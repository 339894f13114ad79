import {
  createConventionWithPlayers,
  getSeating,
  listNotified,
  setServerTime,
  switchTable,
} from '../support/seats.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let players;

beforeAll(async () => {
  ({ convention, players } = await createConventionWithPlayers(5));
});

function createOneSeatTable(tablePlayers, fields) {
  return backEnd.createTable(convention, { seats: 1, players: tablePlayers, ...fields });
}

test('takes the new seat and gives the old one to the first reserve', async () => {
  const source = await createOneSeatTable([players[0], players[1]]);
  const target = await createOneSeatTable([]);

  expect(await switchTable(players[0], source, target)).toEqual({ kind: 'seated', position: null });

  expect((await getSeating(target.id)).seated).toEqual(['Player 1']);
  expect(await getSeating(source.id)).toEqual({ seated: ['Player 2'], reserve: [] });
  expect(await listNotified(source.id)).toEqual(['Player 2: promoted']);
});

test('moves one of two players who switch into the last seat; the other keeps their seat', async () => {
  const sources = [await createOneSeatTable([players[0]]), await createOneSeatTable([players[1]])];
  const target = await createOneSeatTable([]);

  const results = await Promise.allSettled(
    sources.map((source, index) => switchTable(players[index], source, target)),
  );

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { details: { reason: 'table-full' } } },
  ]);
  expect(await getSeating(target.id)).toEqual({ seated: ['Player 1'], reserve: [] });
  expect((await getSeating(sources[0].id)).seated).toEqual([]);
  expect((await getSeating(sources[1].id)).seated).toEqual(['Player 2']);
});

test('completes simultaneous switches in opposite directions', async () => {
  const first = await backEnd.createTable(convention, { players: [players[0]] });
  const second = await backEnd.createTable(convention, { players: [players[1]] });

  await Promise.all([
    switchTable(players[0], first, second),
    switchTable(players[1], second, first),
  ]);

  expect((await getSeating(first.id)).seated).toEqual(['Player 2']);
  expect((await getSeating(second.id)).seated).toEqual(['Player 1']);
});

test('answers a repeat with the seat', async () => {
  const source = await createOneSeatTable([players[0]]);
  const target = await createOneSeatTable([]);
  await switchTable(players[0], source, target);

  expect(await switchTable(players[0], source, target)).toMatchObject({ kind: 'seated' });
});

test('answers a repeat with the reserve position when the seats were lowered since', async () => {
  const source = await createOneSeatTable([players[0]]);
  const target = await backEnd.createTable(convention, { players: [players[1]] });
  await switchTable(players[0], source, target);
  await target.host.callFunction('updateTable', { tableId: target.id, seats: 1 });

  expect(await switchTable(players[0], source, target)).toEqual({ kind: 'reserve', position: 1 });
});

test('keeps the old seat of a player who is in the reserve of the new table', async () => {
  const source = await createOneSeatTable([players[0]]);
  const target = await createOneSeatTable([players[1], players[0]]);

  await expectRefusal(switchTable(players[0], source, target), 'table-full');
  expect((await getSeating(source.id)).seated).toEqual(['Player 1']);
});

test('takes no seat when the old table has started', async () => {
  const source = await createOneSeatTable([players[0]]);
  const target = await createOneSeatTable([], { startAt: convention.getInstant('15:00') });
  setServerTime(source.startAt);

  await expectRefusal(switchTable(players[0], source, target), 'current-table-started');
  expect((await getSeating(target.id)).seated).toEqual([]);
});

test('refuses a user who has no signup at the old table', async () => {
  const source = await createOneSeatTable([]);
  const target = await createOneSeatTable([]);

  await expectRefusal(switchTable(players[0], source, target), 'not-signed-up');
});

test('refuses a player whom the new table has removed', async () => {
  const source = await createOneSeatTable([players[0]]);
  const target = await createOneSeatTable([]);
  await backEnd.setTableFields(target.id, { removedUserIds: [players[0].userId] });

  await expectRefusal(switchTable(players[0], source, target), 'removed-from-table');
});

test('refuses the same table twice', async () => {
  const table = { id: backEnd.createId() };

  await expectRefusal(switchTable(players[0], table, table), 'invalid-field', {
    field: 'toTableId',
  });
});
