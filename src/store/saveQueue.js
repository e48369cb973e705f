import pLimit from 'p-limit';

import { dataRestored } from './savedSlice';
import { saveFinished } from './saving';
import { savedSlices } from './slices';
import { writeTexts } from './stateRows';

/**
 * Brings the device up to the store's state, one save at a time, so that a slow write never lands
 * on top of a newer one. `stored` is what the device holds, as `{ [name]: { state, text } }`.
 * Whatever could not be written is part of the next save.
 */
export function createSaveQueue({ stored, getState, dispatch }) {
  const inTurn = pLimit(1);
  let stopped = false;

  const unsavedIn = (states) =>
    savedSlices
      .filter(({ name }) => states[name] !== stored[name].state)
      .map(({ name, toRow }) => ({ name, state: states[name], text: toRow(states[name]) }));

  /** Resolves with whether the device now holds `states`. If not, it holds what it did before. */
  async function write(states) {
    if (stopped) return false;
    try {
      const changes = unsavedIn(states);
      const rows = changes.filter(({ name, text }) => text !== stored[name].text);
      if (rows.length > 0) await writeTexts(rows);
      for (const { name, ...written } of changes) stored[name] = written;
      return true;
    } catch {
      return false;
    }
  }

  return {
    save: () =>
      inTurn(async () => {
        const saved = await write(getState());
        dispatch(saveFinished(saved));
        return saved;
      }),

    replace: (states) =>
      inTurn(async () => {
        const saved = await write({ ...getState(), ...states });
        if (saved) dispatch(dataRestored(states));
        return saved;
      }),

    /** Ends saving, and gives each unsaved row with the text that it would have replaced. */
    stop() {
      stopped = true;
      return unsavedIn(getState()).map(({ name, text }) => ({
        name,
        text,
        replaces: stored[name].text,
      }));
    },
  };
}
