import { onSchedule } from 'firebase-functions/scheduler';
import {
  createTableSchema,
  tableIdSchema,
  tableUserSchema,
  transferTableSchema,
  updateTableSchema,
} from '../../domain/schemas/table.js';
import { defineCallable } from '../shared/callable.js';
import { cancelTable } from './cancelTable.js';
import { createTable } from './createTable.js';
import { finishTables } from './finishTables.js';
import { getContactNote } from './getContactNote.js';
import { transferTable } from './transferTable.js';
import { updateTable } from './updateTable.js';

export function createTableFunctions(dependencies) {
  return {
    createTable: defineCallable(dependencies, createTableSchema, createTable),
    updateTable: defineCallable(dependencies, updateTableSchema, updateTable),
    cancelTable: defineCallable(dependencies, tableIdSchema, cancelTable),
    transferTable: defineCallable(dependencies, transferTableSchema, transferTable),
    getContactNote: defineCallable(dependencies, tableUserSchema, getContactNote),
    finishTables: onSchedule('every 5 minutes', () => finishTables(dependencies)),
  };
}
