import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';

import { ROOT_DIR } from '../setup/paths.js';
import { LOOPBACK } from '../setup/ports.js';
import { startService } from '../setup/service.js';
import { expoCommand, expoEnvironment } from './cli.js';

// Not fetch, which gives up after five minutes: a first bundle on a slow machine can take longer.
async function download(url) {
  const [response] = await once(get(url, { headers: { Accept: 'text/html' } }), 'response');
  const body = await text(response);
  return response.statusCode === 200 ? body : undefined;
}

/** Starts Expo's server on the given local backend, and resolves once the web app is bundled. */
export async function startMetro({ port, localBackend, forPhone, expoOnline }) {
  let bundled = false;
  const service = startService({
    name: 'Expo',
    command: expoCommand('start', '--port', `${port}`, forPhone ? '--lan' : '--localhost'),
    cwd: ROOT_DIR,
    env: {
      ...expoEnvironment('dev', { online: expoOnline }),
      EXPO_PUBLIC_LOCAL_BACKEND: JSON.stringify(localBackend),
    },
    onLine: (line) => bundled && console.log(line),
  });

  const url = `http://${LOOPBACK}:${port}`;
  let page;
  await service.waitUntil(async () => (page = await download(url).catch(() => undefined)));
  const [, script] = page.match(/<script src="([^"]+)"/);
  bundled = await download(new URL(script, url)).then(Boolean);
  if (!bundled) throw service.failure('could not bundle the app');
  return service;
}
