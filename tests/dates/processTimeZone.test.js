import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import * as fc from 'fast-check';
import { getAge, getNextBirthday } from '../../src/dates/age';
import { PROPERTY_OPTIONS, createDateArbitrary } from '../support/arbitraries';

const DATE_PAIRS = fc.sample(
  fc.tuple(
    createDateArbitrary('1900-01-01', '2026-12-31'),
    createDateArbitrary('2027-01-01', '2060-01-01'),
  ),
  PROPERTY_OPTIONS,
);
const SCRIPT = `
  import { getAge, getNextBirthday } from './src/dates/age';
  const pairs = ${JSON.stringify(DATE_PAIRS)};
  console.log(JSON.stringify(pairs.map((pair) => [getAge(...pair), getNextBirthday(...pair)])));`;

/** Jest cannot change the time zone of its own process, so the rules run in a child process. */
function computeAgesInProcess(timeZone) {
  const { outputFiles } = buildSync({
    stdin: { contents: SCRIPT, resolveDir: '.' },
    bundle: true,
    write: false,
  });
  const output = execFileSync(process.execPath, {
    input: outputFiles[0].text,
    env: { TZ: timeZone },
  });
  return JSON.parse(output);
}

test.each(['America/Los_Angeles', 'America/Sao_Paulo', 'Pacific/Apia', 'Pacific/Kiritimati'])(
  'ages and birthdays are the same in a process that runs in %s',
  (timeZone) => {
    const expectedResults = DATE_PAIRS.map((pair) => [getAge(...pair), getNextBirthday(...pair)]);

    expect(computeAgesInProcess(timeZone)).toEqual(expectedResults);
  },
);
