const texts = new Map();
const listeners = new Set();

/**
 * The text of an answer while it arrives. It stays out of the saved store, so that a chunk
 * redraws one bubble and writes nothing to the device.
 */
export const liveText = {
  read: (answerId) => texts.get(answerId) ?? '',

  append(answerId, text) {
    texts.set(answerId, liveText.read(answerId) + text);
    listeners.forEach((listener) => listener());
  },

  forget: (answerId) => texts.delete(answerId),

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
