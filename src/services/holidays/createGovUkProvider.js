import { splitDate } from '../../dates/calendarDate';
import {
  formatObservedName,
  normalizeHolidays,
  parseResponse,
  requireDate,
  requireText,
} from './providerResponse';

const GOV_UK_BASE_URL = 'https://www.gov.uk';
const SUBSTITUTE_NOTE_PATTERN = /substitute day/i;

function readHoliday({ title, date, notes }) {
  const name = requireText(title);
  return {
    date: requireDate(date),
    name: SUBSTITUTE_NOTE_PATTERN.test(notes) ? formatObservedName(name) : name,
  };
}

export function createGovUkProvider(httpClient, baseUrl = GOV_UK_BASE_URL) {
  return {
    // One file holds every division and year.
    async fetch(_country, region, year, { signal } = {}) {
      const text = await httpClient.getText(`${baseUrl}/bank-holidays.json`, { signal });
      const holidays = parseResponse(text, (divisions) =>
        divisions[region].events.map(readHoliday),
      );
      return normalizeHolidays(holidays.filter(({ date }) => splitDate(date).year === year));
    },
  };
}
