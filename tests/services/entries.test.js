import { listSortedEntries, toMemberItem } from '../../src/services/entries';
import { selectRecentBirthdays } from '../../src/services/familyEntries';
import { selectHomeEntries } from '../../src/services/homeEntries';
import { createSearch } from '../../src/services/textSearch';

const TODAY = '2027-01-10';

function createMember(name, birthDate) {
  return { id: name, name, birthDate, yearUnknown: false };
}

function createDay(title, date, changes) {
  return { id: title, title, type: 'custom', date, endDate: null, starred: false, ...changes };
}

function listTitles(entries) {
  return entries.map((entry) => entry.title);
}

function listHomeTitles(records) {
  return listTitles(
    selectHomeEntries({ members: [], importantDays: [], holidays: [], ...records }, TODAY),
  );
}

describe('family', () => {
  test('sorts equal countdowns by name, whatever the case and accents', () => {
    const members = ['Zed', 'Émile', 'ada'].map((name) => createMember(name, '1990-05-10'));

    expect(listTitles(listSortedEntries(members.map(toMemberItem), TODAY))).toEqual([
      'ada',
      'Émile',
      'Zed',
    ]);
  });

  test.each([
    ['1979-01-10', '2027-01-10', []],
    ['1979-01-09', '2027-01-10', [1]],
    ['1979-01-03', '2027-01-10', [7]],
    ['1979-01-02', '2027-01-10', []],
    ['1979-12-30', '2027-01-02', [3]],
    ['2004-02-29', '2028-03-07', [7]],
  ])(
    'born %s, on %s the recent birthdays are %j days ago',
    (birthDate, today, expectedDayCounts) => {
      const entries = listSortedEntries([toMemberItem(createMember('Rafe', birthDate))], today);

      const recentEntries = selectRecentBirthdays(entries, today);

      expect(recentEntries.map((entry) => entry.occurrence.dayCount)).toEqual(expectedDayCounts);
    },
  );

  test.each([
    ['Søren', 'soren'],
    ["d'Arcy", 'd’arcy'],
    ['Zoë Ng', ' ng  ZOE '],
    ['Nguyễn', 'nguyen'],
  ])('finds %s by "%s"', (name, query) => {
    const searchNames = createSearch([name, 'Theo'], (text) => text);

    expect(searchNames(query)).toEqual([name]);
  });
});

describe('Home', () => {
  const STARRED_DAYS = ['02', '03', '04', '05', '06'].map((month) =>
    createDay(`Star ${month}`, `2027-${month}-01`, { starred: true }),
  );

  test('lists starred events first, then everything else by date', () => {
    const titles = listHomeTitles({
      members: [createMember('Ada', '1990-01-15')],
      importantDays: [createDay('Exam', '2027-01-20'), STARRED_DAYS[1], STARRED_DAYS[0]],
      holidays: [{ id: 'h', title: 'Holiday', start: '2027-01-18', end: null, allDay: true }],
    });

    expect(titles).toEqual(['Star 02', 'Star 03', 'Ada', 'Holiday', 'Exam']);
  });

  test('gives a birthday tomorrow the row of the furthest starred event', () => {
    const titles = listHomeTitles({
      members: [createMember('Ada', '1990-01-11')],
      importantDays: STARRED_DAYS,
    });

    expect(titles).toEqual(['Star 02', 'Star 03', 'Star 04', 'Star 05', 'Ada']);
  });

  test('lets stars push out a birthday in two days', () => {
    const titles = listHomeTitles({
      members: [createMember('Ada', '1990-01-12')],
      importantDays: STARRED_DAYS,
    });

    expect(titles).toEqual(listTitles(STARRED_DAYS));
  });

  test('lists an ongoing event but no past one', () => {
    const importantDays = [
      createDay('Past', '2027-01-09', { starred: true }),
      createDay('Ongoing', '2027-01-04', { endDate: '2027-01-11' }),
    ];

    expect(listHomeTitles({ importantDays })).toEqual(['Ongoing']);
  });
});
