import { readDateParts } from '../../src/dates/dateEntry';
import { readDateText } from '../../src/dates/dateText';
import dates from '../../src/i18n/en/dates';

function readText(text, { partName = 'day', order = 'dmy', previousText = '' } = {}) {
  return readDateText(text, { partName, previousText, order, monthNames: dates.months });
}

function readTypedDate([day, month, year]) {
  const entries = Object.entries({ day, month, year });
  const parts = entries.map(([partName, text]) => readText(text, { partName }).changedParts);
  return readDateParts(Object.assign({}, ...parts));
}

test.each([
  [['2', '6', '1948']],
  [['02', '06', '1948']],
  [['٠٢', '٠٦', '١٩٤٨']],
  [['０２', '０６', '１９４８']],
])('reads the typed parts %j as 2 June 1948', (texts) => {
  expect(readTypedDate(texts).date).toBe('1948-06-02');
});

test.each([
  ['dmy', '2/6/1948'],
  ['dmy', ' 02.06.1948 '],
  ['dmy', '1948-06-02'],
  ['dmy', '02061948'],
  ['dmy', '٢/٦/١٩٤٨'],
  ['dmy', 'Wednesday 2nd June 1948'],
  ['dmy', 'Jun 2, 1948'],
  ['mdy', '6/2/1948'],
  ['mdy', '1948-06-02'],
  ['ymd', '1948年6月2日'],
  ['ymd', '1948 June 2'],
])('in the order %s, reads the pasted "%s" as 2 June 1948', (order, text) => {
  expect(readDateParts(readText(text, { order }).changedParts).date).toBe('1948-06-02');
});

test('does not guess day and month of a year-last date in the year-first order', () => {
  expect(readText('2/6/1948', { order: 'ymd' }).error.code).toBe('dateAmbiguous');
});

test.each(['25/6/1948', '6/25/1948'])(
  'reads the unambiguous %s in the year-first order',
  (text) => {
    expect(readDateParts(readText(text, { order: 'ymd' }).changedParts).date).toBe('1948-06-25');
  },
);

test.each(['1/2/3/4', '020648', '123/4/1948'])('cannot read the pasted "%s"', (text) => {
  expect(readText(text).error.code).toBe('dateUnreadable');
});

test.each([
  ['day', '3', false],
  ['day', '4', true],
  ['day', '03', true],
  ['day', '3/', true],
  ['month', '1', false],
  ['month', '2', true],
  ['year', '194', false],
  ['year', '1948', true],
])('the %s "%s" advances the focus: %s', (partName, text, isPartComplete) => {
  expect(readText(text, { partName }).isPartComplete).toBe(isPartComplete);
});

test.each([
  [['31', '02', '1948'], { code: 'monthLength', monthLength: 29 }],
  [['29', '02', '1900'], { code: 'monthLength', monthLength: 28 }],
  [['2', '6', '48'], { code: 'yearDigits' }],
  [['2', '13', '1948'], { code: 'monthRange' }],
  [['00', '6', '1948'], { code: 'dayRange' }],
  [['2', '6', '0000'], { code: 'yearRange' }],
  [['', '', ''], { code: 'dateRequired' }],
])('rejects the typed parts %j', (texts, expectedError) => {
  expect(readTypedDate(texts).error).toMatchObject(expectedError);
});

test.each(['152', '125', '215'])(
  'starts the full day 15 again when a keystroke makes it %s',
  (text) => {
    expect(readText(text, { previousText: '15' }).changedParts).toEqual({ day: '2' });
  },
);

test('accepts 29 February with an unknown year', () => {
  const { date } = readDateParts({ day: '29', month: '2', year: '' }, { yearUnknown: true });

  expect(date).toBe('1900-02-29');
});
