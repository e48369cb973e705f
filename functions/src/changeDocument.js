import { DAY_MS } from '@satlight/core/time';
import { GrpcStatus } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';

import { now } from './clock.js';
import { ApiError } from './http/errors.js';

const MAX_TRIES = 30;
const LOST_RACE = [
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** Whether a write was refused because its document changed after it was read. */
export const isLostRace = (error) => LOST_RACE.includes(error.code);

async function changeUnlessRaced(ref, decide, commit) {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const snapshot = await ref.get();
    const { write, result } = decide(snapshot.data());
    if (!write) return result;
    const batch = ref.firestore.batch();
    if (snapshot.exists) batch.update(ref, write, { lastUpdateTime: snapshot.updateTime });
    else batch.create(ref, write);
    try {
      await commit(batch);
      return result;
    } catch (error) {
      if (!isLostRace(error)) throw error;
    }
  }
  throw new ApiError(429, 'busy', 'Satlight is busy. Try again in a moment.');
}

/** Changes to one document take turns within a process, or each would undo the others' tries. */
const lastTurns = new Map();
/** A call that hangs must not hold up the ones behind it. */
const LONGEST_TURN_MS = 1000;

/**
 * Reads a document and writes it back only if nobody else did in between. It is as exact as a
 * transaction, but takes no lock, so requests that arrive together do not wait seconds for one.
 *
 * `decide(data)` gets the fields (undefined if there is no document) and returns
 * `{ write, result }`: the fields to change, if any, and what to resolve with. It may run again.
 */
export function changeDocument(ref, decide, commit = (batch) => batch.commit()) {
  const earlier = lastTurns.get(ref.path) ?? Promise.resolve();
  const change = earlier.then(() => changeUnlessRaced(ref, decide, commit));
  const turn = earlier
    .then(() => pTimeout(change, { milliseconds: LONGEST_TURN_MS }))
    .catch(() => {})
    .then(() => lastTurns.get(ref.path) === turn && lastTurns.delete(ref.path));
  lastTurns.set(ref.path, turn);
  return change;
}

/** Adds one to a day's count, which then expires by itself. False if it is already at the limit. */
export const countUpTo = (ref, limit) =>
  changeDocument(ref, ({ calls = 0 } = {}) =>
    calls < limit
      ? { write: { calls: calls + 1, expireAt: new Date(now() + 2 * DAY_MS) }, result: true }
      : { result: false },
  );
