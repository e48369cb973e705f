import getPort, { portNumbers } from 'get-port';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { SetupError } from './setupError.js';
import { onShutdown } from './shutdown.js';

export const LOOPBACK = '127.0.0.1';

// An emulator takes its port many seconds after we choose it. Meanwhile the system could give that
// port to any other socket, unless it lies below those that systems give out.
const LAST_PORT = 32_767;
let nextPort = randomInt(11_000, LAST_PORT - 1000);

/** A free port for each name. */
export async function freePorts(names) {
  const ports = {};
  for (const name of names) {
    ports[name] = await getPort({ port: portNumbers(nextPort, LAST_PORT) });
    nextPort = Math.max(nextPort, ports[name] + 1);
  }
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
  // A busy client can be late to notice that an idle connection was closed.
  const server = createServer({ keepAliveTimeout: 0 }, handler).listen(port, host);
  await once(server, 'listening');
  const stop = onShutdown(() => server.close().closeAllConnections());
  const address = server.address();
  return { port: address.port, url: `http://${LOOPBACK}:${address.port}`, stop };
}
