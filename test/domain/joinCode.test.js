import { JOIN_CODE_ALPHABET, parseJoinCodeInput } from '../../domain/joinCode.js';
import { joinCodeSchema } from '../../domain/schemas/convention.js';

test.each(['k7p2qx', ' K7P 2QX\n', 'K7P-2QX', 'k7p\u20132qx', 'K7P\u00a02QX', 'K7P\u200b2QX'])(
  'reads %j as K7P2QX',
  (text) => {
    expect(joinCodeSchema.parse(text)).toBe('K7P2QX');
  },
);

test.each(['', 'K7P2Q', 'K7P2QXX', 'K7P/QX', 'K7P2QÄ'])('rejects %j', (text) => {
  expect(joinCodeSchema.safeParse(text).success).toBe(false);
});

test('generates codes from characters that do not look alike', () => {
  expect(JOIN_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

describe('parseJoinCodeInput', () => {
  test.each([
    ['adds a typed character in upper case', 'K7', 'K7p', 'K7P'],
    ['removes a deleted character', 'K7P', 'K7', 'K7'],
    ['ignores punctuation', 'K7', 'K7.', 'K7'],
    ['ignores a seventh character', 'K7P2QX', 'K7P2QXA', 'K7P2QX'],
    ['reads a pasted code with spaces and a hyphen', '', ' k7p-2qx ', 'K7P2QX'],
    ['replaces earlier characters with a pasted code', 'AB', 'ABk7p 2qx', 'K7P2QX'],
    ['reads the code of a pasted invitation', '', 'Join us! tablecall://join/K7P2QX', 'K7P2QX'],
  ])('%s', (_, previousCode, text, expectedCode) => {
    expect(parseJoinCodeInput(text, previousCode)).toBe(expectedCode);
  });
});
