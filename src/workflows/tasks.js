import pLimit from 'p-limit';

import { RequestError } from '@/services/requestError';

let erasures = 0;
const inTurn = pLimit(1);
const failedSyncs = new Set();

/** Cuts every running task off from the store, so that a late reply brings nothing back. */
export function abandonTasks() {
  erasures += 1;
}

/** A thunk that runs `task({ dispatch, getState })`. Both throw once the task is abandoned. */
export const accountTask = (task) => (dispatch, getState) => {
  const erasuresAtStart = erasures;
  const guarded =
    (call) =>
    (...args) => {
      if (erasures !== erasuresAtStart) throw new RequestError({ code: 'abandoned' });
      return call(...args);
    };
  return task({ dispatch: guarded(dispatch), getState: guarded(getState) });
};

/** A task that waits its turn, so that one account's reply never lands on top of the next one's. */
export const queuedTask = (task) => accountTask((store) => inTurn(task, store));

/** A queued task that is safe to repeat, and is remembered until it succeeds. */
export const syncTask = (sync) =>
  queuedTask(async (store) => {
    try {
      failedSyncs.delete(sync);
      await sync(store);
    } catch (error) {
      failedSyncs.add(sync);
      throw error;
    }
  });

export const retryFailedSyncs = () => (dispatch) => {
  const syncs = [...failedSyncs];
  failedSyncs.clear();
  return Promise.allSettled(syncs.map((sync) => dispatch(syncTask(sync))));
};
