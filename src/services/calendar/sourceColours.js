import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

/** Theme token names. Violet and rose are last: important days and birthdays use them too. */
export const SOURCE_COLOURS = ['green', 'blue', 'teal', 'amber', 'violet', 'rose'];

const PREFERRED_COLOURS = { holiday: 'green', ics: 'blue' };

/** Returns the colour that the fewest `sources` use. */
export function selectColour(kind, sources) {
  const usageCounts = countBy(sources, 'colour');
  return minBy([PREFERRED_COLOURS[kind], ...SOURCE_COLOURS], (colour) => usageCounts[colour] ?? 0);
}
