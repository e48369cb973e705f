import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { dataRestored } from './savedSlice';
import { createSaveQueue } from './saveQueue';
import { savingSlice } from './saving';
import { savedSlices } from './slices';
import { makeSenseOf, readTexts } from './stateRows';

const byName = (slices, valueOf) =>
  Object.fromEntries(slices.map((slice, index) => [slice.name, valueOf(slice, index)]));

const SLICES = byName(savedSlices, (slice) => slice);

const reducer = combineReducers(byName([...savedSlices, savingSlice], (slice) => slice.reducer));

/**
 * Loads the user's data into a store that saves each change. Every row is read before the store
 * exists, because redux-persist would answer a failed read by saving an empty slice over it.
 */
export async function openStore() {
  const texts = await readTexts(Object.keys(SLICES));
  const loaded = byName(savedSlices, ({ name, fromRow }, index) =>
    makeSenseOf(name, () => fromRow(texts[index])),
  );
  // Rows that are missing or of an older format count as unsaved, so they are upgraded together.
  const stored = byName(savedSlices, ({ name }, index) => ({
    text: texts[index],
    state: loaded[name].current ? loaded[name].state : undefined,
  }));

  const queue = createSaveQueue({
    stored,
    getState: () => store.getState(),
    dispatch: (action) => store.dispatch(action),
  });
  const flush = () => persistor.flush().then(queue.save);
  const persistence = {
    key: 'state',
    whitelist: Object.keys(SLICES),
    timeout: 0,
    serialize: false,
    getStoredState: async () => byName(savedSlices, ({ name }) => loaded[name].state),
    storage: { setItem: queue.save },
  };

  const store = configureStore({
    reducer: persistReducer(persistence, reducer),
    // The two checks walk the whole state at each action, which a long ledger makes slow.
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: { flush, replace: queue.replace } },
      }),
    devTools: false,
  });

  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));

  return {
    store,
    stopSaving: queue.stop,

    /** Takes on the rows that another store's `stopSaving` gave, unless they have changed since. */
    takeOver(unsaved) {
      const rows = unsaved.filter(({ name, replaces }) => stored[name]?.text === replaces);
      const states = byName(rows, ({ name, text }) => SLICES[name].fromRow(text).state);
      store.dispatch(dataRestored(states));
    },
  };
}
