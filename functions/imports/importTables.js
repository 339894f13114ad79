import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import compact from 'lodash/compact.js';
import pick from 'lodash/pick.js';
import pLimit from 'p-limit';
import { foldText } from '../../domain/text.js';
import { assertWithinRoomLimit } from '../conventions/rooms.js';
import { readTableGames } from '../games/gameRequests.js';
import { runTransaction } from '../shared/transaction.js';
import { buildTableDocument } from '../tables/tableDocument.js';
import { updateTable } from '../tables/updateTable.js';
import { readImportPlan } from './importPlan.js';
import { getImportReference, readImport } from './importRecord.js';
import { checkTableLimit } from './runningTableCount.js';

const ROW_TABLE_FIELDS = ['gameTitle', 'gameBggId', 'startAt', 'durationMin', 'seats', 'note'];
const UPDATE_CONCURRENCY = 10;

/** Adds the new rooms to `transaction` and returns the function that maps a row to table fields. */
function addRooms(firestore, transaction, conventionId, { rooms, newRoomNames }) {
  const roomIdByKey = new Map(rooms.map((room) => [foldText(room.name), room.id]));
  newRoomNames.forEach((name, index) => {
    const reference = firestore.collection('rooms').doc();
    transaction.create(reference, { conventionId, name, order: rooms.at(-1).order + 1 + index });
    roomIdByKey.set(foldText(name), reference.id);
  });
  return (row) => ({
    ...pick(row, ROW_TABLE_FIELDS),
    roomId: roomIdByKey.get(foldText(row.roomName)),
  });
}

/** Creates the rooms and tables of `data.rows`, and returns the updates that remain to be made. */
function createTables({ firestore, getNow }, userId, data) {
  const { conventionId, importId, fileName } = data;
  return runTransaction(firestore, async (transaction) => {
    const plan = await readImportPlan(firestore, transaction, userId, data);
    const importRecord = await readImport(firestore, transaction, data);
    const bggIds = plan.creations.map(({ row }) => row.gameBggId);
    const games = await readTableGames(firestore, transaction, bggIds, getNow());
    assertWithinRoomLimit(plan.rooms.length + plan.newRoomNames.length);
    const addTableCount = await checkTableLimit(firestore, transaction, {
      conventionId,
      newTableCount: plan.creations.length,
      now: getNow(),
    });

    const getTableFields = addRooms(firestore, transaction, conventionId, plan);
    for (const { row, tableId, importHash } of plan.creations) {
      const document = buildTableDocument({
        conventionId,
        hostId: null,
        creatorId: null,
        importId,
        fields: { gameBggId: null, note: null, hostPlays: false, ...getTableFields(row) },
        game: games.getTableFields(row.gameBggId),
      });
      transaction.set(firestore.doc(`tables/${tableId}`), { ...document, importHash });
    }
    games.addRequests(transaction);
    addTableCount();
    if (!importRecord && plan.creations.length > 0) {
      transaction.create(getImportReference(firestore, importId), {
        conventionId,
        fileName,
        isAnnounced: false,
        createdAt: FieldValue.serverTimestamp(),
      });
    }
    return plan.updates.map((item) => ({ ...item, fields: getTableFields(item.row) }));
  });
}

/** A row without a BoardGameGeek id keeps the table's linked game only under the same title. */
function getUpdateFields(table, fields) {
  const isSameGame = foldText(fields.gameTitle) === foldText(table.gameTitle);
  return isSameGame ? fields : { gameBggId: null, ...fields };
}

/** Returns null, or `{ rowIndex, reason }` when the table refuses the change. */
async function applyUpdate(dependencies, userId, { table, fields, importHash, rowIndex }) {
  const data = { tableId: table.id, ...getUpdateFields(table, fields), importHash };
  try {
    await updateTable(dependencies, userId, data);
    return null;
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return { rowIndex, reason: error.details.reason };
  }
}

/** Imports one chunk of a programme and returns the `refusedRows` among its updates. */
export async function importTables(dependencies, userId, data) {
  const updates = await createTables(dependencies, userId, data);
  const runLimited = pLimit(UPDATE_CONCURRENCY);
  const refusals = await Promise.all(
    updates.map((update) => runLimited(applyUpdate, dependencies, userId, update)),
  );
  return { refusedRows: compact(refusals) };
}
