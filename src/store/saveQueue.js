import { savedSlices } from './slices';
import { writeTexts } from './stateRows';

/**
 * Brings the device up to the store's state, one save at a time, so that a slow write never lands
 * on top of a newer one. `stored` is what the device holds, as `{ [name]: { state, text } }`.
 * Whatever could not be written is part of the next save.
 */
export function createSaveQueue({ stored, getState, onResult }) {
  let lastRun = Promise.resolve();
  let stopped = false;

  const unsaved = () =>
    savedSlices
      .filter(({ name }) => getState()[name] !== stored[name].state)
      .map(({ name, toRow }) => ({ name, state: getState()[name], text: toRow(getState()[name]) }));

  async function write() {
    const changes = unsaved();
    const rows = changes.filter(({ name, text }) => text !== stored[name].text);
    if (rows.length > 0) await writeTexts(rows);
    for (const { name, ...written } of changes) stored[name] = written;
  }

  async function save() {
    if (stopped) return false;
    const saved = await write().then(
      () => true,
      () => false,
    );
    onResult(saved);
    return saved;
  }

  return {
    /** Resolves with whether everything is on the device. */
    save: () => (lastRun = lastRun.then(save)),

    /** Ends saving, and gives each unsaved row with the text that it would have replaced. */
    stop() {
      stopped = true;
      return unsaved().map(({ name, text }) => ({ name, text, replaces: stored[name].text }));
    },
  };
}
