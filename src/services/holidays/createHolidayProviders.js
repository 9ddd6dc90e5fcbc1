import { createEnricoProvider } from './createEnricoProvider';
import { createGovUkProvider } from './createGovUkProvider';

/**
 * Returns the providers by `providerKey`. Each has `fetch(country, region, year, {signal})`, which
 * resolves to a non-empty `{date, name}[]` or rejects with a FetchError. `region` can be null.
 */
export function createHolidayProviders(httpClient, { enricoBaseUrl, govUkBaseUrl } = {}) {
  return {
    enrico: createEnricoProvider(httpClient, enricoBaseUrl),
    govuk: createGovUkProvider(httpClient, govUkBaseUrl),
  };
}
