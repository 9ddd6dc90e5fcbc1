// Screens name these limits in messages and may not import src/ics.
export { MAX_EVENT_COUNT, MAX_OCCURRENCE_COUNT } from '../../ics/limits';

export const MAX_SOURCE_COUNT = 20;
export const MAX_SOURCE_NAME_LENGTH = 60;
export const MAX_SOURCES_PER_DAY = 4;
