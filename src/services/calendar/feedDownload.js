import { getToday } from '../../dates/timeZone';
import { CalendarParseError } from '../../ics/CalendarParseError';
import { parseCalendar } from '../../ics/parseCalendar';
import { FetchError } from '../http/FetchError';

/**
 * Resolves to a download (see sourceDownload.js) of the feed at `url`, with the feed's own `name`.
 * @throws {FetchError}
 */
export async function downloadFeed({ httpClient, clock }, { url }, { signal }) {
  const text = await httpClient.getText(url, { signal });
  try {
    return parseCalendar(text, { today: getToday(clock), timeZone: clock.getTimeZone() });
  } catch (error) {
    if (!(error instanceof CalendarParseError)) throw error;
    throw new FetchError(error.code, { cause: error });
  }
}
