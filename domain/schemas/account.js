import { z } from 'zod';
import { booleanSchema } from './fields.js';

export const deleteAccountSchema = z.object({
  eraseMessages: booleanSchema.nullish().transform(Boolean),
});
