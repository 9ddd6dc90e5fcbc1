import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import escapeRegExp from 'lodash/escapeRegExp';
import isPlainObject from 'lodash/isPlainObject';
import en from '../../src/i18n/en';
import { SOURCE_COLOURS } from '../../src/services/calendar/sourceColours';
import { IMPORTANT_DAY_TYPES } from '../../src/services/importantDays';
import { DATE_FORMATS } from '../../src/services/profile';

const PLURAL_SUFFIX_PATTERN = /(_ordinal)?_(zero|one|two|few|other)$/;
const NAMESPACES = Object.keys(en).join('|');

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    isPlainObject(value)
      ? listKeys(value, `${prefix}${name}.`)
      : prefix + name.replace(PLURAL_SUFFIX_PATTERN, ''),
  );
}

function readSource(directories) {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => file.endsWith('.js') && !file.startsWith(path.join('src', 'i18n', 'en')))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
}

function listCaptures(text, pattern) {
  return Array.from(text.matchAll(new RegExp(pattern, 'g')), (match) => match[1]);
}

/** Returns a pattern for a key template, in which each `${…}` stands for one key segment. */
function toKeyPattern(template) {
  return new RegExp(
    `^${template
      .split(/\$\{[^}]+\}/)
      .map(escapeRegExp)
      .join('\\w+')}$`,
  );
}

const keys = listKeys(en);
const source = readSource(['app', 'src']);
const literalKeys = listCaptures(source, `'((?:${NAMESPACES})\\.[\\w.]+)'`);
const keyPatterns = listCaptures(
  source,
  `t\\(\\s*(?:\\w+ \\? )?\`((?:${NAMESPACES})\\.[^\`]+)\``,
).map(toKeyPattern);

test('every literal key exists', () => {
  expect(literalKeys.length).toBeGreaterThan(100);
  expect(literalKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('every key template matches a key', () => {
  expect(keyPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))).toEqual([]);
});

test('every key is used', () => {
  const isUsed = (key) =>
    literalKeys.includes(key) || keyPatterns.some((pattern) => pattern.test(key));

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test.each([
  ['validation', en.validation],
  ['sources.errors', en.sources.errors],
  ['dates.patterns', en.dates.patterns.dmy],
])('every code under %s appears in the source', (_prefix, messages) => {
  const isUsed = (code) => source.includes(`'${code.replace(/NoYear$/, '')}'`);

  expect(Object.keys(messages).filter((code) => !isUsed(code))).toEqual([]);
});

test('every field error code has a message', () => {
  const ruleSource = readSource(['src/dates', 'src/services']);
  const codes = listCaptures(ruleSource, "(?:\\bcode: |requiredCode: |createFailure\\()'(\\w+)'");

  expect(codes.length).toBeGreaterThan(20);
  expect(Object.keys(en.validation)).toEqual(expect.arrayContaining(codes));
});

test.each([
  ['importantDays.types', en.importantDays.types, IMPORTANT_DAY_TYPES],
  ['settings.dateFormats', en.settings.dateFormats, DATE_FORMATS],
  ['sources.colours', en.sources.colours, SOURCE_COLOURS],
])('%s has a label for each value', (_prefix, labels, values) => {
  expect(Object.keys(labels)).toEqual(values);
});
