import cors from 'cors';
import express from 'express';

import { createOutbox } from '../fakes/outbox.js';
import { createPushService } from '../fakes/pushService.js';
import { createStore } from '../fakes/store.js';
import { serve } from '../setup/ports.js';
import { createClock } from './clock.js';
import { controlRoutes } from './controls/routes.js';
import { createSimulatedFeeds } from './feeds.js';

/** The stand-ins for outside services that the local server hosts. */
const FAKES = [createStore, createOutbox, createPushService];

/**
 * Starts the local server that stands in for the outside world. Each of its parts may bring
 * `routes`, `controls`, a `reset` and `env`, the settings that connect the function to it. Without
 * the `feeds` options it hosts only the fakes.
 */
export async function startSimulator({
  host,
  port,
  feeds,
  extraParts = [],
  savedFile,
  webOrigins,
  log,
}) {
  const clock = createClock();
  const parts = [
    ...FAKES.map((createFake) => createFake({ clock, savedFile, log })),
    ...extraParts,
  ];
  if (feeds) parts.push(createSimulatedFeeds({ clock, ...feeds }));
  const gather = (key) => Object.assign({}, ...parts.map((part) => part[key]));

  const reset = {
    about: 'Undo every control.',
    async run() {
      await Promise.all(parts.map((part) => part.reset?.()));
    },
  };

  const app = express()
    .use(cors({ origin: webOrigins }), express.json())
    .use('/controls', controlRoutes({ ...gather('controls'), reset }));
  for (const { routes } of parts) if (routes) app.use(routes);

  const { url, stop } = await serve(app, { host, port });
  const env = { ...gather('env'), SIMULATOR_URL: url, ...(feeds && { FEEDS_URL: url }) };
  return { url, env, stop };
}
