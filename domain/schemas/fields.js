import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { MINUTE_MS } from '../time.js';

// Each message completes a sentence that starts with the field's name.

const MAX_INSTANT = Date.UTC(2100, 0, 1);

export function createIntegerSchema({ min, max }) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

/** Accepts a string that has `min` to `max` characters after trimming. */
export function createTextSchema({ min = 1, max }) {
  const error = `must be a string of ${min} to ${max} characters`;
  // Zod's `max` counts code points. Text fields and firestore.rules count UTF-16 code units.
  return z
    .string({ error })
    .trim()
    .min(min, { error })
    .refine((text) => text.length <= max, { error });
}

/** Like `createTextSchema`, but a missing or blank value becomes null. */
export function createOptionalTextSchema({ max }) {
  return createTextSchema({ min: 0, max })
    .nullish()
    .transform((text) => text || null);
}

export function createPatternSchema(pattern, error) {
  return z.string({ error }).regex(pattern, { error });
}

export const clientIdSchema = createPatternSchema(
  /^[A-Za-z0-9]{20}$/,
  'must be 20 letters and digits',
);

/** A Firebase Authentication uid or a server-generated document id. */
export const serverIdSchema = createPatternSchema(
  /^[A-Za-z0-9-]{1,128}$/,
  'must be 1 to 128 letters, digits and hyphens',
);

export const booleanSchema = z.boolean({ error: 'must be a boolean' });

export const dateSchema = z.iso.date({ error: 'must be a date in the form YYYY-MM-DD' });

export const instantSchema = createIntegerSchema({ min: 0, max: MAX_INSTANT }).multipleOf(
  MINUTE_MS,
  { error: 'must be a whole minute in epoch milliseconds' },
);

export const nameSchema = createTextSchema({ max: LIMITS.nameLength });

export const noteSchema = createOptionalTextSchema({ max: LIMITS.noteLength });

export const bggIdSchema = createIntegerSchema({ min: 1, max: 99_999_999 });
