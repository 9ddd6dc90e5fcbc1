import { listenOnLoopback } from '../../dev/feeds/listenOnLoopback.mjs';

/**
 * Runs a loopback server for each test of the calling file. Its `handleRequest` can be replaced
 * during a test, and `requests` collects `{url, method, headers}`.
 */
export function setUpLoopbackServer() {
  const server = {
    /** Answers every later request with `body`: a string as it is, another value as JSON. */
    respondWith(body, status = 200) {
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      server.handleRequest = (_request, response) => response.writeHead(status).end(text);
    },
  };
  let listener;

  beforeEach(async () => {
    server.requests = [];
    server.respondWith('Not Found', 404);
    listener = await listenOnLoopback((request, response) => {
      server.requests.push({ url: request.url, method: request.method, headers: request.headers });
      server.handleRequest(request, response);
    });
    server.origin = listener.origin;
  });
  afterEach(() => listener.close());
  return server;
}
