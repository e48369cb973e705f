import {
  amountsOf,
  inputsSchema,
  missingAmount,
  printAmount,
  SUMS,
  workOut,
} from '@satlight/core/sumCards';

import { MissingFigure } from '../marketView.js';
import { format, worded } from '../wording.js';

const DESCRIPTIONS = {
  convert: 'Converts between bitcoin, sats and money.',
  topUp: 'What is left to buy to reach a number of coins, or one, and its cost.',
  profit: 'The gain or loss on a list of buys and sells, by average cost.',
  breakEven: 'The average cost, or break-even price, of a list of buys and sells.',
  newAverage: 'How much to buy at a price to move an average cost to a goal.',
  shortProfit: 'The gain or loss on a short.',
  targetPrice: 'The price at which a holding reaches a worth, a gain or a multiple.',
  regularBuying: 'What regular buys add up to from now on, or how many reach a goal.',
  growth: 'Steady yearly growth. Works out whichever of end, yearlyPct and years is left out.',
  priceMove: 'A price or an amount after one or more percentage moves.',
  percentChange: 'The percentage move from one price or amount to another.',
  recovery: 'The rise that undoes a fall.',
  networkFee: 'The network fee of a payment, from its size or its inputs and outputs.',
  percentFee: 'A percentage fee on an amount, once or yearly, or what share a fee is.',
  leverage: 'Where a leveraged position is liquidated, and what a move does to its margin.',
  tradeRisk: 'Reward to risk, and the position size for a given risk.',
  funding: 'What a funding rate costs a perpetual futures position.',
  blocks: 'Converts between blocks, time and new coins, for the network or a share of it.',
  subsidy: 'The block subsidy at a height, or some halvings from now.',
  supplyShare: 'What share of the 21 million an amount is.',
  marketCapAt: 'The market cap at a price, or the price at a market cap.',
  mvrvFrom: 'MVRV from a given realised price.',
  macdFrom: 'The MACD line from two given EMAs.',
  rsiFrom: 'RSI from a given average gain and loss.',
  basis: 'The premium of a future over spot, and its yearly rate.',
  yearlyVolatility: 'Annualises a daily volatility.',
};

const LIVE = {
  price: async (market) => Number((await market.price()).toFixed(2)),
  feeRate: async (market) => (await market.onChain('medianFeeSatVb', 'median fee')).medianFeeSatVb,
  height: async (market) => (await market.read('halving')).blockHeight,
};

async function run(name, given, market) {
  const sum = SUMS[name];
  const amounts = amountsOf(sum.inputs);
  const args = { ...given };
  const card = { skill: name, args, currency: market.currency };
  const missing = missingAmount(sum, args, true);

  const live = {};
  for (const [input, amount] of amounts) {
    if (!amount.live || args[input]) continue;
    try {
      args[input] = await LIVE[amount.live](market);
      live[input] = true;
    } catch (error) {
      if (!(error instanceof MissingFigure)) throw error;
      market.caveats.add(error.message);
    }
  }

  const lacking = missing ?? missingAmount(sum, args);
  if (lacking) return { ...worded('sums.ask', { what: amounts.get(lacking).label }), card };
  const results = workOut(sum, args);
  if (results.length === 0) return { ...worded('sums.impossible'), card };

  const inputs = [...amounts].map(([input, { unit }]) => ({
    name: input,
    unit,
    value: args[input],
  }));
  const printed = [...inputs.filter(({ value }) => value), ...results].map((one) => [
    one.name,
    printAmount(one, format, market.currency),
  ]);
  const { total, ...facts } = { ...args, ...Object.fromEntries(printed), live };
  const outcome = total && {
    outcome: `${total[0] === '-' ? 'loss' : 'gain'} of ${total.slice(1)}`,
  };
  return { ...worded(`sums.${name}`, { ...facts, ...outcome }), withPassage: false, card };
}

export const sumSkills = Object.entries(SUMS).map(([name, sum]) => ({
  name,
  description: DESCRIPTIONS[name],
  inputs: sum.inputs,
  args: inputsSchema(sum.inputs),
  missing: (args) => missingAmount(sum, args, true),
  run: (args, market) => run(name, args, market),
}));
