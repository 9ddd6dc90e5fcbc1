export const TOOL_TILES = {
  age: { icon: 'hourglass-outline', tone: 'rose' },
  difference: { icon: 'swap-horizontal', tone: 'blue' },
  addDays: { icon: 'add-circle-outline', tone: 'teal' },
};
