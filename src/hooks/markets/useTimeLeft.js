import { DAY_MS, HOUR_MS, MINUTE_MS } from '@satlight/core/time';

import { useServerClock } from '@/hooks/useClock';

/** The whole days, hours and minutes until a time, counting down. */
export function useTimeLeft(time) {
  const minutes = useServerClock((now) =>
    Math.max(0, Math.floor((Date.parse(time) - now) / MINUTE_MS)),
  );
  const leftMs = minutes * MINUTE_MS;
  return {
    days: Math.floor(leftMs / DAY_MS),
    hours: Math.floor((leftMs % DAY_MS) / HOUR_MS),
    minutes: (leftMs % HOUR_MS) / MINUTE_MS,
  };
}
