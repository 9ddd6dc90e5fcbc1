import { addDays } from './calendarDate';
import { normalizeDigits } from './digits';

const MAX_DAY_COUNT = 100_000;
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([,\s]\d{3})+$/;

/** Reads a typed number of days. Returns `{dayCount, error}`, of which exactly one is null. */
export function readDayCount(text) {
  const numberText = normalizeDigits(text).trim().replace(/^\+/, '');
  const isGrouped = GROUPED_INTEGER_PATTERN.test(numberText);
  const digits = isGrouped ? numberText.replace(/\D/g, '') : numberText;
  const createFailure = (code) => ({ dayCount: null, error: { code, maxDayCount: MAX_DAY_COUNT } });

  if (digits === '') return createFailure('dayCountRequired');
  if (/^[-−]/.test(digits)) return createFailure('dayCountNegative');
  if (!/^\d+$/.test(digits)) return createFailure('dayCountNotInteger');
  if (Number(digits) > MAX_DAY_COUNT) return createFailure('dayCountTooLarge');
  return { dayCount: Number(digits), error: null };
}

/** `addDays`, but null if the result is outside years 1 to 9999. */
export function findOffsetDate(date, dayCount) {
  try {
    return addDays(date, dayCount);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
