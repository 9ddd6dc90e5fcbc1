/** The whole calendar is refused. `code` is 'invalidCalendar' or 'tooManyOccurrences'. */
export class CalendarParseError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'CalendarParseError';
    this.code = code;
  }
}
