export { default } from '../../src/components/tools/DateDifferenceCalculator';
