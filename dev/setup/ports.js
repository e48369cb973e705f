import getPort from 'get-port';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { SetupError } from './setupError.js';
import { onShutdown } from './shutdown.js';

export const LOOPBACK = '127.0.0.1';

/** A free port for each name. */
export async function freePorts(names) {
  const ports = {};
  for (const name of names) ports[name] = await getPort();
  return ports;
}

export async function requireFreePorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new SetupError(
        `Port ${port} (${name}) is in use: stop the program that has it, or add "-- --free-ports".`,
      );
    }
  }
}

/** Serves `handler` until `stop` or shutdown. */
export async function serve(handler, { host = LOOPBACK, port = 0 } = {}) {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  const stop = onShutdown(() => server.close().closeAllConnections());
  const address = server.address();
  return { port: address.port, url: `http://${LOOPBACK}:${address.port}`, stop };
}
