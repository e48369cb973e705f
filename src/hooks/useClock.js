import { focusManager } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { useSyncExternalStore } from 'react';

import { toServerTime } from '@/services/http';

const TICK_MS = 1000;
const listeners = new Set();
let stopTicking;

function startTicking() {
  const tick = () => listeners.forEach((listener) => listener());
  const timer = setInterval(tick, TICK_MS);
  // Timers sleep while the app is in the background.
  const unsubscribe = focusManager.subscribe(tick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

function subscribe(listener) {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/**
 * A value that depends on the time. `derive(nowMs)` returns something coarse, such as a boolean
 * or a label, and the component redraws only when that changes.
 */
export const useClock = (derive) => useSyncExternalStore(subscribe, () => derive(Date.now()));

/** As `useClock`, for the age of anything that the server dated. */
export const useServerClock = (derive) => useClock((now) => derive(toServerTime(now)));

/** The local calendar day, as yyyy-MM-dd. */
export const useToday = () => useClock((now) => lightFormat(now, 'yyyy-MM-dd'));
