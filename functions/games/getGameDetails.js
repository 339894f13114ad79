import omit from 'lodash/omit.js';
import { readRecord, requireProfile } from '../shared/access.js';
import { toDocument } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';
import { fetchGames } from './bggClient.js';
import { getGameReference } from './gameRequests.js';
import { runLookup } from './runLookup.js';

/** A stale game is returned as it is: saving a table with it requests the refresh. */
export async function getGameDetails(dependencies, userId, { bggId }) {
  const { firestore, getNow } = dependencies;
  await requireProfile(firestore, firestore, userId);

  const reference = getGameReference(firestore, bggId);
  const cachedGame = await readRecord(firestore, reference);
  if (cachedGame) return { game: omit(cachedGame, 'id') };

  const [fetchedGame] = await runLookup(dependencies, userId, (config) =>
    fetchGames(config, [bggId]),
  );
  if (!fetchedGame) {
    throw createRefusal('not-found', 'game-not-found', `BoardGameGeek has no game ${bggId}`);
  }
  const game = { ...fetchedGame, fetchedAt: getNow() };
  await reference.set(toDocument(game));
  return { game };
}
