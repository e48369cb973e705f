import { z } from 'zod';

import { BEHAVIOURS } from '../gate.js';

const number = z.coerce.number();

export function feedControls({ market, newsroom, gates, feedCache }) {
  /** Makes the change, and has the server's very next read show it. */
  const shownAtOnce = (change) => (args) => {
    change(args);
    return feedCache.expire();
  };

  // Of several reads that come together only one refreshes, and the rest would get the old price.
  const quotedAtOnce = (change) => (args) => shownAtOnce(change)(args).then(feedCache.refreshQuote);

  return {
    freeze: {
      about: 'Hold the prices and the block height where they are.',
      run: quotedAtOnce(() => market.freeze()),
    },
    resume: { about: 'Let them move again.', run: shownAtOnce(market.resume) },
    setPrice: {
      about: 'Freeze the market with every exchange at this price in dollars.',
      args: { usd: number.min(0.01).max(1e9), change24hPct: number.gt(-100).optional() },
      run: quotedAtOnce(({ usd, change24hPct }) => {
        const dayAgo = change24hPct === undefined ? undefined : usd / (1 + change24hPct / 100);
        market.freeze({ price: usd, dayAgo });
      }),
    },
    setSentiment: {
      about: "Reshape the past candles so that they give this score. Today's price stays.",
      args: { score: number.int().min(0).max(100) },
      run({ score }) {
        market.setSentiment(score);
        // The server fetches old candles again only once a day.
        return feedCache.forget();
      },
    },
    setBlockHeight: {
      about: 'Make this the height of the newest block.',
      args: { height: number.int().min(100) },
      async run({ height }) {
        market.chain.setHeight(height);
        // The server would not believe such a jump from the height that it saved.
        await feedCache.forgetFeed('onchain-height');
        await feedCache.expire();
      },
    },
    setFee: {
      about: 'Hold the going fee at this many sat/vB. The last month stays as it was.',
      args: { rate: number.min(0.1).max(5000) },
      run: shownAtOnce(({ rate }) => market.chain.holdFee(rate)),
    },
    addHeadline: {
      about: 'Publish a story now, in a section such as ETF or Mining.',
      args: { title: z.string().min(1), section: z.string().optional() },
      run: shownAtOnce(newsroom.add),
    },
    setSource: {
      about: `Make a source, or all, answer in one of these ways: ${Object.keys(BEHAVIOURS).join(', ')}.`,
      args: {
        source: z.enum(['all', ...gates.keys()]),
        behaviour: z.enum(Object.keys(BEHAVIOURS)),
      },
      run: shownAtOnce(({ source, behaviour }) => {
        for (const [id, gate] of gates)
          if (source === id || source === 'all') gate.behave(behaviour);
      }),
    },
    requests: {
      about: 'List the paths that each source was asked for since the last reset.',
      run: () => Object.fromEntries([...gates].map(([id, gate]) => [id, gate.requests()])),
    },
  };
}
