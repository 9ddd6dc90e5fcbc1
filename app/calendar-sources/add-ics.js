export { default } from '../../src/components/calendar-sources/AddFeedForm';
