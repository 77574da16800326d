import { getPeriodDayCount } from './membershipProduct';

test.each([
  ['P3D', 3],
  ['P1W', 7],
  ['P1W3D', 10],
])('%s has %d days', (period, expected) => {
  expect(getPeriodDayCount(period)).toBe(expected);
});

test('rejects a period without a unit', () => {
  expect(() => getPeriodDayCount('3')).toThrow('not an ISO 8601 period');
});
