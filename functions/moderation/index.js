import { conventionIdSchema } from '../../domain/schemas/convention.js';
import {
  createReportSchema,
  dismissReportsSchema,
  setPostingPausedSchema,
} from '../../domain/schemas/moderation.js';
import { defineCallable } from '../shared/callable.js';
import { setPostingPaused } from './postingPause.js';
import { createReport, dismissReports, listReports } from './reports.js';

export function createModerationFunctions(dependencies) {
  return {
    createReport: defineCallable(dependencies, createReportSchema, createReport),
    listReports: defineCallable(dependencies, conventionIdSchema, listReports),
    dismissReports: defineCallable(dependencies, dismissReportsSchema, dismissReports),
    setPostingPaused: defineCallable(dependencies, setPostingPausedSchema, setPostingPaused),
  };
}
