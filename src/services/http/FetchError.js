/**
 * A failure to obtain a feed or holiday data. `code` is also the `lastError` of a source:
 *
 * - `unreachable`: no connection, a timeout, or a status outside 200 to 299
 * - `tooLarge`: the body exceeds MAX_RESPONSE_BYTES
 * - `cancelled`: the caller's signal aborted the request; never stored
 * - `offline`: the device has no connection, so no request was sent
 * - `interrupted`: the refresh ended before its result was stored
 * - `invalidCalendar`: the body is not a complete VCALENDAR
 * - `tooManyOccurrences`: the feed expands to more than MAX_OCCURRENCE_COUNT occurrences
 * - `invalidResponse`: a holiday provider's body is not in its documented shape
 * - `yearUnavailable`: a holiday provider has no data for the year
 *
 * `responseText` is the body of a response whose status is outside 200 to 299.
 */
export class FetchError extends Error {
  constructor(code, { cause, responseText } = {}) {
    super(`fetch failed with code ${code}`, { cause });
    this.name = 'FetchError';
    this.code = code;
    this.responseText = responseText;
  }
}
