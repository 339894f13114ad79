import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  bggIdSchema,
  booleanSchema,
  clientIdSchema,
  createIntegerSchema,
  createPatternSchema,
  createTextSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  serverIdSchema,
} from './fields.js';

/** The fields that a host enters. The form and the callables validate with this schema. */
export const tableFieldsSchema = z.object({
  roomId: serverIdSchema,
  gameBggId: bggIdSchema.nullish().transform((bggId) => bggId ?? null),
  gameTitle: nameSchema,
  startAt: instantSchema,
  durationMin: createIntegerSchema(LIMITS.durationMin),
  seats: createIntegerSchema(LIMITS.seats),
  hostPlays: booleanSchema,
  note: noteSchema,
});

export const tableIdSchema = z.object({ tableId: clientIdSchema });

export const createTableSchema = tableFieldsSchema.extend({
  tableId: clientIdSchema,
  conventionId: clientIdSchema,
  postId: clientIdSchema.nullish(),
});

export const updateTableSchema = tableFieldsSchema.partial().extend({ tableId: clientIdSchema });

export const transferTableSchema = tableIdSchema.extend({ hostId: serverIdSchema });

export const switchTableSchema = z
  .object({ fromTableId: clientIdSchema, toTableId: clientIdSchema })
  .refine(({ fromTableId, toTableId }) => fromTableId !== toTableId, {
    path: ['toTableId'],
    error: 'must differ from fromTableId',
  });

export const tableUserSchema = tableIdSchema.extend({ userId: serverIdSchema });

export const removePlayerSchema = tableIdSchema.extend({
  signupId: createPatternSchema(/^[A-Za-z0-9]{20}_[\w-]{1,128}$/, 'must be the id of a signup'),
});

export const guestNameSchema = createTextSchema({ max: LIMITS.displayNameLength.max });

export const seatWalkInSchema = tableIdSchema
  .extend({
    userId: serverIdSchema.nullish(),
    guestId: clientIdSchema.nullish(),
    guestName: guestNameSchema.nullish(),
  })
  .refine(({ userId, guestId }) => Boolean(userId) !== Boolean(guestId), {
    path: ['userId'],
    error: 'must be present exactly when guestId is absent',
  })
  .refine(({ guestId, guestName }) => Boolean(guestId) === Boolean(guestName), {
    path: ['guestName'],
    error: 'must be present exactly when guestId is present',
  });
