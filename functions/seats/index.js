import {
  removePlayerSchema,
  seatWalkInSchema,
  switchTableSchema,
  tableIdSchema,
  tableUserSchema,
} from '../../domain/schemas/table.js';
import { defineCallable } from '../shared/callable.js';
import { leaveTable } from './leaveTable.js';
import { allowPlayer, removePlayer, seatWalkIn } from './managePlayers.js';
import { signUpForTable } from './signUpForTable.js';
import { switchTable } from './switchTable.js';

// The queue per table works within one instance, so a rush should spread over few of them.
const SIGN_UP_OPTIONS = { concurrency: 250, memory: '512MiB' };

export function createSeatFunctions(dependencies) {
  return {
    signUpForTable: defineCallable(dependencies, tableIdSchema, signUpForTable, SIGN_UP_OPTIONS),
    leaveTable: defineCallable(dependencies, tableIdSchema, leaveTable),
    switchTable: defineCallable(dependencies, switchTableSchema, switchTable),
    removePlayer: defineCallable(dependencies, removePlayerSchema, removePlayer),
    allowPlayer: defineCallable(dependencies, tableUserSchema, allowPlayer),
    seatWalkIn: defineCallable(dependencies, seatWalkInSchema, seatWalkIn),
  };
}
