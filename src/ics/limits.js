/** Events that one calendar keeps. */
export const MAX_EVENT_COUNT = 5000;

/** Occurrences above which a calendar is refused. */
export const MAX_OCCURRENCE_COUNT = 200_000;
