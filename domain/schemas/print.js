import { z } from 'zod';
import { clientIdSchema, dateSchema, serverIdSchema } from './fields.js';

/** Without `roomId`, the result has a sheet for every room that has tables on `day`. */
export const getRoomSheetsSchema = z.object({
  conventionId: clientIdSchema,
  day: dateSchema,
  roomId: serverIdSchema.nullish(),
});
