import { LIMITS } from '../../domain/limits';

export const REFUSAL_MESSAGES = {
  'print-failed': 'We couldn’t print that. Check your printer and try again.',
  'print-table-limit': `You can print up to ${LIMITS.printedTableCount} tables at a time. Choose a single room.`,
};

export const FIELD_MESSAGES = {};
