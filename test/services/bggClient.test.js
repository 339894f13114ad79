import { fetchGames, fetchSearchResults } from '../../functions/games/bggClient.js';
import { startPrivateBggServer } from '../support/bgg.js';

let bgg;

beforeEach(async () => {
  bgg = await startPrivateBggServer();
});

afterEach(() => bgg.stopServer());

test('fetches several games with their statistics in one request', async () => {
  const games = await fetchGames(bgg.config, [13, 266192]);

  expect(games).toMatchObject([
    { title: 'Catan', weight: 2.28, description: expect.stringContaining('trade.\n\nBuild') },
    { title: 'Wingspan' },
  ]);
  expect(bgg.requestUrls.map(({ search }) => search)).toEqual(['?id=13%2C266192&stats=1']);
});

test('sends a query with reserved characters as one parameter', async () => {
  await fetchSearchResults(bgg.config, 'a&exact=1 #b');

  expect(Object.fromEntries(bgg.requestUrls[0].searchParams)).toEqual({
    query: 'a&exact=1 #b',
    type: 'boardgame',
  });
});

test.each(['throttled', 'down'])('makes three attempts while the service is %s', async (mode) => {
  await bgg.setMode(mode);

  await expect(fetchGames(bgg.config, [13])).rejects.toThrow('GET /xmlapi2/thing');
  expect(bgg.requestUrls).toHaveLength(3);
});

test.each([
  [202, '<message>Your request has been accepted.</message>'],
  [500, ''],
  [503, ''],
  [200, '<error message="Try again."/>'],
])('retries after HTTP %i with the body "%s"', async (status, body) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(body, { status }));

  expect(await fetchGames(bgg.config, [13])).toMatchObject([{ title: 'Catan' }]);
});

test.each([400, 403])('does not retry after HTTP %i', async (status) => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response('', { status }));

  await expect(fetchGames(bgg.config, [13])).rejects.toThrow(`returned HTTP ${status}`);
});

test('aborts a request that exceeds the timeout', async () => {
  await bgg.setMode('slow');

  await expect(fetchGames({ ...bgg.config, timeoutMs: 20 }, [13])).rejects.toThrow('timeout');
});

test('names the secret and does not retry when the token is refused', async () => {
  await expect(fetchGames({ ...bgg.config, token: 'wrong' }, [13])).rejects.toThrow(
    'HTTP 401; check the secret BGG_TOKEN',
  );
  expect(bgg.requestUrls).toHaveLength(1);
});
