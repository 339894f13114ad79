import { getClientAddress } from '../../functions/signIn/clientAddress.js';

test.each(['203.0.113.7', '192.0.2.1,203.0.113.7', '192.0.2.1, 192.0.2.2, 203.0.113.7'])(
  'returns the last entry of the X-Forwarded-For header "%s"',
  (header) => {
    const request = { ip: '192.0.2.1', headers: { 'x-forwarded-for': header } };

    expect(getClientAddress(request)).toBe('203.0.113.7');
  },
);

test('returns the address of the connection without that header', () => {
  expect(getClientAddress({ ip: '127.0.0.1', headers: {} })).toBe('127.0.0.1');
});
