import { Router } from 'express';

import { feedControls } from './controls/feedControls.js';
import { serverControls } from './controls/serverControls.js';
import { createGate } from './gate.js';
import { createMarket } from './market/createMarket.js';
import { readRecordings } from './market/recordings.js';
import { createNewsroom } from './news/newsroom.js';
import { storyPages } from './news/storyPages.js';
import { SOURCES } from './sources/index.js';

/** The part of the simulator that answers for every feed, at `/<real host>/<real path>`. */
export function createSimulatedFeeds({ clock, feedCache, dataDir, publicHost }) {
  const market = createMarket(clock, dataDir && readRecordings(dataDir));
  const newsroom = createNewsroom(clock, publicHost);
  const gates = new Map(Object.keys(SOURCES).map((id) => [id, createGate()]));

  const routes = Router().use(storyPages(newsroom));
  for (const [id, [host, createRoutes]] of Object.entries(SOURCES)) {
    routes.use(`/${host}`, gates.get(id).handle, createRoutes(market, newsroom));
  }

  return {
    routes,
    env: { ...clock.env, ...feedCache.env },
    controls: {
      ...feedControls({ market, newsroom, gates, feedCache }),
      ...serverControls({ clock, feedCache }),
    },
    reset() {
      [clock, market, newsroom, ...gates.values()].forEach((part) => part.reset());
      return feedCache.forget();
    },
  };
}
