export const TILES_BY_IMPORTANT_DAY_TYPE = {
  birthday: { icon: 'gift-outline', tone: 'amber' },
  anniversary: { icon: 'heart-outline', tone: 'rose' },
  trip: { icon: 'airplane-outline', tone: 'teal' },
  exam: { icon: 'school-outline', tone: 'blue' },
  holiday: { icon: 'sunny-outline', tone: 'green' },
  custom: { icon: 'bookmark-outline', tone: 'violet' },
};

const ICONS_BY_SOURCE_KIND = { holiday: 'flag-outline', ics: 'calendar-outline' };

export function getSourceTile({ kind, colour }) {
  return { icon: ICONS_BY_SOURCE_KIND[kind], tone: colour };
}

export const EMPTY_SOURCE_TILES = [
  getSourceTile({ kind: 'holiday', colour: 'green' }),
  getSourceTile({ kind: 'ics', colour: 'blue' }),
];
