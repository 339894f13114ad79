import { setTimeout as delay } from 'node:timers/promises';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { isCacheFresh } from '../../domain/games.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { readRecord } from '../shared/access.js';
import { toDocument } from '../shared/records.js';
import { runTransaction } from '../shared/transaction.js';
import { BGG_BATCH_SIZE, fetchGames } from './bggClient.js';
import { copyGameToTables } from './copyGameToTables.js';
import { getGameReference, readCachedGames } from './gameRequests.js';

const LEASE_PATH = 'leases/gameRequests';
const LEASE_MS = 2 * MINUTE_MS;
const RUN_DURATION_MS = 5 * MINUTE_MS;

/** Leaves time for the batch that starts just before `RUN_DURATION_MS` has passed. */
export const WORKER_TIMEOUT_SECONDS = (RUN_DURATION_MS + LEASE_MS) / 1000;

async function isLeaseHeld({ firestore, getNow }, reader) {
  const lease = await readRecord(reader, firestore.doc(LEASE_PATH));
  return lease !== null && lease.expiresAt > getNow();
}

/**
 * Takes the lease and returns the snapshots of the next due requests. Returns none when nothing is
 * due or another worker holds the lease, so that all instances together send one batch at a time.
 */
async function claimRequests(dependencies) {
  const { firestore, getNow } = dependencies;
  // An import starts thousands of workers. This read ends them without contending for a lock.
  if (await isLeaseHeld(dependencies, firestore)) return [];

  return runTransaction(firestore, async (transaction) => {
    if (await isLeaseHeld(dependencies, transaction)) return [];

    // The query takes no locks, so it cannot delay a table that is being saved.
    const { docs } = await firestore
      .collection('gameRequests')
      .where('dueAt', '<=', Timestamp.fromMillis(getNow()))
      .orderBy('dueAt')
      .limit(BGG_BATCH_SIZE)
      .get();
    if (docs.length > 0) {
      transaction.set(firestore.doc(LEASE_PATH), toDocument({ expiresAt: getNow() + LEASE_MS }));
    }
    return docs;
  });
}

/** Returns the games of `bggIds` that exist, after fetching and storing the missing and stale. */
async function refreshGames({ firestore, getBggConfig, getNow }, bggIds) {
  const now = getNow();
  const gamesById = await readCachedGames(firestore, firestore, bggIds);
  const staleIds = bggIds.filter((bggId) => !isCacheFresh(gamesById.get(bggId), now));
  if (staleIds.length > 0) {
    const batch = firestore.batch();
    for (const game of await fetchGames(getBggConfig(), staleIds)) {
      gamesById.set(game.bggId, game);
      batch.set(getGameReference(firestore, game.bggId), toDocument({ ...game, fetchedAt: now }));
    }
    await batch.commit();
  }
  return [...gamesById.values()].filter(Boolean);
}

/** Calls `settleRequest` for each of `requests` that no table has renewed since it was claimed. */
function settleRequests(firestore, requests, settleRequest) {
  return runTransaction(firestore, async (transaction) => {
    const currentRequests = await transaction.getAll(...requests.map(({ ref }) => ref));
    currentRequests
      .filter((request, index) => request.updateTime?.isEqual(requests[index].updateTime))
      .forEach((request) => settleRequest(transaction, request));
  });
}

function postponeRequests({ firestore, getNow }, requests) {
  return settleRequests(firestore, requests, (transaction, request) => {
    const failureCount = request.get('failureCount');
    const dueAt = getNow() + Math.min(2 ** failureCount * MINUTE_MS, HOUR_MS);
    transaction.update(request.ref, toDocument({ dueAt, failureCount: failureCount + 1 }));
  });
}

/** Returns false when the batch failed and was postponed. */
async function processBatch(dependencies, requests) {
  const { firestore } = dependencies;
  const bggIds = requests.map(({ id }) => Number(id));
  try {
    const games = await refreshGames(dependencies, bggIds);
    await Promise.all(games.map((game) => copyGameToTables(firestore, game)));
  } catch (error) {
    logger.warn(`game requests ${bggIds.join(',')} failed: ${error.message}`);
    await postponeRequests(dependencies, requests);
    return false;
  }
  await settleRequests(firestore, requests, (transaction, { ref }) => transaction.delete(ref));
  return true;
}

/** Processes due `gameRequests` until none is left, a batch fails or `RUN_DURATION_MS` passes. */
export async function processGameRequests(dependencies) {
  const { firestore, getBggConfig, getNow } = dependencies;
  const { batchIntervalMs } = getBggConfig();
  const deadline = getNow() + RUN_DURATION_MS;

  while (getNow() < deadline) {
    const requests = await claimRequests(dependencies);
    if (requests.length === 0) return;

    const hasSucceeded = await processBatch(dependencies, requests);
    await delay(batchIntervalMs);
    await firestore.doc(LEASE_PATH).delete();
    if (!hasSucceeded) return;
  }
}
