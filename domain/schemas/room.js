import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { clientIdSchema, nameSchema, serverIdSchema } from './fields.js';

const ROOM_IDS_ERROR = `must be an array of 1 to ${LIMITS.roomCount} ids`;

export const roomFieldsSchema = z.object({ name: nameSchema });

export const createRoomSchema = roomFieldsSchema.extend({
  conventionId: clientIdSchema,
  roomId: clientIdSchema,
});

export const roomIdSchema = z.object({ conventionId: clientIdSchema, roomId: serverIdSchema });

export const renameRoomSchema = roomIdSchema.extend(roomFieldsSchema.shape);

export const reorderRoomsSchema = z.object({
  conventionId: clientIdSchema,
  roomIds: z
    .array(serverIdSchema, { error: ROOM_IDS_ERROR })
    .min(1, { error: ROOM_IDS_ERROR })
    .max(LIMITS.roomCount, { error: ROOM_IDS_ERROR }),
});
