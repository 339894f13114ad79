import { getTableEndAt } from '../../domain/tableState.js';
import { readTableGames } from '../games/gameRequests.js';
import { assertTableActive, assertTableManager, createTableRefusal } from '../seats/tableGuards.js';
import { changeTables } from '../seats/tableTransaction.js';
import { assertValidTime, requireRoom } from './fieldGuards.js';

/** Applies `fields` to the stored table, so that concurrent edits of other fields are kept. */
export function updateTable(dependencies, actorId, { tableId, ...fields }) {
  const { firestore } = dependencies;
  const options = { tableIds: [tableId], actorId };
  return changeTables(dependencies, options, async ([draft], transaction) => {
    assertTableManager(draft, actorId);
    assertTableActive(draft);

    const { storedTable, table, convention, now } = draft;
    Object.assign(table, fields);
    table.endAt = getTableEndAt(table);
    // An account deletion erases the notes that its user wrote. An imported note has no author.
    if (table.note !== storedTable.note) table.noteEditorId = fields.importHash ? null : actorId;

    if (table.hostPlays && table.hostId === null) {
      const problem = 'has no host, so hostPlays must be false';
      throw createTableRefusal(draft, 'host-required', problem, { field: 'hostPlays' });
    }
    // A table that has started can keep its startAt.
    assertValidTime(convention, table, table.startAt === storedTable.startAt ? table.startAt : now);
    if (table.roomId !== storedTable.roomId) {
      await requireRoom(firestore, transaction, convention.id, table.roomId);
    }
    if (table.gameBggId !== storedTable.gameBggId) {
      const games = await readTableGames(firestore, transaction, [table.gameBggId], now);
      Object.assign(table, games.getTableFields(table.gameBggId));
      games.addRequests(transaction);
    }
  });
}
