import { formatFieldError } from '../../i18n/phrases';
import { MAX_EVENT_COUNT, MAX_OCCURRENCE_COUNT } from '../../services/calendar/limits';
import { FetchError } from '../../services/http/FetchError';
import { MAX_RESPONSE_BYTES } from '../../services/http/limits';
import { ValidationError } from '../../services/ValidationError';

const BYTES_PER_MEGABYTE = 1_000_000;

/** `code` is a code of `FetchError`. */
export function formatSourceError(t, code) {
  return t(`sources.errors.${code}`, {
    maxMegabytes: MAX_RESPONSE_BYTES / BYTES_PER_MEGABYTE,
    maxOccurrences: MAX_OCCURRENCE_COUNT,
  });
}

/** Returns the message for any `error` of an import, or null if the user cancelled it. */
export function formatImportError(t, error) {
  if (error instanceof ValidationError) {
    return formatFieldError(t, Object.values(error.fieldErrors)[0]);
  }
  if (!(error instanceof FetchError)) return t('failures.save');
  return error.code === 'cancelled' ? null : formatSourceError(t, error.code);
}

/** Returns "2027–2028" for consecutive ascending `years`, else "2026, 2028". */
export function formatYears(years) {
  const isRange = years.length > 1 && years.at(-1) - years[0] === years.length - 1;
  return isRange ? `${years[0]}–${years.at(-1)}` : years.join(', ');
}

/** Returns a message for each kind of thing that a preview, import or refresh left out. */
export function listImportWarnings(t, result) {
  const { unreadableCount, omittedCount, failedYears = [], missingYears = [] } = result;
  return [
    unreadableCount > 0 && t('sources.warnings.unreadable', { count: unreadableCount }),
    omittedCount > 0 &&
      t('sources.warnings.omitted', { count: omittedCount, maxEvents: MAX_EVENT_COUNT }),
    failedYears.length > 0 &&
      t('sources.warnings.failedYears', { years: formatYears(failedYears) }),
    missingYears.length > 0 &&
      t('sources.warnings.missingYears', { years: formatYears(missingYears) }),
  ].filter(Boolean);
}
