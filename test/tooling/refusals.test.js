import { getRefusalMessage } from '../../constants/refusals/index.js';
import { readSources } from './readSources.js';

// Matches the `reason` of a createRefusal call that passes it as a literal.
const REASON_PATTERN = /createRefusal\(\s*'[a-z-]+',\s*'([a-z-]+)'/g;

function listServerReasons() {
  return readSources('functions')
    .flatMap(([, source]) => [...source.matchAll(REASON_PATTERN)])
    .map(([, reason]) => reason);
}

test.each([...new Set(listServerReasons())])('the reason %s has its own message', (reason) => {
  expect(getRefusalMessage(reason)).not.toBe(getRefusalMessage('unknown'));
});

test.each([
  [['Seats'], 'This file is missing 1 column: Seats.'],
  [['Room', 'Seats'], 'This file is missing 2 columns: Room, Seats.'],
])('the message for the missing columns %j counts them', (columns, expectedMessage) => {
  expect(getRefusalMessage('programme-columns-missing', { columns })).toBe(expectedMessage);
});

test('the message for a duration of 1 minute uses the singular', () => {
  expect(getRefusalMessage('row-value-out-of-range', { column: 'Duration', value: 1 })).toBe(
    'It lasts 1 minute. A game can last 15 to 600 minutes.',
  );
});
