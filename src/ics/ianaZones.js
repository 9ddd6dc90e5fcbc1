import { WINDOWS_TO_IANA_MAP, findIanaAliases } from 'windows-iana';
import { MILLISECONDS_PER_SECOND, getZoneOffset } from '../dates/timeZone';

const DEFAULT_TERRITORY = '001';
const INTL_CALL_STEP_COUNT = 20;
const NAME_LOOKUP_STEP_COUNT = 1000;

function isSupportedZone(name) {
  try {
    getZoneOffset(0, name);
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Returns a name that Intl accepts for an IANA or Windows `timeZoneId`, or undefined. */
export function findIanaName(timeZoneId, budget) {
  budget.consumeSteps(NAME_LOOKUP_STEP_COUNT);
  const lowerCaseId = timeZoneId.toLowerCase();
  const windowsZone = WINDOWS_TO_IANA_MAP.find(
    ({ windowsName, territory }) =>
      territory === DEFAULT_TERRITORY && windowsName.toLowerCase() === lowerCaseId,
  );
  const name = windowsZone?.iana[0] ?? timeZoneId;
  // Some producers add a prefix, as in /example.org/2007/Europe/Berlin.
  const unprefixedName = name.split('/').slice(-2).join('/');
  return [...new Set([name, unprefixedName, ...findIanaAliases(name)])].find(isSupportedZone);
}

/**
 * Returns the `{initialOffset, transitions}` of the instants from `first` to `last`, between which
 * the zone changes its offset at most once.
 */
export function findIanaOffsets(name, first, last, budget) {
  function readOffset(instant) {
    budget.consumeSteps(INTL_CALL_STEP_COUNT);
    return getZoneOffset(instant, name);
  }

  const initialOffset = readOffset(first);
  const finalOffset = readOffset(last);
  if (initialOffset === finalOffset) return { initialOffset, transitions: [] };

  let secondBefore = first / MILLISECONDS_PER_SECOND;
  let secondAfter = last / MILLISECONDS_PER_SECOND;
  while (secondAfter - secondBefore > 1) {
    const middleSecond = Math.floor((secondBefore + secondAfter) / 2);
    if (readOffset(middleSecond * MILLISECONDS_PER_SECOND) === initialOffset) {
      secondBefore = middleSecond;
    } else {
      secondAfter = middleSecond;
    }
  }
  const instant = secondAfter * MILLISECONDS_PER_SECOND;
  return { initialOffset, transitions: [{ instant, offset: finalOffset }] };
}
