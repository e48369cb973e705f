/**
 * Wraps a function so that it runs again only when an argument is a different object. While a feed
 * is unchanged its readers then return the same record, which `sendJson` encodes only once.
 */
export function derive(compute) {
  let last;
  return (...inputs) => {
    if (
      last?.inputs.length !== inputs.length ||
      inputs.some((input, index) => input !== last.inputs[index])
    ) {
      last = { inputs, result: compute(...inputs) };
    }
    return last.result;
  };
}

/** Wraps a function so that it runs once for each key. The caller must keep the keys few. */
export function oncePerKey(create) {
  const created = new Map();
  return (...parts) => {
    const key = parts.join();
    if (!created.has(key)) created.set(key, create(...parts));
    return created.get(key);
  };
}
