import { normalizeAddress } from './normalize-address';

test.each([
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['2001:db8::1', '2001:DB8:0:0:ffff::2', true],
  ['2001:db8::1', '2001:db8:0:1::1', false],
  ['unknown', '', false],
])('the addresses %p and %p share a limit: %p', (left, right, expected) => {
  expect(normalizeAddress(left) === normalizeAddress(right)).toBe(expected);
});
