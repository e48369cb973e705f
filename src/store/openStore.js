import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createSaveQueue } from './saveQueue';
import { saveFinished, savingSlice } from './saving';
import { savedSlices } from './slices';
import { readRow } from './stateRows';

const persisted = (slice, savedState, queue) =>
  persistReducer(
    {
      key: slice.name,
      version: slice.version,
      timeout: 0,
      serialize: false,
      getStoredState: async () => savedState,
      storage: { setItem: (_key, state) => queue.add(slice, state) },
    },
    slice.reducer,
  );

/**
 * Loads the user's data into a store that saves each change. Every row is read before the store
 * exists, because redux-persist would answer a failed read by saving an empty slice over it.
 */
export async function openStore() {
  const savedStates = await Promise.all(savedSlices.map(readRow));

  const queue = createSaveQueue((saved) => store.dispatch(saveFinished(saved)));
  const flush = () => persistor.flush().then(queue.drain);
  const reducers = savedSlices.map((slice, index) => [
    slice.name,
    persisted(slice, savedStates[index], queue),
  ]);

  const store = configureStore({
    reducer: { ...Object.fromEntries(reducers), [savingSlice.name]: savingSlice.reducer },
    // The two checks walk the whole state at each action, which a long ledger makes slow.
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: { flush } },
      }),
    devTools: false,
  });

  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  return { store, stopSaving: persistor.pause };
}
