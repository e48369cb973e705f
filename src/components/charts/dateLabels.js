import { daysBetween, shiftDate } from '@satlight/core/time';

import { format } from '@/utils/format';

/** The first, middle and last dates under a chart of daily values. */
export function dateLabels(start, end) {
  const days = daysBetween(start, end);
  return [...new Set([0, Math.round(days / 2), days])].map((day) =>
    format.date(shiftDate(start, day), days > 90 ? 'shortMonth' : 'day'),
  );
}
