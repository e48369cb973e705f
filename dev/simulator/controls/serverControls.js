import { DAY_MS, HOUR_MS, MINUTE_MS } from '@satlight/core/time';
import { z } from 'zod';

const UNIT_MS = { '': 1, s: 1000, m: MINUTE_MS, h: HOUR_MS, d: DAY_MS };
const DURATION = /^(\d+(?:\.\d+)?)([smhd]?)$/;

// Sentiment needs a year of candles, and every day up to the clock's has to be generated.
const EARLIEST = '2013-01-01';
const LATEST = '2100-01-01';

const duration = z.coerce
  .string()
  .regex(DURATION, 'Give milliseconds, or a number followed by s, m, h or d')
  .transform((text) => {
    const [, amount, unit] = text.match(DURATION);
    return Math.round(amount * UNIT_MS[unit]);
  });

export function serverControls({ clock, feedCache }) {
  async function moveClock(ms) {
    const time = clock.now() + ms;
    if (time < Date.parse(EARLIEST) || time > Date.parse(LATEST)) {
      throw new Error(`The clock must stay between ${EARLIEST} and ${LATEST}.`);
    }
    clock.advance(ms);
    // What the server saved would now come from the future.
    if (ms < 0) await feedCache.forget();
    return new Date(time).toISOString();
  }

  return {
    setClock: {
      about: "Set the server's and the market's time, which then runs on.",
      args: { time: z.coerce.date() },
      run: ({ time }) => moveClock(time - clock.now()),
    },
    advanceClock: {
      about: 'Move that time forward, by milliseconds or by 90s, 5m, 2h or 8d.',
      args: { duration },
      run: ({ duration }) => moveClock(duration),
    },
    expireFeeds: {
      about: 'Have the server refresh every feed on its next read, keeping what it saved.',
      run: feedCache.expire,
    },
    forgetFeeds: {
      about: 'Delete all that the server saved from the feeds.',
      run: feedCache.forget,
    },
  };
}
