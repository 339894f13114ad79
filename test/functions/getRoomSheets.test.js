import times from 'lodash/times.js';
import { createConventionFixture } from '../../dev/benchmark/fixtures.js';
import { LIMITS } from '../../domain/limits.js';
import { backEnd, expectRefusal } from '../support/server.js';

let convention;

beforeEach(async () => {
  convention = await backEnd.createConvention();
});

function getSheets(user, fields) {
  const data = { conventionId: convention.id, day: convention.startDate, ...fields };
  return backEnd.callFunction(user?.userId, 'getRoomSheets', data);
}

async function listTitlesByRoom(fields) {
  const { sheets } = await getSheets(convention.organizer, fields);
  return sheets.map(({ roomName, tables }) => [roomName, tables.map((table) => table.gameTitle)]);
}

test('refuses a signed-out caller', () => expectRefusal(getSheets(null), 'signed-out'));

test('refuses a non-member', async () => {
  await expectRefusal(getSheets(await backEnd.createUser()), 'not-member');
});

test('refuses an attendee', async () => {
  await expectRefusal(getSheets(await backEnd.createMember(convention)), 'not-organizer');
});

test('names an invalid day', () =>
  expectRefusal(getSheets(convention.organizer, { day: 'Friday' }), 'invalid-field', {
    field: 'day',
  }));

test('lists the playing host, a guest, the players and the reserve in order', async () => {
  const table = await backEnd.createTable(convention, { seats: 3, hostPlays: true });
  const tableId = table.id;
  await table.host.callFunction('seatWalkIn', {
    tableId,
    guestId: backEnd.createId(),
    guestName: 'Ola',
  });
  for (const player of await backEnd.createMembers(convention, 2)) {
    await player.callFunction('signUpForTable', { tableId });
  }

  const { sheets } = await getSheets(convention.organizer);

  expect(sheets[0].tables).toMatchObject([
    { hostName: 'Maya', seatedNames: ['Maya', 'Ola', 'Player 1'], reserveNames: ['Player 2'] },
  ]);
});

test('a day has its tables after midnight and not those of the next morning', async () => {
  await backEnd.createTable(convention, {
    gameTitle: 'Coup',
    startAt: convention.getInstant('00:30'),
  });
  await backEnd.createTable(convention, {
    gameTitle: 'Azul',
    startAt: convention.getInstant('09:00', 1),
  });
  await backEnd.createTable(convention, { gameTitle: 'Root' });

  expect(await listTitlesByRoom()).toEqual([['Room A', ['Root', 'Coup']]]);
});

test('has a sheet per room, in room order', async () => {
  const roomId = convention.rooms[1].id;
  await backEnd.createTable(convention, { gameTitle: 'Azul', roomId });
  await backEnd.createTable(convention);

  expect(await listTitlesByRoom()).toEqual([
    ['Room A', ['Catan']],
    ['Library', ['Azul']],
  ]);
});

test('has only the sheet of the chosen room', async () => {
  const roomId = convention.rooms[1].id;
  await backEnd.createTable(convention, { gameTitle: 'Azul', roomId });
  await backEnd.createTable(convention);

  expect(await listTitlesByRoom({ roomId })).toEqual([['Library', ['Azul']]]);
});

test('omits a cancelled table', async () => {
  const table = await backEnd.createTable(convention);
  await table.host.callFunction('cancelTable', { tableId: table.id });

  expect(await listTitlesByRoom()).toEqual([]);
});

test('refuses more tables than one print job allows', async () => {
  const table = {
    gameTitle: 'Coup',
    roomName: 'Room 1',
    startOffsetMin: 300,
    durationMin: 30,
    seats: 4,
  };
  const fixture = await createConventionFixture(backEnd.dependencies, {
    memberCount: 0,
    tables: times(LIMITS.printedTableCount + 1, () => table),
  });
  const selection = { conventionId: fixture.conventionId, day: fixture.convention.startDate };

  await expectRefusal(getSheets({ userId: fixture.organizerId }, selection), 'print-table-limit');
});
