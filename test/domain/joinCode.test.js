import { JOIN_CODE_ALPHABET } from '../../domain/joinCode.js';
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
