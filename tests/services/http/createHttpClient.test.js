import { once } from 'node:events';
import { createHttpClient } from '../../../src/services/http/createHttpClient';
import { MAX_RESPONSE_BYTES } from '../../../src/services/http/limits';
import { setUpLoopbackServer } from '../../support/loopbackServer';

const server = setUpLoopbackServer();
const httpClient = createHttpClient(fetch);

function createChunkedFetch(chunks) {
  return async () => new Response(ReadableStream.from(chunks));
}

afterEach(() => jest.useRealTimers());

test('returns a JSON body as text', async () => {
  server.respondWith('{"a":1}');

  await expect(httpClient.getText(server.origin)).resolves.toBe('{"a":1}');
});

test('returns an empty string for a response without a body', async () => {
  server.respondWith('', 204);

  await expect(httpClient.getText(server.origin)).resolves.toBe('');
});

test('decodes a character that is split across chunks and strips the BOM', async () => {
  const chunks = [...Buffer.from('\uFEFF春节 🌻')].map((byte) => Uint8Array.of(byte));

  const text = await createHttpClient(createChunkedFetch(chunks)).getText(server.origin);

  expect(text).toBe('春节 🌻');
});

test('passes no headers and omits cookies', async () => {
  const fetchSpy = jest.fn(fetch);
  server.respondWith('ok');

  await createHttpClient(fetchSpy).getText(`${server.origin}/a.ics?key=a%2Fb`);

  expect(fetchSpy.mock.calls).toEqual([
    [`${server.origin}/a.ics?key=a%2Fb`, { credentials: 'omit', signal: expect.any(AbortSignal) }],
  ]);
});

test('follows a redirect', async () => {
  server.handleRequest = (request, response) =>
    request.url === '/new'
      ? response.end('moved')
      : response.writeHead(301, { Location: '/new' }).end();

  await expect(httpClient.getText(server.origin)).resolves.toBe('moved');
});

test.each([401, 404, 500])('rejects status %i and keeps its body', async (status) => {
  server.respondWith('failure', status);

  await expect(httpClient.getText(server.origin)).rejects.toMatchObject({
    code: 'unreachable',
    responseText: 'failure',
  });
});

test('sends no request for a URL with a password', async () => {
  const fetchSpy = jest.fn(fetch);
  const url = server.origin.replace('//', '//user:secret@');

  await expect(createHttpClient(fetchSpy).getText(url)).rejects.toThrow('unreachable');
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('accepts a body of exactly the size limit', async () => {
  server.respondWith('a'.repeat(MAX_RESPONSE_BYTES));

  const text = await httpClient.getText(server.origin);

  expect(text.length).toBe(MAX_RESPONSE_BYTES);
});

test('closes the connection of an unfinished body one byte over the size limit', async () => {
  let closePromise;
  server.handleRequest = (_request, response) => {
    closePromise = once(response, 'close');
    response.write('a'.repeat(MAX_RESPONSE_BYTES + 1));
  };

  await expect(httpClient.getText(server.origin)).rejects.toMatchObject({ code: 'tooLarge' });
  await expect(closePromise).resolves.toEqual([]);
});

test('applies the timeout to a body that keeps arriving', async () => {
  server.handleRequest = (_request, response) => {
    const timer = setInterval(() => response.write('a'), 5);
    response.on('close', () => clearInterval(timer));
  };

  const request = createHttpClient(fetch, { timeout: 100 }).getText(server.origin);

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  [14_999, []],
  [15_000, ['unreachable']],
])('after %i ms on a transport that ignores aborts has errors %j', async (elapsed, expected) => {
  jest.useFakeTimers();
  const errorCodes = [];
  const stalledClient = createHttpClient(() => new Promise(() => {}));

  stalledClient.getText(server.origin).catch((error) => errorCodes.push(error.code));
  await jest.advanceTimersByTimeAsync(elapsed);

  expect(errorCodes).toEqual(expected);
});

test('closes the connection when the signal aborts', async () => {
  const controller = new AbortController();
  let closePromise;
  server.handleRequest = (_request, response) => {
    closePromise = once(response, 'close');
    controller.abort();
  };

  const request = httpClient.getText(server.origin, { signal: controller.signal });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  await expect(closePromise).resolves.toEqual([]);
});

test('sends no request with a signal that is already aborted', async () => {
  const request = httpClient.getText(server.origin, { signal: AbortSignal.abort() });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  expect(server.requests).toEqual([]);
});
