import { once } from 'node:events';
import { createServer } from 'node:http';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Serves `handleRequest` on `port`, or on a free port if 0. Resolves to `{origin, close}`. */
export async function listenOnLoopback(handleRequest, port = 0) {
  const server = createServer(handleRequest);
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return {
    origin: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
