import { parseFeedUrl } from '../../../src/services/calendar/feedUrl';

test.each([
  [' WEBCAL://Example.com/a.ics ', 'https://example.com/a.ics'],
  ['webcals://example.com/a.ics', 'https://example.com/a.ics'],
  ['example.com/a.ics', 'https://example.com/a.ics'],
  ['example.com:8443/a.ics', 'https://example.com:8443/a.ics'],
  ['http://example.com/Club Dates.ics#top', 'http://example.com/Club%20Dates.ics'],
  ['https://example.com/a%40b/c@d.ics?key=A%2Fb', 'https://example.com/a%40b/c@d.ics?key=A%2Fb'],
])('normalizes "%s"', (text, url) => {
  expect(parseFeedUrl(text)).toEqual({ url, error: null });
});

test.each([
  ['  ', 'urlRequired'],
  ['ftp://example.com/a.ics', 'unsupportedScheme'],
  ['file:///a.ics', 'unsupportedScheme'],
  ['mailto:choir@example.com', 'unsupportedScheme'],
  ['https://user:secret@example.com/a.ics', 'urlHasCredentials'],
  ['webcal://user@example.com/a.ics', 'urlHasCredentials'],
  ['https://', 'invalidUrl'],
  ['choir', 'invalidUrl'],
  ['my choir.ics', 'invalidUrl'],
])('rejects "%s" with %s', (text, code) => {
  expect(parseFeedUrl(text)).toEqual({ url: null, error: { code } });
});
