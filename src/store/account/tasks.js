import { RequestError } from '@/services/requestError';

let erasures = 0;
let lastTurn = Promise.resolve();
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

/**
 * A task that brings the device and the server into line, and is safe to repeat. Syncs take turns,
 * so that one account's reply never lands on top of the next one's.
 */
export const syncTask = (sync) =>
  accountTask((store) => {
    const turn = lastTurn.then(() => sync(store));
    failedSyncs.delete(sync);
    lastTurn = turn.catch(() => failedSyncs.add(sync));
    return turn;
  });

export const retryFailedSyncs = () => (dispatch) =>
  Promise.allSettled([...failedSyncs].map((sync) => dispatch(syncTask(sync))));
