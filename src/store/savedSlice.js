import { createAction, createSlice } from '@reduxjs/toolkit';

/** Returns every saved slice to its first state. */
export const dataErased = createAction('saved/erased');

/** Replaces the slices named in the payload, `{ [name]: state }`, all in one step. */
export const dataRestored = createAction('saved/restored');

/**
 * A Redux slice that is kept on the device as a versioned row, of any length.
 *
 * - `holds` names it to the user, as in "your chart lines".
 * - `schema` checks a row on every read, and may transform it into the state.
 * - `pack` turns the state into its row, where the two differ.
 * - `migrations[n]` turns a row of version n - 1 into one of version n.
 */
export function createSavedSlice({
  holds,
  version = 1,
  schema,
  pack = (state) => state,
  migrations = {},
  ...options
}) {
  const slice = createSlice(options);

  /** The state that packed data holds. Throws if it is damaged or comes from a newer release. */
  function unpack(data, dataVersion) {
    if (!(dataVersion <= version)) throw new Error(`Unknown ${slice.name} format: ${dataVersion}`);
    let current = data;
    for (let step = dataVersion + 1; step <= version; step++) current = migrations[step](current);
    return { ...slice.getInitialState(), ...schema.parse(current) };
  }

  return {
    ...slice,
    holds,
    version,
    pack,
    unpack,

    reducer(state, action) {
      if (dataErased.match(action)) return slice.getInitialState();
      if (dataRestored.match(action)) return action.payload[slice.name] ?? state;
      return slice.reducer(state, action);
    },

    toRow: (state) => JSON.stringify({ ...pack(state), _persist: { version, rehydrated: true } }),

    /** The `state` in a row's text, which may be null, and whether the row's format is `current`. */
    fromRow(text) {
      if (text === null) return { state: slice.getInitialState(), current: false };
      const { _persist, ...data } = JSON.parse(text);
      return { state: unpack(data, _persist.version), current: _persist.version === version };
    },
  };
}
