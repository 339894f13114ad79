import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { getTableGameFields, isCacheFresh } from '../../domain/games.js';
import { toDocument, toRecord } from '../shared/records.js';

export function getGameReference(firestore, bggId) {
  return firestore.doc(`games/${bggId}`);
}

/** Returns a Map from each of `bggIds` to its cached game, or to null. */
export async function readCachedGames(firestore, reader, bggIds) {
  const references = bggIds.map((bggId) => getGameReference(firestore, bggId));
  const snapshots = references.length > 0 ? await reader.getAll(...references) : [];
  return new Map(bggIds.map((bggId, index) => [bggId, toRecord(snapshots[index])]));
}

/** Adds a request to fetch `bggId` and copy it to its tables to `writer`, a transaction or batch. */
function addGameRequest(firestore, writer, bggId, now) {
  writer.set(firestore.doc(`gameRequests/${bggId}`), toDocument({ dueAt: now, failureCount: 0 }));
}

/**
 * Reads the cached games for tables that are about to be written. `bggIds` can contain nulls and
 * duplicates. `getTableFields(bggId)` returns `{ thumbUrl, weight }`. `addRequests(writer)` requests
 * each missing or stale game, and belongs in the commit that writes the tables.
 */
export async function readTableGames(firestore, reader, bggIds, now) {
  const gamesById = await readCachedGames(firestore, reader, uniq(compact(bggIds)));
  return {
    getTableFields(bggId) {
      return getTableGameFields(gamesById.get(bggId));
    },
    addRequests(writer) {
      for (const [bggId, game] of gamesById) {
        if (!isCacheFresh(game, now)) addGameRequest(firestore, writer, bggId, now);
      }
    },
  };
}
