import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  clientIdSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  instantSchema,
  noteSchema,
} from './fields.js';

/** The fields that an author enters. The form and the callables validate with this schema. */
export const postFieldsSchema = z
  .object({
    gameTitle: createOptionalTextSchema({ max: LIMITS.nameLength }),
    fromAt: instantSchema,
    toAt: instantSchema,
    playersWanted: createIntegerSchema(LIMITS.playersWanted),
    note: noteSchema,
  })
  .refine(({ fromAt, toAt }) => fromAt < toAt, { path: ['toAt'], error: 'must be after fromAt' });

export const postIdSchema = z.object({ postId: clientIdSchema });

export const createPostSchema = postFieldsSchema.safeExtend({
  postId: clientIdSchema,
  conventionId: clientIdSchema,
});

export const updatePostSchema = postFieldsSchema.safeExtend({ postId: clientIdSchema });
