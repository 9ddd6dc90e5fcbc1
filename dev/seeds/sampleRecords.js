import { addDays, getAnniversary, splitDate } from '../../src/dates/calendarDate';

/** Returns a sample family and its events, dated relative to `today`. */
export function createSampleRecords(today) {
  function getOriginalDate(remainingDays, yearCount) {
    const date = addDays(today, remainingDays);
    return getAnniversary(date, splitDate(date).year - yearCount);
  }

  return {
    birthDate: getOriginalDate(120, 37),
    members: [
      {
        name: 'Amara',
        relationship: 'Mother',
        birthDate: getOriginalDate(9, 70),
        notes: 'Loves dahlias and lemon cake. Book the garden room by Friday.',
      },
      { name: 'Theo', relationship: 'Brother', birthDate: getOriginalDate(17, 34) },
      { name: 'Zoë', relationship: 'Niece', birthDate: '2020-02-29' },
      { name: 'Joe', relationship: 'Grandfather', birthDate: getOriginalDate(63, 86) },
      { name: 'Mei', relationship: 'Partner', birthDate: getOriginalDate(158, 36) },
      { name: 'Idris', relationship: 'Uncle', birthDate: getOriginalDate(158, 61) },
      { name: 'Noor', relationship: 'Daughter', birthDate: addDays(today, -129) },
      { name: 'Aunt Bea', relationship: 'Great-aunt', birthDate: '1900-11-23', yearUnknown: true },
      { name: 'Rafe', relationship: 'Cousin', birthDate: getOriginalDate(-2, 48) },
    ],
    importantDays: [
      {
        title: 'Winter break',
        type: 'holiday',
        date: addDays(today, -6),
        endDate: addDays(today, 1),
      },
      {
        title: 'Finals',
        type: 'exam',
        date: addDays(today, 10),
        starred: true,
        note: 'Hall B, 09:00. Bring ID.',
      },
      { title: 'Lisbon', type: 'trip', date: addDays(today, 33), endDate: addDays(today, 37) },
      {
        title: 'Our wedding',
        type: 'anniversary',
        date: getOriginalDate(142, 7),
        repeatsYearly: true,
        note: 'The table by the window, if they still have it.',
      },
      { title: 'Lease ends', type: 'custom', date: addDays(today, 171) },
      { title: 'Driving test', type: 'exam', date: addDays(today, -58) },
    ],
  };
}

function repeatToLength(text, length) {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length);
}

/** Returns records whose every text has the greatest allowed length. */
export function createLongestRecords(today) {
  const name = repeatToLength('Wilhelmina Maximiliana Featherstonehaugh-', 60);
  const paragraph = 'Remember the long walk by the river and the picnic basket. ';
  const member = {
    name,
    relationship: repeatToLength('Great-great-grandmother-in-law, twice removed', 40),
    birthDate: getAnniversary(addDays(today, 3), 1917),
    notes: repeatToLength(paragraph, 1000),
  };
  const importantDay = {
    title: repeatToLength('The extraordinarily long international championship weekend ', 80),
    type: 'anniversary',
    date: addDays(today, 36_500),
    endDate: addDays(today, 36_900),
    starred: true,
    note: repeatToLength(paragraph, 500),
  };
  return {
    birthDate: '1916-09-30',
    members: [
      member,
      { ...member, name: 'W'.repeat(60) },
      { ...member, birthDate: getAnniversary(addDays(today, -1), 1915) },
    ],
    importantDays: [importantDay],
    feedName: name,
  };
}
