import { GrpcStatus } from 'firebase-admin/firestore';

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

/**
 * Reads a document and writes it back only if nobody else did in between. It is as exact as a
 * transaction, but takes no lock, so requests that arrive together do not wait seconds for one.
 *
 * `decide(data)` gets the fields (undefined if there is no document) and returns
 * `{ write, result }`: the fields to change, if any, and what to resolve with. It may run again.
 */
export async function changeDocument(ref, decide, commit = (batch) => batch.commit()) {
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
