import range from 'lodash/range.js';
import times from 'lodash/times.js';
import { GAME_CACHE_MS } from '../../domain/games.js';
import { MINUTE_MS } from '../../domain/time.js';
import { readTableGames } from '../../functions/games/gameRequests.js';
import { createGamesBackEnd } from '../support/gamesBackEnd.js';

jest.mock('firebase-functions/logger');

const CATAN_FIELDS = { thumbUrl: expect.stringContaining('/covers/13.svg'), weight: 2.28 };

let backEnd;
let convention;

beforeEach(async () => {
  backEnd = await createGamesBackEnd();
  convention = await backEnd.createConvention();
});

afterEach(() => backEnd.bgg.stopServer());

function runWorker() {
  return backEnd.functions.retryGameRequests.run();
}

function createCatanTable() {
  return backEnd.createTable(convention, { gameBggId: 13 });
}

function getTable({ id }) {
  return backEnd.getRecord(`tables/${id}`);
}

function listRequests() {
  return backEnd.listRecords('gameRequests', {});
}

async function requestGames(bggIds) {
  const { firestore, getNow } = backEnd.dependencies;
  const games = await readTableGames(firestore, firestore, bggIds, getNow());
  const batch = firestore.batch();
  games.addRequests(batch);
  await batch.commit();
}

function expireCachedGame(bggId, fields) {
  const fetchedAt = backEnd.dependencies.getNow() - GAME_CACHE_MS;
  return backEnd.setFields(`games/${bggId}`, { ...fields, fetchedAt });
}

test('saves a table without contacting BoardGameGeek', async () => {
  expect(await createCatanTable()).toMatchObject({ thumbUrl: null, weight: null });
  expect(backEnd.bgg.requestUrls).toEqual([]);
});

test('copies the fetched cover and weight to every table of the game', async () => {
  const tables = [await createCatanTable(), await createCatanTable()];

  await runWorker();

  for (const table of tables) {
    const updatedTable = await getTable(table);
    expect(updatedTable).toMatchObject(CATAN_FIELDS);
    expect(updatedTable.updatedAt).toBeGreaterThan(table.updatedAt);
  }
});

test('deletes a request that it has completed', async () => {
  await createCatanTable();

  await runWorker();

  expect(await listRequests()).toEqual([]);
});

test('gives a new table the cached data without another request', async () => {
  await createCatanTable();
  await runWorker();

  expect(await createCatanTable()).toMatchObject(CATAN_FIELDS);
  expect(await listRequests()).toEqual([]);
});

test('does not write a table when a refresh changes nothing', async () => {
  const firstTable = await createCatanTable();
  await runWorker();
  const filledTable = await getTable(firstTable);
  await expireCachedGame(13);

  await createCatanTable();
  await runWorker();

  expect(backEnd.bgg.requestUrls).toHaveLength(2);
  expect(await getTable(firstTable)).toEqual(filledTable);
});

test('keeps stale data on a table while the service is down', async () => {
  await expireCachedGame(13, { bggId: 13, thumbUrl: 'https://images.test/old.png', weight: 2 });
  await backEnd.bgg.setMode('down');
  const table = await createCatanTable();

  await runWorker();

  expect(await getTable(table)).toMatchObject({
    thumbUrl: 'https://images.test/old.png',
    weight: 2,
  });
});

test('fills in a table after an outage, once its request is due again', async () => {
  const table = await createCatanTable();
  await backEnd.bgg.setMode('throttled');
  await runWorker();
  await backEnd.bgg.setMode('normal');

  await runWorker();
  expect(await getTable(table)).toMatchObject({ weight: null });

  backEnd.advanceClock(MINUTE_MS);
  await runWorker();
  expect(await getTable(table)).toMatchObject(CATAN_FIELDS);
});

test('doubles the delay after each failure', async () => {
  await requestGames([13]);
  await backEnd.bgg.setMode('down');
  await runWorker();
  backEnd.advanceClock(MINUTE_MS);

  await runWorker();

  const [request] = await listRequests();
  expect(request.dueAt).toBe(backEnd.dependencies.getNow() + 2 * MINUTE_MS);
});

test('drops the request for an id that BoardGameGeek does not list', async () => {
  await requestGames([5]);

  await runWorker();

  expect(await listRequests()).toEqual([]);
});

test('simultaneous workers fetch each id once, in batches of 20', async () => {
  await requestGames(range(1, 46));

  await Promise.all(times(5, runWorker));

  const batches = backEnd.bgg.requestUrls.map((url) => url.searchParams.get('id').split(','));
  expect(batches.map((bggIds) => bggIds.length)).toEqual([20, 20, 5]);
  expect(new Set(batches.flat()).size).toBe(45);
});

test('takes over the lease of a worker that ended part-way', async () => {
  const table = await createCatanTable();
  await backEnd.setFields('leases/gameRequests', { expiresAt: backEnd.dependencies.getNow() });

  await runWorker();

  expect(await getTable(table)).toMatchObject(CATAN_FIELDS);
});
