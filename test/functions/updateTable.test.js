import { LIMITS } from '../../domain/limits.js';
import { MINUTE_MS } from '../../domain/time.js';
import {
  createConventionWithPlayers,
  getNotificationParams,
  getSeating,
  getTable,
  listNotified,
  setServerTime,
  storeGuestSignups,
} from '../support/seats.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;
let players;

beforeAll(async () => {
  ({ convention, players } = await createConventionWithPlayers(5));
});

function updateTable(table, fields, user = table.host) {
  return user.callFunction('updateTable', { tableId: table.id, ...fields });
}

describe('seats', () => {
  test('lowering seats moves the most recent players to the front of the reserve', async () => {
    const table = await backEnd.createTable(convention, { seats: 4, players });

    await updateTable(table, { seats: 2 });

    expect(await getSeating(table.id)).toEqual({
      seated: ['Player 1', 'Player 2'],
      reserve: ['Player 3', 'Player 4', 'Player 5'],
    });
    expect(await listNotified(table.id)).toEqual([
      'Player 3: moved-to-reserve',
      'Player 4: moved-to-reserve',
    ]);
    expect(await getNotificationParams(table.id, players[3])).toMatchObject({ position: 2 });
  });

  test('raising seats promotes in order', async () => {
    const table = await backEnd.createTable(convention, { seats: 2, players });

    await updateTable(table, { seats: 4 });

    expect(await listNotified(table.id)).toEqual(['Player 3: promoted', 'Player 4: promoted']);
  });

  test('switching hostPlays off promotes', async () => {
    const table = await backEnd.createTable(convention, { seats: 2, hostPlays: true, players });

    await updateTable(table, { hostPlays: false });

    expect(await listNotified(table.id)).toEqual(['Player 2: promoted']);
  });

  test('lowering seats drops nobody from a full reserve', async () => {
    const table = await backEnd.createTable(convention, { seats: 4 });
    await storeGuestSignups(table, 4 + LIMITS.reserveCount);

    await updateTable(table, { seats: 1 });

    expect(await getTable(table.id)).toMatchObject({ reserveCount: LIMITS.reserveCount + 3 });
  });

  test('refuses hostPlays on a table without a host', async () => {
    const table = await backEnd.createTable(convention);
    await backEnd.setTableFields(table.id, { hostId: null });

    await expectRefusal(
      updateTable(table, { hostPlays: true }, convention.organizer),
      'host-required',
    );
  });
});

describe('notifications', () => {
  test('tell seated and reserve players what changed, but not the editor', async () => {
    const table = await backEnd.createTable(convention, { seats: 1, players: players.slice(0, 2) });
    const startAt = convention.getInstant('15:00');

    await updateTable(table, { startAt, roomId: convention.rooms[1].id });

    expect(await listNotified(table.id)).toEqual([
      'Player 1: table-changed',
      'Player 2: table-changed',
    ]);
    expect(await getNotificationParams(table.id, players[0])).toMatchObject({
      changedFields: ['startAt', 'roomId'],
      startAt,
      previousStartAt: table.startAt,
      roomName: 'Library',
    });
  });

  test.each([
    ['startAt', () => convention.getInstant('15:00')],
    ['roomId', () => convention.rooms[1].id],
  ])('are sent when only %s changes', async (field, getValue) => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });

    await updateTable(table, { [field]: getValue() });

    expect(await getNotificationParams(table.id, players[0])).toMatchObject({
      changedFields: [field],
    });
  });

  test('tell the host about the edit of an organizer', async () => {
    const table = await backEnd.createTable(convention);

    await updateTable(table, { gameTitle: 'Azul' }, convention.organizer);

    expect(await listNotified(table.id)).toEqual(['Maya: table-changed']);
  });

  test('are not sent for a new note', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });

    await updateTable(table, { note: 'Rules taught' });

    expect(await listNotified(table.id)).toEqual([]);
  });

  test('are not sent again for a repeat', async () => {
    const table = await backEnd.createTable(convention, { players: [players[0]] });

    await updateTable(table, { durationMin: 60 });
    await updateTable(table, { durationMin: 60 });

    expect(await listNotified(table.id)).toEqual(['Player 1: table-changed']);
  });
});

describe('fields', () => {
  test('keeps both of two simultaneous edits', async () => {
    const table = await backEnd.createTable(convention);

    await Promise.all([
      updateTable(table, { seats: 6 }),
      updateTable(table, { durationMin: 120 }, convention.organizer),
    ]);

    expect(await getTable(table.id)).toMatchObject({ seats: 6, durationMin: 120 });
  });

  test('keeps a field that the edit does not name', async () => {
    const table = await backEnd.createTable(convention, { note: 'Rules taught' });

    await updateTable(table, { seats: 6 });

    expect(await getTable(table.id)).toMatchObject({ note: 'Rules taught' });
  });

  test('moves endAt with the duration', async () => {
    const table = await backEnd.createTable(convention);

    await updateTable(table, { durationMin: 120 });

    expect(await getTable(table.id)).toMatchObject({ endAt: table.startAt + 120 * MINUTE_MS });
  });

  test('advances updatedAt', async () => {
    const table = await backEnd.createTable(convention);

    await updateTable(table, { note: 'Rules taught' });

    expect((await getTable(table.id)).updatedAt).toBeGreaterThan(table.updatedAt);
  });

  test('ignores fields that only the server writes', async () => {
    const { host, ...table } = await backEnd.createTable(convention);

    await updateTable(table, { hostId: players[0].userId, status: 'finished' }, host);

    expect(await getTable(table.id)).toEqual(table);
  });

  test('drops the cover and weight with the linked game', async () => {
    const table = await backEnd.createTable(convention);
    await backEnd.setTableFields(table.id, { gameBggId: 13, thumbUrl: 'cover.jpg', weight: 2.3 });

    await updateTable(table, { gameBggId: null, gameTitle: 'Prototype' });

    expect(await getTable(table.id)).toMatchObject({ thumbUrl: null, weight: null });
  });

  test('extends a table that has started', async () => {
    const table = await backEnd.createTable(convention);
    setServerTime(table.startAt + 30 * MINUTE_MS);

    await updateTable(table, { durationMin: 120 });

    expect(await getTable(table.id)).toMatchObject({ durationMin: 120 });
  });
});

describe('refusals', () => {
  test('refuses a start in the past', async () => {
    const table = await backEnd.createTable(convention);
    setServerTime(convention.getInstant('12:00'));

    await expectRefusal(
      updateTable(table, { startAt: convention.getInstant('11:00') }),
      'table-in-past',
    );
  });

  test('refuses a duration that passes the end of the convention', async () => {
    const table = await backEnd.createTable(convention, {
      startAt: convention.getInstant('23:00', 2),
    });

    await expectRefusal(updateTable(table, { durationMin: 600 }), 'table-outside-convention');
  });

  test('refuses an unknown room', async () => {
    const table = await backEnd.createTable(convention);

    await expectRefusal(updateTable(table, { roomId: backEnd.createId() }), 'room-not-found');
  });

  test('refuses a finished table', async () => {
    const table = await backEnd.createTable(convention);
    setServerTime(table.endAt);

    await expectRefusal(updateTable(table, { durationMin: 600 }), 'table-finished');
  });

  test('refuses a cancelled table', async () => {
    const table = await backEnd.createTable(convention);
    await table.host.callFunction('cancelTable', { tableId: table.id });

    await expectRefusal(updateTable(table, { seats: 6 }), 'table-cancelled');
  });
});
