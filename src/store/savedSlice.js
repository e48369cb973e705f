import { createAction, createSlice } from '@reduxjs/toolkit';

/** Returns every saved slice to its first state. */
export const dataErased = createAction('saved/erased');

/** Replaces the slices named in the payload, `{ [name]: state }`, all in one step. */
export const dataRestored = createAction('saved/restored');

/**
 * A Redux slice that is kept on the device as one versioned row.
 *
 * - `schema` checks a row on every read, and may transform it into the state.
 * - `pack` turns the state into its row, where the two differ.
 * - `migrations[n]` turns a row of version n - 1 into one of version n.
 */
export function createSavedSlice({
  version = 1,
  schema,
  pack = (state) => state,
  migrations = {},
  ...options
}) {
  const slice = createSlice(options);

  return {
    ...slice,
    version,
    pack,

    reducer(state, action) {
      if (dataErased.match(action)) return slice.getInitialState();
      if (dataRestored.match(action)) return action.payload[slice.name] ?? state;
      return slice.reducer(state, action);
    },

    /** The state held in a row. Throws if the row is damaged or comes from a newer release. */
    unpack(row, rowVersion) {
      if (!(rowVersion <= version)) throw new Error(`Unknown ${slice.name} format: ${rowVersion}`);
      let current = row;
      for (let step = rowVersion + 1; step <= version; step++) current = migrations[step](current);
      return schema.parse(current);
    },
  };
}
