import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS } from '@satlight/core/time';

import { now } from '../clock.js';
import { db } from '../firebase.js';
import { currentEntry, limitWait, trust } from './memory.js';

const FIRST_REST_MS = MINUTE_MS;
const LONGEST_REST_MS = HOUR_MS;
// One wild Retry-After must not switch a source off for good.
const LONGEST_ASKED_REST_MS = DAY_MS;

// One document for all feeds, because a source that limits one feed's calls limits them all.
const healthRef = () => db().doc('feedHealth/sources');

/** Tracks the sources through one refresh. `save` adds what it learned to that refresh's batch. */
export async function trackSources() {
  const rests = (await healthRef().get()).get('rests') ?? {};
  const changes = {};
  const note = (field, id, value) => Object.assign((changes[field] ??= {}), { [id]: value });

  return {
    isResting: (id) => now() < rests[id]?.until,
    succeeded(id) {
      note('lastSuccess', id, isoTime(now()));
      if (rests[id]) note('rests', id, null);
    },
    limited(id, retryAfterMs) {
      const doubled = rests[id] ? Math.min(rests[id].ms * 2, LONGEST_REST_MS) : 0;
      const asked = Math.min(retryAfterMs, LONGEST_ASKED_REST_MS);
      const ms = asked > 0 ? asked : Math.max(doubled, FIRST_REST_MS);
      rests[id] = { until: now() + ms, ms };
      note('rests', id, rests[id]);
    },
    save(batch) {
      if (Object.keys(changes).length > 0) batch.set(healthRef(), changes, { merge: true });
    },
  };
}

async function loadHealth(entry) {
  const saved = await limitWait(entry, healthRef().get());
  entry.saved = { lastSuccess: saved.get('lastSuccess') ?? {}, at: isoTime(now()) };
  trust(entry);
}

/** `{ lastSuccess, at }`: when each source last gave a good answer, by id, and when that was read. */
export const readSourceHealth = async () => (await currentEntry('sourceHealth', loadHealth)).saved;
