import { onSchedule } from 'firebase-functions/scheduler';
import {
  createConventionSchema,
  deleteConventionSchema,
  joinConventionSchema,
  updateConventionSchema,
} from '../../domain/schemas/convention.js';
import {
  createRoomSchema,
  renameRoomSchema,
  reorderRoomsSchema,
  roomIdSchema,
} from '../../domain/schemas/room.js';
import { defineCallable } from '../shared/callable.js';
import { createConvention } from './createConvention.js';
import { deleteConvention, resumeConventionDeletions } from './deleteConvention.js';
import { joinConvention } from './joinConvention.js';
import { createRoom, deleteRoom, renameRoom, reorderRooms } from './rooms.js';
import { updateConvention } from './updateConvention.js';

const DELETION_OPTIONS = { timeoutSeconds: 540 };

export function createConventionFunctions(dependencies) {
  return {
    createConvention: defineCallable(dependencies, createConventionSchema, createConvention),
    joinConvention: defineCallable(dependencies, joinConventionSchema, joinConvention),
    updateConvention: defineCallable(dependencies, updateConventionSchema, updateConvention),
    deleteConvention: defineCallable(
      dependencies,
      deleteConventionSchema,
      deleteConvention,
      DELETION_OPTIONS,
    ),
    resumeConventionDeletions: onSchedule(
      { schedule: 'every 10 minutes', ...DELETION_OPTIONS },
      () => resumeConventionDeletions(dependencies),
    ),
    createRoom: defineCallable(dependencies, createRoomSchema, createRoom),
    renameRoom: defineCallable(dependencies, renameRoomSchema, renameRoom),
    reorderRooms: defineCallable(dependencies, reorderRoomsSchema, reorderRooms),
    deleteRoom: defineCallable(dependencies, roomIdSchema, deleteRoom),
  };
}
