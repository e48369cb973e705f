import { createContext, use, useMemo, useSyncExternalStore } from 'react';

// Nobody reads figures at sixty a second, and laying them out is most of a frame's work.
const FIGURES_EVERY_MS = 80;

/**
 * Holds the crosshair's place, `{ x, y? }` or null, outside React. Those who `subscribe` hear of the
 * first move at once, and then at intervals until the last.
 */
export function createPointer() {
  const subscribers = new Set();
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
      if (!place || !pause) tell();
    },
    subscribe(listener) {
      subscribers.add(listener);
      return () => subscribers.delete(listener);
    },
  };
}

/** The candle under the pointer, or the newest of `count` when there is none. */
export const indexUnder = (pointer, time, count) =>
  time && pointer.get() ? time.indexAt(pointer.get().x) : count - 1;

const PointerContext = createContext(null);

/** Lets what is inside read the candle under a `pointer` on a `time` scale of `count` candles. */
export function PointerScope({ pointer, time, count, children }) {
  // With no crosshair the figures are the newest candle's, and a pan need not render them again.
  const pointedAt = useSyncExternalStore(pointer.subscribe, () => pointer.get() && time);
  const scope = useMemo(
    () => ({ pointer, pointedIndex: () => indexUnder(pointer, pointedAt, count) }),
    [pointer, pointedAt, count],
  );
  return <PointerContext value={scope}>{children}</PointerContext>;
}

/** Follows `read(index, place)`, which must give a string, a number or a boolean. */
export function usePointed(read) {
  const { pointer, pointedIndex } = use(PointerContext);
  return useSyncExternalStore(pointer.subscribe, () => read(pointedIndex(), pointer.get()));
}

/** Bare text that follows the crosshair. Nothing around it renders again. */
export function Pointed({ text }) {
  return usePointed(text);
}
