import { conventionIdSchema } from '../../domain/schemas/convention.js';
import {
  importIdSchema,
  importTablesSchema,
  previewImportSchema,
} from '../../domain/schemas/import.js';
import { defineCallable } from '../shared/callable.js';
import { previewImport } from './importPlan.js';
import { finishImport, listImports } from './importRecord.js';
import { importTables } from './importTables.js';
import { undoImport } from './undoImport.js';

const BULK_OPTIONS = { timeoutSeconds: 300 };

export function createImportFunctions(dependencies) {
  return {
    previewImport: defineCallable(dependencies, previewImportSchema, previewImport),
    importTables: defineCallable(dependencies, importTablesSchema, importTables, BULK_OPTIONS),
    finishImport: defineCallable(dependencies, importIdSchema, finishImport),
    listImports: defineCallable(dependencies, conventionIdSchema, listImports),
    undoImport: defineCallable(dependencies, importIdSchema, undoImport, BULK_OPTIONS),
  };
}
