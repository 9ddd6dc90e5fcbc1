import zipObject from 'lodash/zipObject';
import { MONTHS_PER_YEAR } from './calendarDate';
import { PART_LENGTHS, PART_NAMES_BY_ORDER } from './dateEntry';
import { normalizeDigits } from './digits';

const COMPACT_DATE_LENGTH = 8;
const MIN_MONTH_NAME_LENGTH = 3;
const MAX_FIRST_DIGITS = { day: 3, month: 1 };

function findMonthByName(text, monthNames) {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  const monthIndex = monthNames.findIndex((name) =>
    words.some(
      (word) => word.length >= MIN_MONTH_NAME_LENGTH && name.toLowerCase().startsWith(word),
    ),
  );
  return monthIndex === -1 ? null : String(monthIndex + 1);
}

function splitCompactDate(digits, order) {
  let offset = 0;
  return PART_NAMES_BY_ORDER[order].map((partName) => {
    offset += PART_LENGTHS[partName];
    return digits.slice(offset - PART_LENGTHS[partName], offset);
  });
}

/** Returns the order of three `numbers`, or null if day and month cannot be told apart. */
function findNumberOrder([first, second, third], order) {
  if (first.length === PART_LENGTHS.year) return 'ymd';
  if (order !== 'ymd' || third.length !== PART_LENGTHS.year) return order;
  // The year is last, so the year-first format says nothing about day and month.
  if (Number(second) > MONTHS_PER_YEAR) return 'mdy';
  return Number(first) > MONTHS_PER_YEAR || Number(first) === Number(second) ? 'dmy' : null;
}

function assignNumbers(numbers, partNames) {
  const fitsParts =
    numbers.length <= partNames.length &&
    numbers.every((number, index) => number.length <= PART_LENGTHS[partNames[index]]);
  if (!fitsParts) return { error: { code: 'dateUnreadable' } };
  return { changedParts: zipObject(partNames.slice(0, numbers.length), numbers) };
}

function readWholeDate(numbers, namedMonth, order) {
  if (namedMonth) {
    const isYearFirst = numbers[0]?.length === PART_LENGTHS.year;
    const result = assignNumbers(numbers, isYearFirst ? ['year', 'day'] : ['day', 'year']);
    return result.error ? result : { changedParts: { ...result.changedParts, month: namedMonth } };
  }
  if (numbers.length === 2) {
    return assignNumbers(numbers, order === 'dmy' ? ['day', 'month'] : ['month', 'day']);
  }
  const numberOrder = findNumberOrder(numbers, order);
  if (numberOrder === null) return { error: { code: 'dateAmbiguous' } };
  return assignNumbers(numbers, PART_NAMES_BY_ORDER[numberOrder]);
}

/** Returns the one digit that `digits` has in addition to `previousText`. */
function findInsertedDigit(digits, previousText) {
  return Array.from(digits).find((digit, index) => digit !== previousText[index]);
}

/**
 * Interprets `text`, which replaces `previousText` in the input `partName`. Returns
 * `{changedParts, isPartComplete}`, or `{error}` for a pasted date that cannot be read.
 */
export function readDateText(text, { partName, previousText, order, monthNames }) {
  const normalizedText = normalizeDigits(text);
  const numbers = normalizedText.match(/\d+/g) ?? [];
  const namedMonth = findMonthByName(normalizedText, monthNames);
  if (namedMonth || numbers.length > 1) return readWholeDate(numbers, namedMonth, order);

  const [typedDigits = ''] = numbers;
  if (typedDigits.length === COMPACT_DATE_LENGTH) {
    return readWholeDate(splitCompactDate(typedDigits, order), null, order);
  }
  // iOS does not always select a tapped input, so a keystroke in a full one starts it again.
  const partLength = PART_LENGTHS[partName];
  const isOverflow = previousText.length === partLength && typedDigits.length === partLength + 1;
  const digits = isOverflow ? findInsertedDigit(typedDigits, previousText) : typedDigits;
  if (digits.length > partLength) return { error: { code: 'dateUnreadable' } };

  const hasNoSecondDigit = partName !== 'year' && Number(digits) > MAX_FIRST_DIGITS[partName];
  const endsWithSeparator = digits !== '' && /[-./ ]$/.test(normalizedText);
  return {
    changedParts: { [partName]: digits },
    isPartComplete: digits.length === partLength || hasNoSecondDigit || endsWithSeparator,
  };
}
