import { CalendarParseError } from './CalendarParseError';
import { MAX_OCCURRENCE_COUNT } from './limits';

// A step costs about as much as testing one candidate day against a rule.
const MAX_STEP_COUNT = 10 * MAX_OCCURRENCE_COUNT;

/** @throws {CalendarParseError} If `occurrenceCount` exceeds MAX_OCCURRENCE_COUNT. */
export function assertOccurrenceCount(occurrenceCount) {
  if (occurrenceCount > MAX_OCCURRENCE_COUNT) {
    throw new CalendarParseError(
      'tooManyOccurrences',
      `calendar expands to more than ${MAX_OCCURRENCE_COUNT} occurrences`,
    );
  }
}

/** Bounds the work that neither the size of a feed nor its occurrence count bounds. */
export function createWorkBudget() {
  let remainingStepCount = MAX_STEP_COUNT;
  return {
    consumeSteps(stepCount) {
      remainingStepCount -= stepCount;
      if (remainingStepCount < 0) {
        throw new CalendarParseError(
          'tooManyOccurrences',
          `calendar takes more than ${MAX_STEP_COUNT} steps to expand`,
        );
      }
    },
  };
}
