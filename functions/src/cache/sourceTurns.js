import { setTimeout as delay } from 'node:timers/promises';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';

const POLL_MS = 200;

/**
 * Runs `call` once the source is free: one that names a `gapMs` takes a call at a time, from all
 * instances together, and that long a pause after each. Throws if the time runs out first.
 */
export async function inTurn({ id, gapMs }, timeLeft, call) {
  if (gapMs === undefined) return call();
  const ref = db().collection('feedTurns').doc(id);

  // A turn whose holder died ends by itself.
  const take = ({ freeAt = 0 } = {}) =>
    now() < freeAt ? {} : { write: { freeAt: now() + timeLeft() + gapMs }, result: true };

  while (!(await changeDocument(ref, take))) {
    if (timeLeft() < gapMs + POLL_MS) throw new Error('Too soon after its last call');
    await delay(POLL_MS);
  }
  try {
    return await call();
  } finally {
    await ref.set({ freeAt: now() + gapMs });
  }
}
