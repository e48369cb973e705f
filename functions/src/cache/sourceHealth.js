import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS } from '@satlight/core/time';
import { setTimeout as delay } from 'node:timers/promises';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';
import { currentEntry, limitWait, trust } from './memory.js';

const FIRST_REST_MS = MINUTE_MS;
const LONGEST_REST_MS = HOUR_MS;
// One wild Retry-After must not switch a source off for good.
const LONGEST_ASKED_REST_MS = DAY_MS;
const TURN_POLL_MS = 200;

// One document for all feeds, because a source that limits one feed's calls limits them all.
const healthRef = () => db().doc('feedHealth/sources');

/**
 * Runs `call` once the source is free: one that names a `gapMs` takes a call at a time, from all
 * instances together, and that long a pause after each. Throws if the time runs out first.
 */
async function inTurn({ id, gapMs }, timeLeft, call) {
  if (gapMs === undefined) return call();
  const ref = db().collection('feedTurns').doc(id);

  // A turn whose holder died ends by itself.
  const take = ({ freeAt = 0 } = {}) =>
    now() < freeAt ? {} : { write: { freeAt: now() + timeLeft() + gapMs }, result: true };

  while (!(await changeDocument(ref, take))) {
    if (timeLeft() < gapMs + TURN_POLL_MS) throw new Error('Too soon after its last call');
    await delay(TURN_POLL_MS);
  }
  try {
    return await call();
  } finally {
    await ref.set({ freeAt: now() + gapMs });
  }
}

/** Tracks the sources through one refresh. `save` adds what it learned to that refresh's batch. */
export async function trackSources() {
  const rests = (await healthRef().get()).get('rests') ?? {};
  const changes = {};
  const note = (field, id, value) => Object.assign((changes[field] ??= {}), { [id]: value });

  return {
    inTurn,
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
