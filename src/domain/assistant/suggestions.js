import { bandOf } from '@satlight/core/sentiment';
import { DAY_MS } from '@satlight/core/time';

const MOVE_PCT = 1;
const HIGH_FEE_SAT_VB = 20;

/** Questions to learn from, whatever the market is doing. */
export const STARTERS = {
  beginner: ['What is Bitcoin?', 'What is a wallet?', 'How do I buy bitcoin?'],
  intermediate: ['What is RSI, and is it high?', 'How do spot ETFs work?', 'What is the mempool?'],
  advanced: ['What is the daily MACD?', 'How is MVRV calculated?', 'What is the hash rate now?'],
};

const WORDING = {
  beginner: {
    calm: 'What is the price today?',
    mood: 'What is the mood today?',
    fees: 'Are fees high right now?',
    halving: 'When is the next halving?',
  },
  intermediate: {
    calm: 'How has the price moved this month?',
    mood: 'What is the sentiment score today?',
    fees: 'What is the median fee now?',
    halving: 'When is the next halving?',
  },
  advanced: {
    calm: 'Is the price above its EMA 50?',
    mood: 'What makes up today’s sentiment score?',
    fees: 'What is the median fee rate now?',
    halving: 'How many blocks until the halving?',
  },
};

function pricePrompt({ change24hPct: change }, wording, format) {
  const moved = `Why is the price ${change > 0 ? 'up' : 'down'} today?`;
  return {
    kind: change < 0 ? 'fall' : 'rise',
    question: Math.abs(change) < MOVE_PCT ? wording.calm : moved,
    detail: `${format.percent(change, { signed: true })} in 24 hours`,
  };
}

function networkPrompt({ onChain, halving }, wording, format) {
  if (onChain?.medianFeeSatVb >= HIGH_FEE_SAT_VB) {
    const detail = `${format.number(onChain.medianFeeSatVb)} sat/vB`;
    return { kind: 'fees', question: wording.fees, detail };
  }
  if (!halving) return null;
  // Whole days, as the countdown shows them.
  const days = Math.floor((Date.parse(halving.estDate) - Date.parse(halving.at)) / DAY_MS);
  const detail = days < 2 ? 'Nearly here' : `About ${format.number(days)} days to go`;
  return { kind: 'halving', question: wording.halving, detail };
}

/** Questions about today's market, each with the figure that prompts it. A missing feed has none. */
export function marketPrompts({ quote, sentiment, ...network }, level, format) {
  const wording = WORDING[level];
  return [
    quote && pricePrompt(quote, wording, format),
    sentiment && {
      kind: 'mood',
      question: wording.mood,
      detail: `${sentiment.score} · ${bandOf(sentiment.score)}`,
    },
    networkPrompt(network, wording, format),
  ].filter(Boolean);
}
