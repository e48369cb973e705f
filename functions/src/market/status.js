import { engineName } from '../assistant/model/settings.js';
import { derive } from '../cache/derive.js';
import { readSourceHealth } from '../cache/sourceHealth.js';
import { feedSettings, isEnabled } from '../feeds/settings.js';
import { SOURCES } from '../feeds/sources/index.js';

const toStatus = derive(({ lastSuccess, at }) => ({
  feeds: feedSettings().FEEDS_URL ? 'demo' : 'live',
  engine: engineName(),
  sources: SOURCES.filter(isEnabled).map(({ id, name, credit }) => ({
    id,
    name,
    credit,
    lastSuccess: lastSuccess[id] ?? null,
  })),
  at,
}));

export const getStatus = async () => toStatus(await readSourceHealth());
