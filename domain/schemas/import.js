import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { clientIdSchema, createIntegerSchema, nameSchema } from './fields.js';
import { tableFieldsSchema } from './table.js';

/** The number of rows in one `previewImport` or `importTables` call. */
export const IMPORT_CHUNK_ROW_COUNT = 300;

const ROWS_ERROR = `must be an array of 1 to ${IMPORT_CHUNK_ROW_COUNT} rows`;

export const importRowSchema = tableFieldsSchema
  .omit({ roomId: true, hostPlays: true })
  .partial({ note: true, gameBggId: true })
  .extend({
    roomName: nameSchema,
    externalId: nameSchema.nullable().default(null),
    occurrenceIndex: createIntegerSchema({ min: 0, max: LIMITS.importRowCount }).default(0),
  });

export const previewImportSchema = z.object({
  conventionId: clientIdSchema,
  rows: z
    .array(importRowSchema, { error: ROWS_ERROR })
    .min(1, { error: ROWS_ERROR })
    .max(IMPORT_CHUNK_ROW_COUNT, { error: ROWS_ERROR }),
});

export const importTablesSchema = previewImportSchema.extend({
  importId: clientIdSchema,
  fileName: nameSchema,
});

export const importIdSchema = z.object({ conventionId: clientIdSchema, importId: clientIdSchema });
