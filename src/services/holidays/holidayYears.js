import range from 'lodash/range';
import { splitDate } from '../../dates/calendarDate';

const PAST_YEAR_COUNT = 1;
const FUTURE_YEAR_COUNT = 3;

/** Returns `{selectableYears, defaultYears}` for a directory `entry`, in ascending order. */
export function getYearOptions(entry, today) {
  const { year } = splitDate(today);
  // GOV.UK keeps adding years, and no directory refresh updates its bundled `lastYear`.
  const lastYear =
    entry.providerKey === 'govuk' ? Math.max(entry.lastYear, year + 1) : entry.lastYear;
  const isCovered = (candidateYear) =>
    candidateYear >= entry.firstYear && candidateYear <= lastYear;
  return {
    selectableYears: range(year - PAST_YEAR_COUNT, year + FUTURE_YEAR_COUNT + 1).filter(isCovered),
    defaultYears: [year, year + 1].filter(isCovered),
  };
}
