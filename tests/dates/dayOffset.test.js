import { readDayCount } from '../../src/dates/dayOffset';

test.each([
  ['0', 0],
  [' 10 ', 10],
  ['+10', 10],
  ['١٠', 10],
  ['1 000', 1000],
  ['100,000', 100_000],
])('reads "%s" as %i days', (text, dayCount) => {
  expect(readDayCount(text)).toEqual({ dayCount, error: null });
});

test.each([
  [' ', 'dayCountRequired'],
  ['1.5', 'dayCountNotInteger'],
  ['1,5', 'dayCountNotInteger'],
  ['1.000', 'dayCountNotInteger'],
  ['1e3', 'dayCountNotInteger'],
  ['-5', 'dayCountNegative'],
  ['100001', 'dayCountTooLarge'],
])('rejects "%s" with %s', (text, code) => {
  expect(readDayCount(text).error.code).toBe(code);
});
