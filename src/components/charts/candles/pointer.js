import { createContext, use, useSyncExternalStore } from 'react';

// Nobody reads figures at sixty a second, and laying them out is most of a frame's work.
const FIGURES_EVERY_MS = 80;

/**
 * Holds the crosshair's place, `{ x, y? }` or null, outside React. Those who `follow` it hear of
 * every move. Those who `subscribe` hear of the first at once, and then at intervals until the last.
 */
export function createPointer() {
  const [followers, subscribers] = [new Set(), new Set()];
  const joinerOf = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  let place = null;
  let told = null;
  let pause = null;

  function tell() {
    clearTimeout(pause);
    pause = null;
    if (told === place) return;
    told = place;
    pause = place && setTimeout(tell, FIGURES_EVERY_MS);
    subscribers.forEach((listener) => listener());
  }

  return {
    get: () => place,
    set(next) {
      place = next;
      if (place) followers.forEach((listener) => listener(place));
      if (!place || !pause) tell();
    },
    follow: joinerOf(followers),
    subscribe: joinerOf(subscribers),
  };
}

/** The `pointer`, and `pointedIndex()`: the candle under it, or the newest when there is none. */
export const PointerContext = createContext(null);

/** Follows `read(index, place)`, which must give a string, a number or a boolean. */
export function usePointed(read) {
  const { pointer, pointedIndex } = use(PointerContext);
  return useSyncExternalStore(pointer.subscribe, () => read(pointedIndex(), pointer.get()));
}

/** Bare text that follows the crosshair. Nothing around it renders again. */
export function Pointed({ text }) {
  return usePointed(text);
}
