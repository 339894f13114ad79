import { FieldValue } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import isMatch from 'lodash/isMatch.js';
import { getTableGameFields } from '../../domain/games.js';
import { runTransaction } from '../shared/transaction.js';

// A transaction locks its tables against sign-ups, so each one is kept small.
const TABLES_PER_TRANSACTION = 50;

/** Copies the cover and weight of `game` to its tables, where they differ. */
export async function copyGameToTables(firestore, game) {
  const gameFields = getTableGameFields(game);
  const { docs } = await firestore
    .collection('tables')
    .where('gameBggId', '==', game.bggId)
    .select('thumbUrl', 'weight')
    .get();
  const references = docs
    .filter((table) => !isMatch(table.data(), gameFields))
    .map(({ ref }) => ref);

  for (const referenceChunk of chunk(references, TABLES_PER_TRANSACTION)) {
    await runTransaction(firestore, async (transaction) => {
      for (const table of await transaction.getAll(...referenceChunk)) {
        // The host can have chosen another game since the query.
        if (table.get('gameBggId') !== game.bggId) continue;
        transaction.update(table.ref, { ...gameFields, updatedAt: FieldValue.serverTimestamp() });
      }
    });
  }
}
