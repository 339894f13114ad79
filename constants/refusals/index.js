import * as account from './account';
import * as chat from './chat';
import * as conventions from './conventions';
import * as games from './games';
import * as general from './general';
import * as imports from './imports';
import * as print from './print';
import * as tables from './tables';

// Each feature exports REFUSAL_MESSAGES, by reason, and FIELD_MESSAGES, by field name. A refusal
// message is a string or a function of the refusal's details.
const FEATURES = [general, account, chat, conventions, games, imports, print, tables];
const refusalMessages = Object.assign({}, ...FEATURES.map((feature) => feature.REFUSAL_MESSAGES));
const fieldMessages = Object.assign({}, ...FEATURES.map((feature) => feature.FIELD_MESSAGES));

/** Returns the user's wording for an invalid value of `field`. */
export function getFieldMessage(field) {
  return fieldMessages[field] ?? 'Check what you entered and try again.';
}

/** Returns the user's wording for a refusal `reason`. */
export function getRefusalMessage(reason, details = {}) {
  if (reason === 'invalid-field') return getFieldMessage(details.field);
  const message = refusalMessages[reason] ?? refusalMessages.unknown;
  return typeof message === 'function' ? message(details) : message;
}

/** Returns the user's wording for any error. One without a `reason` gets the general message. */
export function getErrorMessage(error) {
  return getRefusalMessage(error.reason, error.details);
}
