import { normalizeText } from '../textValidation';

// Digits after the colon are a port, as in `example.com:8443/a.ics`.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const WEBCAL_PATTERN = /^webcals?:/i;
const HTTP_PATTERN = /^https?:/i;

function createFailure(code) {
  return { url: null, error: { code } };
}

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns `{url, error}`: the URL to request and store for `text`, or else its field error. */
export function parseFeedUrl(text) {
  // Replaced as text, because a URL object refuses to change `webcal:` to `https:`.
  const address = normalizeText(text).replace(WEBCAL_PATTERN, 'https:');
  if (address === '') return createFailure('urlRequired');
  const hasScheme = SCHEME_PATTERN.test(address);
  if (hasScheme && !HTTP_PATTERN.test(address)) return createFailure('unsupportedScheme');

  const url = parseUrl(hasScheme ? address : `https://${address}`);
  if (!url || (!hasScheme && !url.hostname.includes('.'))) return createFailure('invalidUrl');
  if (url.username || url.password) return createFailure('urlHasCredentials');
  url.hash = '';
  return { url: url.href, error: null };
}
