import { backEnd } from '../support/server.js';

let convention;
let player;

beforeEach(async () => {
  convention = await backEnd.createConvention();
  player = await backEnd.createMember(convention);
});

async function listTitles() {
  const { games } = await player.callFunction('listUpcomingGames');
  return games.map(({ gameTitle }) => gameTitle).sort();
}

test('describes a seated game with its room and zone', async () => {
  const table = await backEnd.createTable(convention, { players: [player] });

  expect(await player.callFunction('listUpcomingGames')).toEqual({
    remindersEnabled: true,
    games: [
      {
        conventionId: convention.id,
        tableId: table.id,
        gameTitle: 'Catan',
        startAt: table.startAt,
        durationMin: 90,
        roomName: 'Room A',
        timezone: 'Europe/Helsinki',
      },
    ],
  });
});

test('lists seated and hosted games of every convention', async () => {
  const ownConvention = await backEnd.createConvention({ organizer: player });
  await backEnd.createTable(convention, { players: [player] });
  await backEnd.createTable(ownConvention, { host: player, gameTitle: 'Azul' });

  expect(await listTitles()).toEqual(['Azul', 'Catan']);
});

test('omits a game for which the user is in reserve', async () => {
  await backEnd.createTable(convention, { seats: 1, players: [convention.organizer, player] });

  expect(await listTitles()).toEqual([]);
});

test('omits a cancelled game', async () => {
  const table = await backEnd.createTable(convention, { players: [player] });
  await table.host.callFunction('cancelTable', { tableId: table.id });

  expect(await listTitles()).toEqual([]);
});

test('omits a game that has started', async () => {
  const table = await backEnd.createTable(convention, { players: [player] });
  jest.spyOn(backEnd.dependencies, 'getNow').mockReturnValue(table.startAt);

  expect(await listTitles()).toEqual([]);
});
