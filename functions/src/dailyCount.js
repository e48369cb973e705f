import { DAY_MS } from '@satlight/core/time';

import { changeDocument } from './changeDocument.js';
import { now } from './clock.js';

/** Adds one to a day's count, which then expires by itself. False if it is already at the limit. */
export const countUpTo = (ref, limit) =>
  changeDocument(ref, ({ calls = 0 } = {}) =>
    calls < limit
      ? { write: { calls: calls + 1, expireAt: new Date(now() + 2 * DAY_MS) }, result: true }
      : { result: false },
  );
