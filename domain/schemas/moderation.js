import { z } from 'zod';
import { booleanSchema, clientIdSchema, noteSchema, serverIdSchema } from './fields.js';

function createEnumSchema(values) {
  return z.enum(values, { error: `must be one of ${values.join(', ')}` });
}

export const reportFieldsSchema = z.object({
  category: createEnumSchema(['harassment', 'inappropriate', 'spam', 'other']),
  note: noteSchema,
});

export const createReportSchema = reportFieldsSchema.extend({
  conventionId: clientIdSchema,
  targetKind: createEnumSchema(['message', 'post', 'table', 'member']),
  // A member's `targetId` is their uid.
  targetId: serverIdSchema,
});

export const dismissReportsSchema = createReportSchema.pick({ conventionId: true, targetId: true });

export const setPostingPausedSchema = z.object({
  conventionId: clientIdSchema,
  postingPaused: booleanSchema,
});
