import { derive } from '../cache/derive.js';
import { readSourceHealth } from '../cache/sourceHealth.js';
import { feedSettings, isEnabled } from '../feeds/settings.js';
import { SOURCES } from '../feeds/sources/index.js';

const toStatus = derive(({ lastSuccess, at }, engine) => ({
  feeds: feedSettings().FEEDS_URL ? 'demo' : 'live',
  engine,
  sources: SOURCES.filter(isEnabled).map(({ id, name, credit }) => ({
    id,
    name,
    credit,
    lastSuccess: lastSuccess[id] ?? null,
  })),
  at,
}));

export const getStatus = async (engine) => toStatus(await readSourceHealth(), engine);
