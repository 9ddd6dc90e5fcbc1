// On a phone, the adapters that ship with axios send cookies, add headers, apply `maxContentLength`
// only after the whole download, and (on iOS) treat `timeout` as idle time.

import axios, { CanceledError } from 'axios';
import { FetchError } from './FetchError';

/** Counts decompressed bytes, because Content-Length can be absent or describe a gzip body. */
async function readText(response, maxByteCount) {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const parts = [];
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > maxByteCount) throw new FetchError('tooLarge');
    parts.push(decoder.decode(chunk.value, { stream: true }));
  }
  return parts.join('') + decoder.decode();
}

async function sendRequest(fetch, config, signal) {
  const url = axios.getUri(config);
  const { username, password } = new URL(url);
  if (username || password) throw new TypeError('url must not contain a username or password');

  const response = await fetch(url, { credentials: 'omit', signal });
  const data = await readText(response, config.maxContentLength);
  if (!config.validateStatus(response.status)) {
    throw new FetchError('unreachable', { responseText: data });
  }
  return { data, status: response.status, config };
}

/** Returns an axios adapter for GET requests. It ignores `config.headers`. */
export function createFetchAdapter(fetch) {
  return async function requestWithFetch(config) {
    const controller = new AbortController();
    let rejectRequest;
    // The deadline rejects by itself, so it also holds if the transport ignores the abort.
    const interruption = new Promise((_resolve, reject) => {
      rejectRequest = reject;
    });
    const cancelRequest = () => rejectRequest(new CanceledError());
    const timer = setTimeout(() => rejectRequest(new FetchError('unreachable')), config.timeout);
    config.signal?.addEventListener('abort', cancelRequest);

    try {
      return await Promise.race([sendRequest(fetch, config, controller.signal), interruption]);
    } catch (error) {
      controller.abort();
      throw error;
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener('abort', cancelRequest);
    }
  };
}
