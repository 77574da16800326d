import { formatDayAndTime } from './formatDate';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 0, 5) }));

test.each([
  [new Date(2027, 2, 10, 0, 1), 'Today, 12:01 AM'],
  [new Date(2027, 2, 9, 23, 59), 'Yesterday, 11:59 PM'],
  [new Date(2027, 0, 4, 10, 5), 'Jan 4, 10:05 AM'],
  [new Date(2026, 11, 31, 19, 40), 'Dec 31, 2026, 7:40 PM'],
])('formatDayAndTime formats %s as "%s"', (date, expectedText) => {
  expect(formatDayAndTime(date.getTime())).toBe(expectedText);
});
