import { getRoomSheetsSchema } from '../../domain/schemas/print.js';
import { defineCallable } from '../shared/callable.js';
import { getRoomSheets } from './getRoomSheets.js';

export function createPrintFunctions(dependencies) {
  return { getRoomSheets: defineCallable(dependencies, getRoomSheetsSchema, getRoomSheets) };
}
