import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { createHash } from 'node:crypto';
import { getRowFingerprint, getRowIdentity } from '../../domain/programme/rowIdentity.js';
import { isTableWithinInterval } from '../../domain/tableState.js';
import { foldText } from '../../domain/text.js';
import { getConventionInterval } from '../../domain/time.js';
import { readRooms } from '../conventions/rooms.js';
import { assertActiveMember, readRecord, requireOrganizer } from '../shared/access.js';
import { toRecord } from '../shared/records.js';
import { createRefusal } from '../shared/refusal.js';

/** Returns 20 hexadecimal digits, which is the form of a client id. */
function hashText(text) {
  return createHash('sha256').update(text).digest('hex').slice(0, 20);
}

function assertRowsWithinConvention(rows, convention) {
  const interval = getConventionInterval(convention);
  const rowIndex = rows.findIndex((row) => !isTableWithinInterval(row, interval));
  if (rowIndex !== -1) {
    throw createRefusal(
      'failed-precondition',
      'import-outside-convention',
      `rows.${rowIndex} is outside ${convention.startDate} to ${convention.endDate}`,
    );
  }
}

/** Compares with the row last imported, not with the table, so a repeat keeps edits made since. */
function getAction({ table, importHash }, conventionId) {
  if (table && table.conventionId !== conventionId) {
    throw createRefusal('already-exists', 'id-taken', `tableId ${table.id} is taken`);
  }
  if (!table || table.withdrawn) return 'create';
  return table.importHash === importHash ? 'keep' : 'update';
}

/**
 * Authorizes an organizer and works out what importing `rows` does. Returns the convention's
 * `rooms`, the `newRoomNames`, and the items `{ row, rowIndex, tableId, table, importHash }` that
 * are `creations` and `updates`. The remaining rows are already imported.
 */
export async function readImportPlan(firestore, transaction, userId, { conventionId, rows }) {
  const membership = await requireOrganizer(firestore, transaction, conventionId, userId);
  const convention = await readRecord(transaction, firestore.doc(`conventions/${conventionId}`));
  assertActiveMember(convention && membership, conventionId, userId);
  assertRowsWithinConvention(rows, convention);

  const rowItems = uniqBy(
    rows.map((row, rowIndex) => ({
      row,
      rowIndex,
      tableId: hashText(`${conventionId}/${getRowIdentity(row)}`),
      importHash: hashText(getRowFingerprint(row)),
    })),
    'tableId',
  );
  const snapshots = await transaction.getAll(
    ...rowItems.map(({ tableId }) => firestore.doc(`tables/${tableId}`)),
  );
  const items = rowItems.map((item, index) => ({ ...item, table: toRecord(snapshots[index]) }));
  const { create = [], update = [] } = groupBy(items, (item) => getAction(item, conventionId));

  const rooms = await readRooms(firestore, transaction, conventionId);
  const roomKeys = new Set(rooms.map((room) => foldText(room.name)));
  const roomNames = [...create, ...update].map(({ row }) => row.roomName);

  return {
    rooms,
    newRoomNames: uniqBy(roomNames, foldText).filter((name) => !roomKeys.has(foldText(name))),
    creations: create,
    updates: update,
  };
}

/** Returns the indexes of the `rows` that an import would create and update, and the new rooms. */
export async function previewImport({ firestore }, userId, data) {
  const { creations, updates, newRoomNames } = await firestore.runTransaction(
    (transaction) => readImportPlan(firestore, transaction, userId, data),
    { readOnly: true },
  );
  return {
    createdRowIndexes: creations.map((item) => item.rowIndex),
    updatedRowIndexes: updates.map((item) => item.rowIndex),
    newRoomNames,
  };
}
