import chunk from 'lodash/chunk';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';
import { LIMITS } from '../domain/limits';
import { IMPORT_CHUNK_ROW_COUNT } from '../domain/schemas/import';
import { foldText } from '../domain/text';

export const BULK_CALL_OPTIONS = { timeoutMs: 120_000 };

/** Calls `name` for each chunk of `rows` in turn, and returns `{ result, rows }` for each. */
async function callWithChunks(callFunction, name, { rows, ...data }, onProgress) {
  const replies = [];
  const chunks = chunk(rows, IMPORT_CHUNK_ROW_COUNT);
  for (const chunkRows of chunks) {
    onProgress(replies.length / chunks.length);
    const sentRows = chunkRows.map((row) => omit(row, ['lineNumber', 'date', 'minuteOfDay']));
    const result = await callFunction(name, { ...data, rows: sentRows }, BULK_CALL_OPTIONS);
    replies.push({ result, rows: chunkRows });
  }
  return replies;
}

/** Asks the server which of `rows` are new or changed, and which rooms they need. */
export async function previewRows(callFunction, data, onProgress) {
  const replies = await callWithChunks(callFunction, 'previewImport', data, onProgress);

  function collectRows(indexField) {
    return replies.flatMap(({ result, rows }) => result[indexField].map((index) => rows[index]));
  }

  return {
    createdRows: collectRows('createdRowIndexes'),
    updatedRows: collectRows('updatedRowIndexes'),
    newRoomNames: uniqBy(
      replies.flatMap(({ result }) => result.newRoomNames),
      foldText,
    ),
  };
}

/** Imports `rows`. Calling it again with the same `importId` completes an interrupted import. */
export async function importRows(callFunction, data, onProgress) {
  const { conventionId, importId } = data;
  const fileName = data.fileName.slice(0, LIMITS.nameLength);
  const replies = await callWithChunks(
    callFunction,
    'importTables',
    { ...data, fileName },
    onProgress,
  );
  const { tableCount } = await callFunction('finishImport', { conventionId, importId });
  const rejectedRows = replies.flatMap(({ result, rows }) =>
    result.refusedRows.map(({ rowIndex, reason }) => ({ ...rows[rowIndex], reason })),
  );
  return { createdCount: tableCount, rejectedRows };
}
