import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  bggIdSchema,
  booleanSchema,
  clientIdSchema,
  createIntegerSchema,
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
});

export const updateTableSchema = tableFieldsSchema.partial().extend({ tableId: clientIdSchema });
