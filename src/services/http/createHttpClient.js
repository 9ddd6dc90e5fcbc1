import { create as createAxios, isCancel } from 'axios';
import { FetchError } from './FetchError';
import { createFetchAdapter } from './createFetchAdapter';
import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MILLISECONDS } from './limits';

function toFetchError(error) {
  if (error instanceof FetchError) return error;
  return new FetchError(isCancel(error) ? 'cancelled' : 'unreachable', { cause: error });
}

/** `fetch` must stream response bodies, as `expo/fetch` and Node's do. */
export function createHttpClient(fetch, { timeout = REQUEST_TIMEOUT_MILLISECONDS } = {}) {
  const axiosInstance = createAxios({
    adapter: createFetchAdapter(fetch),
    timeout,
    maxContentLength: MAX_RESPONSE_BYTES,
    responseType: 'text',
  });

  return {
    /**
     * Resolves to the body, decoded as UTF-8. A null value in `params` is left out.
     * @throws {FetchError} `unreachable`, `tooLarge` or `cancelled`.
     */
    async getText(url, { params, signal } = {}) {
      try {
        const response = await axiosInstance.get(url, { params, signal });
        return response.data;
      } catch (error) {
        throw toFetchError(error);
      }
    },
  };
}
