import times from 'lodash/times.js';
import { GAME_CACHE_MS } from '../../domain/games.js';
import { createGamesBackEnd } from '../support/gamesBackEnd.js';
import { expectRefusal } from '../support/server.js';

jest.mock('firebase-functions/logger');

let backEnd;
let user;

beforeEach(async () => {
  backEnd = await createGamesBackEnd();
  user = await backEnd.createUser();
});

afterEach(() => backEnd.bgg.stopServer());

describe.each([
  ['searchGames', { query: 'catan' }, { query: ' c ' }, 'query'],
  ['getGameDetails', { bggId: 13 }, { bggId: '13/../1' }, 'bggId'],
])('%s', (name, data, invalidData, invalidField) => {
  test('refuses a signed-out caller', async () => {
    await expectRefusal(backEnd.callFunction(null, name, data), 'signed-out');
  });

  test('refuses a deleted account', async () => {
    await backEnd.setFields(`deletedUsers/${user.userId}`, { expiresAt: Date.now() });

    await expectRefusal(user.callFunction(name, data), 'account-deleted');
  });

  test('names the invalid field', async () => {
    await expectRefusal(user.callFunction(name, invalidData), 'invalid-field', {
      field: invalidField,
    });
  });

  test('answers a repeat from the cache', async () => {
    const firstResult = await user.callFunction(name, data);

    expect(await user.callFunction(name, data)).toEqual(firstResult);
    expect(backEnd.bgg.requestUrls).toHaveLength(1);
  });

  test('answers with stale data while the service is down', async () => {
    const firstResult = await user.callFunction(name, data);
    backEnd.advanceClock(GAME_CACHE_MS);
    await backEnd.bgg.setMode('down');

    expect(await user.callFunction(name, data)).toEqual(firstResult);
  });

  test('refuses while the service is down and nothing is cached', async () => {
    await backEnd.bgg.setMode('down');

    await expectRefusal(user.callFunction(name, data), 'game-data-unavailable');
  });
});

describe('searchGames', () => {
  test('puts the exact match first', async () => {
    const { games } = await user.callFunction('searchGames', { query: 'catan' });

    expect(games).toEqual([
      { bggId: 13, title: 'Catan', yearPublished: 1995 },
      { bggId: 278, title: 'Catan Card Game', yearPublished: 1996 },
      { bggId: 2338, title: 'Starship Catan', yearPublished: 2001 },
    ]);
  });

  test('asks for the exact match when a long list lacks it', async () => {
    const items = times(100, (index) => `<item id="${index + 500}"><name value="A Catan"/></item>`);
    jest
      .spyOn(global, 'fetch')
      .mockResolvedValueOnce(new Response(`<items>${items.join('')}</items>`));

    const { games } = await user.callFunction('searchGames', { query: 'catan' });

    expect(games[0].title).toBe('Catan');
    expect(backEnd.bgg.requestUrls[0].searchParams.get('exact')).toBe('1');
  });

  test('searches again after 7 days', async () => {
    await user.callFunction('searchGames', { query: 'catan' });
    backEnd.advanceClock(GAME_CACHE_MS);

    await user.callFunction('searchGames', { query: 'catan' });

    expect(backEnd.bgg.requestUrls).toHaveLength(2);
  });

  test('accepts a query with path separators', async () => {
    expect(await user.callFunction('searchGames', { query: '../a/b' })).toEqual({ games: [] });
  });

  test('refuses the 31st uncached search within a minute', async () => {
    for (const query of times(30, (index) => `game ${index}`)) {
      await user.callFunction('searchGames', { query });
    }

    await expectRefusal(
      user.callFunction('searchGames', { query: 'catan' }),
      'too-many-game-lookups',
    );
  });
});

describe('getGameDetails', () => {
  test('returns the game and stores it for phones to read', async () => {
    const { game } = await user.callFunction('getGameDetails', { bggId: 13 });

    expect(game).toMatchObject({ title: 'Catan', weight: 2.28, maxPlayers: 4 });
    expect(await backEnd.getRecord('games/13')).toMatchObject(game);
  });

  test('refuses an id that BoardGameGeek does not list', async () => {
    await expectRefusal(user.callFunction('getGameDetails', { bggId: 5 }), 'game-not-found');
  });
});
