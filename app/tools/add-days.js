export { default } from '../../src/components/tools/DayOffsetCalculator';
