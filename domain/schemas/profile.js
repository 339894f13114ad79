import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createOptionalTextSchema, createTextSchema } from './fields.js';

/** The fields that a user enters. firestore.rules enforces the same lengths. */
export const profileSchema = z.object({
  displayName: createTextSchema(LIMITS.displayNameLength),
  contactNote: createOptionalTextSchema({ max: LIMITS.contactNoteLength }),
});
