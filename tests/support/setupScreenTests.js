import { NativeModules } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The Android date picker opens its dialogs through these native modules.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

// Hermes lacks these, so code that uses one must fail here as it would on a phone.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.Temporal;
delete Intl.DateTimeFormat.prototype.formatRange;
for (const name of [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'Locale',
]) {
  delete Intl[name];
}
