export { default } from '../../src/components/tools/AgeCalculator';
