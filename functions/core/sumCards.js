// The sums that the assistant can do. The server answers with them, and the phone works one out
// again when the user corrects its card.
import { z } from 'zod';

import { costOfPart, perBtc, settledFor, toAmount, totalOf, worthOf } from './exact.js';
import { networkFeeSats, paymentVbytes } from './fees.js';
import { BLOCK_MS, HALVING_INTERVAL, issuedAt, subsidyAt } from './halving.js';
import { btcToSats, MAX_SUPPLY_BTC, satsToBtc } from './money.js';
import { percentChange } from './quote.js';
import {
  afterMove,
  BUYS_A_YEAR,
  compounded,
  keptAfterFees,
  regularBuying,
  riseToRecover,
  satsBought,
  yearlyRate,
} from './sums.js';
import { DAY_MS } from './time.js';

const YEAR_DAYS = BUYS_A_YEAR.day;
const YEAR_BLOCKS = (YEAR_DAYS * DAY_MS) / BLOCK_MS;
const FUNDINGS_A_DAY = 3;
const MOST_ROWS = 12;

/** A figure on a card. One with `live` takes that market figure unless the user gives another. */
const [btc, sats, money, percent, change, gain, times, years, count] = [
  'btc',
  'sats',
  'money',
  'percent',
  'change',
  'gain',
  'times',
  'years',
  'count',
].map((unit) => (label, live) => ({ unit, label, live }));
const choice = (label, options) => ({ label, options });
const rows = (types, fields) => ({ types, fields });

const PRICE = money('Price of one bitcoin', 'price');
const HEIGHT = count('Block height', 'height');

/** The sats that were sold, if a single buy must have brought them all. */
function soldFromOneBuy(trades) {
  const sales = trades.filter(({ type }) => type === 'sell');
  const sold = sales.reduce((sum, sale) => sum + btcToSats(sale.btc ?? 0), 0);
  return trades.length === sales.length + 1 ? sold : 0;
}

/** A trade with no size is of all that is held or sold, or else of one coin. */
function sizeOf(trade, held, trades) {
  if (trade.btc) return btcToSats(trade.btc);
  if (trade.money && trade.price) return satsBought(trade.money, trade.price);
  if (trade.type === 'sell') return Math.round((held.sats * (trade.pct ?? 100)) / 100);
  return soldFromOneBuy(trades) || btcToSats(trades.find((other) => other.btc)?.btc ?? 1);
}

const trading = {
  inputs: {
    trades: rows(
      { buy: 'Bought', sell: 'Sold' },
      {
        btc: btc('Bitcoin'),
        money: money('Money'),
        pct: percent('Share of the coins'),
        price: money('Price at the time'),
      },
    ),
    fee: money('Fees'),
    feePct: percent('Fee on each trade'),
    price: PRICE,
  },
  lacks: ({ trades = [] }) => {
    const buys = trades.filter(({ type }) => type === 'buy');
    const isPriced = (buy) => buy.price || (buy.money && (buy.btc || soldFromOneBuy(trades)));
    return buys.length > 0 && buys.every(isPriced) ? undefined : 'buy.price';
  },
  work({ trades, fee = 0, feePct = 0, price: now }) {
    const held = { sats: 0, cost: 0n };
    let [spent, realised, breakEven] = [0n, 0n, undefined];
    // "I sold what I had bought at…" names the sale first.
    const first = trades.find(({ type }) => type === 'buy');
    for (const trade of new Set([first, ...trades])) {
      const size = sizeOf(trade, held, trades);
      if (size === 0 || (trade.type === 'sell' && size > held.sats)) return {};
      const price = trade.price ?? (trade.money ? trade.money / satsToBtc(size) : now);
      if (!price) return {};
      const fees = (trade === first ? fee : 0) + (satsToBtc(size) * price * feePct) / 100;
      const settled = settledFor({ type: trade.type, sats: size, price, fee: fees });
      const cost = trade.type === 'buy' ? settled : -costOfPart(held, size);
      held.sats += trade.type === 'buy' ? size : -size;
      held.cost += cost;
      if (trade.type === 'buy') [spent, breakEven] = [spent + cost, perBtc(held.cost, held.sats)];
      else realised += settled + cost;
    }
    const value = held.sats > 0 ? now && toAmount(worthOf(held.sats, now)) : 0;
    const total = toAmount(realised - held.cost) + value;
    const isPartlySold = held.sats > 0 && trades.some(({ type }) => type === 'sell');
    return {
      total,
      totalPct: (100 * total) / toAmount(spent),
      spent: toAmount(spent),
      breakEven,
      ...(held.sats > 0 && feePct > 0 && { withExitFee: breakEven / (1 - feePct / 100) }),
      ...(held.sats > 0 && { held: satsToBtc(held.sats), value }),
      ...(isPartlySold && {
        realised: toAmount(realised),
        unrealised: value - toAmount(held.cost),
      }),
    };
  },
  outputs: {
    total: gain('Gain or loss'),
    totalPct: change('On the money put in'),
    spent: money('Put in'),
    breakEven: money('Break-even price'),
    withExitFee: money('With the fee for selling'),
    realised: gain('From sales'),
    unrealised: gain('On paper'),
    held: btc('Still held'),
    value: money('Worth'),
  },
};

/** Each entry of `needs` lists inputs of which one must be given. An output left out is not shown. */
export const SUMS = {
  convert: {
    inputs: { btc: btc('Bitcoin'), money: money('Money'), price: PRICE },
    needs: [
      ['btc', 'money'],
      ['price', 'btc'],
    ],
    work(given) {
      const bought = satsBought(given.money, given.price);
      return {
        worth: given.btc * given.price,
        inSats: btcToSats(given.btc),
        buys: satsToBtc(bought),
        buysSats: bought,
      };
    },
    outputs: {
      worth: money('Worth'),
      inSats: sats('In sats'),
      buys: btc('Buys'),
      buysSats: sats('Buys, in sats'),
    },
  },

  topUp: {
    inputs: { btc: btc('Held now'), goalBtc: btc('Goal'), price: PRICE },
    needs: [['btc']],
    work({ btc: held, goalBtc = 1, price }) {
      const shortSats = btcToSats(goalBtc) - btcToSats(held);
      return { short: satsToBtc(shortSats), shortSats, cost: satsToBtc(shortSats) * price };
    },
    outputs: { short: btc('Still to buy'), shortSats: sats('In sats'), cost: money('Costs') },
  },

  profit: trading,
  breakEven: { ...trading, outputs: { breakEven: trading.outputs.breakEven, ...trading.outputs } },

  newAverage: {
    inputs: {
      btc: btc('Held now'),
      entry: money('Average cost now'),
      goal: money('Average cost wanted'),
      price: PRICE,
    },
    needs: [['btc'], ['entry'], ['goal'], ['price']],
    work({ btc: held, entry, goal, price }) {
      const more = (held * (entry - goal)) / (goal - price);
      return { more, cost: more * price };
    },
    outputs: { more: btc('To buy'), cost: money('Costs') },
  },

  shortProfit: {
    inputs: {
      btc: btc('Bitcoin'),
      money: money('Size in money'),
      entry: money('Entry price'),
      price: money('Exit price', 'price'),
      fee: money('Fees'),
    },
    needs: [['entry'], ['price']],
    work({ entry, price, fee = 0, ...size }) {
      const shorted =
        size.money && !size.btc ? satsBought(size.money, entry) : btcToSats(size.btc ?? 1);
      const opened = totalOf({ type: 'sell', sats: shorted, price: entry, fee });
      return {
        total: opened - toAmount(worthOf(shorted, price)),
        size: satsToBtc(shorted),
        breakEven: opened / satsToBtc(shorted),
      };
    },
    outputs: {
      total: gain('Gain or loss'),
      size: btc('Size'),
      breakEven: money('Break-even price'),
    },
  },

  targetPrice: {
    inputs: {
      btc: btc('Bitcoin'),
      money: money('Money put in'),
      entry: money('Price paid'),
      goal: money('Worth wanted'),
      profit: money('Gain wanted'),
      gainPct: percent('Gain wanted, in percent'),
      times: times('Multiple wanted'),
      price: PRICE,
    },
    needs: [
      ['goal', 'profit', 'gainPct', 'times'],
      ['btc', 'money', 'gainPct', 'times'],
    ],
    work({ price, entry = price, ...given }) {
      const coins = given.btc ?? given.money / entry;
      const paid = given.btc && given.money ? given.money / given.btc : entry;
      const target = [
        given.goal / coins,
        paid + given.profit / coins,
        afterMove(paid, given.gainPct),
        paid * given.times,
      ].find(Number.isFinite);
      return { target, fromToday: percentChange(price, target) };
    },
    outputs: { target: money('Price needed'), fromToday: change('From the latest price') },
  },

  regularBuying: {
    inputs: {
      amount: money('Each buy'),
      every: choice('Every', Object.keys(BUYS_A_YEAR)),
      years: years('For'),
      btc: btc('Held now'),
      goalBtc: btc('Goal'),
      price: PRICE,
      later: money('Price at the end'),
      yearlyPct: percent('Growth a year'),
    },
    needs: [
      ['amount', 'goalBtc'],
      ['amount', 'years'],
    ],
    work({ btc: held = 0, goalBtc, later, yearlyPct, ...plan }) {
      const cost = (goalBtc - held) * plan.price;
      if (!plan.amount) return { each: cost / (plan.years * BUYS_A_YEAR[plan.every]), putIn: cost };
      const buysNeeded = Math.ceil((cost / plan.amount).toFixed(6));
      // A time that was given in the plan's own step, such as 300 weeks, is that many buys.
      const { unit, length } = asLength(plan.years ?? 1);
      const buys = plan.years ? unit === plan.every && length : buysNeeded;
      const result = regularBuying({
        ...plan,
        years: buys ? buys / BUYS_A_YEAR[plan.every] : (plan.years ?? 1),
      });
      const gathered = result.sats && satsToBtc(result.sats);
      // Each buy grows from the end of its own period.
      const step = compounded(1, yearlyPct, 1 / BUYS_A_YEAR[plan.every]);
      const grown = (plan.amount * (step ** result.buys - 1)) / (step - 1);
      return { ...result, gathered, buysNeeded, grown, worth: (held + gathered) * later };
    },
    outputs: {
      each: money('Each buy needed'),
      grown: money('With that growth'),
      worth: money('Worth at the end'),
      buysNeeded: count('Buys to reach the goal'),
      putIn: money('Put in'),
      buys: count('Buys'),
      gathered: btc('Bitcoin at that price'),
    },
  },

  growth: {
    inputs: {
      start: money('Start', 'price'),
      end: money('End'),
      yearlyPct: percent('Growth a year'),
      years: years('Time'),
      times: times('Multiple'),
    },
    needs: [
      ['start'],
      ['yearlyPct', 'end', 'times'],
      ['years', 'end', 'times'],
      ['years', 'yearlyPct'],
    ],
    work({ start, times: multiple, end = start * multiple, yearlyPct, years: time }) {
      if (!time) return { takes: Math.log(end / start) / Math.log(1 + yearlyPct / 100) };
      return yearlyPct
        ? { becomes: compounded(start, yearlyPct, time) }
        : { rate: yearlyRate(start, end, time) };
    },
    outputs: { becomes: money('Becomes'), rate: change('Each year'), takes: years('Takes') },
  },

  priceMove: {
    inputs: {
      start: money('Start', 'price'),
      moves: rows({ rise: 'Rises', fall: 'Falls' }, { pct: percent('Size of the move') }),
    },
    needs: [['start']],
    lacks: ({ moves = [] }) => (moves.some(({ pct }) => pct) ? undefined : 'rise.pct'),
    work({ start, moves }) {
      const end = moves.reduce(
        (amount, { type, pct = 0 }) =>
          afterMove(amount, type === 'rise' ? pct : -Math.min(pct, 100)),
        start,
      );
      return { end, overall: percentChange(start, end), difference: end - start };
    },
    outputs: { end: money('Ends at'), overall: change('Overall'), difference: gain('Difference') },
  },

  percentChange: {
    inputs: { start: money('From', 'price'), end: money('To', 'price') },
    needs: [['start'], ['end']],
    lacks: ({ start, end }) => (start || end ? undefined : 'end'),
    work: ({ start, end }) => ({ overall: percentChange(start, end), multiple: end / start }),
    outputs: { overall: change('Change'), multiple: times('Multiple') },
  },

  recovery: {
    inputs: { fallPct: percent('Fall') },
    needs: [['fallPct']],
    work: ({ fallPct }) => ({ rise: riseToRecover(fallPct) }),
    outputs: { rise: percent('Rise needed') },
  },

  networkFee: {
    inputs: {
      vbytes: { unit: 'vbytes', label: 'Size' },
      inputs: count('Inputs'),
      outputs: count('Outputs'),
      rate: { unit: 'feeRate', label: 'Fee rate', live: 'feeRate' },
      oldRate: { unit: 'feeRate', label: 'Rate so far' },
      paid: btc('Fee paid'),
      price: PRICE,
    },
    needs: [['rate', 'paid']],
    work({ inputs, outputs, vbytes = paymentVbytes(inputs, outputs), rate, oldRate, paid, price }) {
      if (paid) return { paidRate: btcToSats(paid) / vbytes, size: vbytes };
      const fee = networkFeeSats(vbytes, rate);
      const extra = oldRate && fee - networkFeeSats(vbytes, oldRate);
      return { fee, extra, size: vbytes, worth: satsToBtc(fee) * price };
    },
    outputs: {
      paidRate: { unit: 'feeRate', label: 'Rate paid' },
      fee: sats('Fee'),
      extra: sats('More than before'),
      worth: money('In money'),
      size: { unit: 'vbytes', label: 'Size paid for' },
    },
  },

  percentFee: {
    inputs: {
      amount: money('Amount'),
      feePct: percent('Fee in percent'),
      fee: money('Fee in money'),
      years: years('Charged yearly for'),
      btc: btc('Amount in bitcoin'),
      feeBtc: btc('Fee in bitcoin'),
    },
    needs: [
      ['amount', 'btc'],
      ['feePct', 'fee', 'feeBtc'],
    ],
    lacks: (given) =>
      (given.fee && !given.amount && 'amount') ||
      (given.feeBtc && !given.btc && 'btc') ||
      undefined,
    work({ feePct, years: time = 1, ...given }) {
      const inMoney = given.amount && (feePct || given.fee);
      const [amount, fee] = inMoney ? [given.amount, given.fee] : [given.btc, given.feeBtc];
      const left = feePct ? keptAfterFees(amount, feePct, time) : amount - fee;
      const [cost, share] = [amount - left, -percentChange(amount, left)];
      return inMoney ? { cost, share, left } : { costBtc: cost, share, leftBtc: left };
    },
    outputs: {
      cost: money('Cost'),
      costBtc: btc('Cost'),
      share: percent('Share of the amount'),
      left: money('Left'),
      leftBtc: btc('Left'),
    },
  },

  leverage: {
    inputs: {
      side: choice('Side', ['long', 'short']),
      times: times('Leverage'),
      entry: money('Entry price', 'price'),
      exit: money('Exit price'),
      movePct: percent('Price move'),
      margin: money('Margin'),
    },
    needs: [['times']],
    work({ side, times: multiple, entry, exit, movePct, margin }) {
      const wipeOut = 100 / multiple;
      const totalPct = Math.max(
        -100,
        percentChange(entry, exit) * (side === 'long' ? multiple : -multiple),
      );
      return {
        totalPct,
        total: (margin * totalPct) / 100,
        wipeOut,
        liquidation: afterMove(entry, side === 'long' ? -wipeOut : wipeOut),
        position: margin * multiple,
        swingPct: movePct * multiple,
        swing: (margin * movePct * multiple) / 100,
      };
    },
    outputs: {
      total: gain('Gain or loss'),
      totalPct: change('On the margin'),
      swingPct: percent('Share of the margin at stake'),
      swing: money('Money at stake'),
      liquidation: money('Wiped out near'),
      wipeOut: percent('Move that wipes it out'),
      position: money('Position'),
    },
  },

  tradeRisk: {
    inputs: {
      entry: money('Entry price', 'price'),
      stop: money('Stop'),
      target: money('Target'),
      account: money('Account'),
      riskPct: percent('Share at risk'),
      risk: money('Money at risk'),
    },
    needs: [['stop'], ['entry']],
    work({ entry, stop, target, account, riskPct, risk = (account * riskPct) / 100 }) {
      const size = risk / Math.abs(entry - stop);
      return {
        ratio: (target - entry) / (entry - stop),
        size,
        position: size * entry,
        atRisk: risk,
        distance: Math.abs(percentChange(entry, stop)),
      };
    },
    outputs: {
      ratio: count('Reward to risk'),
      size: btc('Size'),
      position: money('Position'),
      atRisk: money('Lost at the stop'),
      distance: percent('Distance to the stop'),
    },
  },

  funding: {
    inputs: {
      ratePct: percent('Rate for 8 hours'),
      position: money('Position'),
      years: years('Held for'),
    },
    needs: [['ratePct']],
    work({ ratePct, position, years: time }) {
      const each = (position * ratePct) / 100;
      const daily = each * FUNDINGS_A_DAY;
      return {
        each,
        daily,
        overall: daily * YEAR_DAYS * time,
        yearly: ratePct * FUNDINGS_A_DAY * YEAR_DAYS,
      };
    },
    outputs: {
      overall: money('In all'),
      daily: money('A day'),
      each: money('Each payment'),
      yearly: percent('A year'),
    },
  },

  blocks: {
    inputs: {
      blocks: count('Blocks'),
      years: years('Time'),
      sharePct: percent('Share of the hash rate'),
      height: HEIGHT,
    },
    needs: [['blocks', 'years', 'sharePct']],
    work({ years: time = 1 / YEAR_DAYS, blocks = time * YEAR_BLOCKS, sharePct = 100, height }) {
      const found = (blocks * sharePct) / 100;
      return { found, takes: blocks / YEAR_BLOCKS, issued: found * subsidyAt(height) };
    },
    outputs: {
      found: count('Blocks found'),
      takes: years('On average, in'),
      issued: btc('New coins'),
    },
  },

  subsidy: {
    inputs: { height: HEIGHT, halvings: count('Halvings later') },
    needs: [['height']],
    work: ({ height, halvings = 0 }) => ({
      subsidy: subsidyAt(height + halvings * HALVING_INTERVAL),
    }),
    outputs: { subsidy: btc('New coins in a block') },
  },

  supplyShare: {
    inputs: { btc: btc('Bitcoin') },
    needs: [['btc']],
    work: (given) => ({
      share: (100 * given.btc) / MAX_SUPPLY_BTC,
      people: Math.floor(MAX_SUPPLY_BTC / given.btc),
    }),
    outputs: {
      share: percent('Share of 21 million'),
      people: count('Most people who can have that much'),
    },
  },

  marketCapAt: {
    inputs: {
      price: money('Price of one bitcoin'),
      cap: money('Market cap'),
      supply: btc('Coins'),
      height: HEIGHT,
    },
    needs: [['price', 'cap'], ['height']],
    work({ price, cap, supply, height }) {
      // Nothing is issued after the 33rd halving.
      const coins = supply ?? issuedAt(Math.min(Math.floor(height), 34 * HALVING_INTERVAL));
      return { whole: price * coins, each: cap / coins, coins: Math.round(coins) };
    },
    outputs: {
      whole: money('All coins are worth'),
      each: money('One coin is worth'),
      coins: btc('Coins issued'),
    },
  },

  mvrvFrom: {
    inputs: { price: PRICE, realised: money('Realised price') },
    needs: [['realised'], ['price']],
    work: ({ price, realised }) => ({ mvrv: price / realised }),
    outputs: { mvrv: count('MVRV') },
  },

  macdFrom: {
    inputs: { fast: money('EMA 12'), slow: money('EMA 26') },
    needs: [['fast'], ['slow']],
    work: ({ fast, slow }) => ({ line: fast - slow }),
    outputs: { line: gain('MACD line') },
  },

  rsiFrom: {
    inputs: { gain: count('Average gain'), loss: count('Average loss') },
    needs: [['gain'], ['loss']],
    work: (given) => ({ rsi: (100 * given.gain) / (given.gain + given.loss) }),
    outputs: { rsi: count('RSI') },
  },

  basis: {
    inputs: {
      price: money('Spot price', 'price'),
      future: money('Futures price'),
      years: years('Time to expiry'),
    },
    needs: [['future'], ['price']],
    work: ({ price, future, years: time }) => ({
      premium: percentChange(price, future),
      yearly: percentChange(price, future) / time,
    }),
    outputs: { yearly: change('A year'), premium: change('Premium') },
  },

  yearlyVolatility: {
    inputs: { dailyPct: percent('Volatility a day') },
    needs: [['dailyPct']],
    work: ({ dailyPct }) => ({ yearly: dailyPct * Math.sqrt(YEAR_DAYS) }),
    outputs: { yearly: percent('A year') },
  },
};

export const amountSchema = z.number().min(1e-8).max(1e15);

const UNIT_NOTES = {
  btc: 'in BTC',
  percent: 'in percent',
  years: 'in years',
  vbytes: 'in vB',
  feeRate: 'in sat/vB',
};

function schemaOf({ label, unit, live, options, types, fields }) {
  if (options) return z.enum(options).default(options[0]);
  const note = UNIT_NOTES[unit] && !label.endsWith(UNIT_NOTES[unit]) && `, ${UNIT_NOTES[unit]}`;
  if (!types)
    return amountSchema
      .optional()
      .describe(`${label}${note || ''}${live ? '; the latest if left out' : ''}`);
  return z
    .array(inputsSchema(fields).extend({ type: z.enum(Object.keys(types)) }))
    .max(MOST_ROWS)
    .optional();
}

export const inputsSchema = (inputs) =>
  z.object(
    Object.fromEntries(Object.entries(inputs).map(([name, input]) => [name, schemaOf(input)])),
  );

/** Each amount that some inputs take, by its name or, in a row, by a name such as `buy.price`. */
export const amountsOf = (inputs = {}) =>
  new Map(
    Object.entries(inputs).flatMap(([name, input]) => {
      if (!input.types) return input.unit ? [[name, { ...input, name }]] : [];
      return Object.keys(input.types).flatMap((type) =>
        Object.entries(input.fields).map(([field, amount]) => [
          `${type}.${field}`,
          { ...amount, name: field, type, list: name },
        ]),
      );
    }),
  );

/** The amount that a sum cannot do without. With `hasMarket`, the live ones are taken as known. */
export function missingAmount({ inputs, needs = [], lacks }, args, hasMarket) {
  const isKnown = (name) => args[name] || (hasMarket && inputs[name].live);
  return lacks?.(args) ?? needs.find((names) => !names.some(isKnown))?.[0];
}

const SIGNED_UNITS = ['gain', 'change'];

/** A sum's results as `{ name, label, unit, value }`, the main one first. None, if it has no answer. */
export function workOut(sum, args) {
  const values = missingAmount(sum, args) ? {} : sum.work(args);
  return Object.entries(sum.outputs)
    .map(([name, output]) => ({ ...output, name, value: values[name] }))
    .filter(
      ({ unit, value }) => Number.isFinite(value) && (value >= 0 || SIGNED_UNITS.includes(unit)),
    );
}

const TIME_UNITS = {
  year: 1,
  month: 12,
  week: YEAR_DAYS / 7,
  day: YEAR_DAYS,
  hour: YEAR_DAYS * 24,
  minute: YEAR_DAYS * 24 * 60,
};

export const yearsIn = (length, unit) => length / TIME_UNITS[unit];

/** A time in the largest unit that it is a whole number of, or else that it holds two of. */
export function asLength(timeYears) {
  const lengths = Object.entries(TIME_UNITS).map(([unit, aYear]) => ({
    unit,
    length: Number((timeYears * aYear).toPrecision(9)),
  }));
  return (
    lengths.find(({ length }) => Number.isInteger(length) && length <= 1000) ??
    lengths.find(({ length }) => length >= 2) ??
    lengths.at(-1)
  );
}

/** A figure as both a card and an answer print it. */
export function printAmount({ unit, value }, format, currency) {
  const plain = (number) =>
    format.number(number, {
      maxDecimals: Math.min(14, Math.max(2, 2 - Math.floor(Math.log10(Math.abs(number) || 1)))),
      signed: unit === 'change',
    });
  function cash(amount) {
    // Only what is under a cent, such as the worth of a sat, needs more places than money has.
    if (amount < 0.01) return format.price(amount, currency);
    const isWhole = Number.isInteger(Number(amount.toFixed(2)));
    return format.money(amount, currency, { decimals: amount < 1 ? 2 : isWhole ? 0 : undefined });
  }
  if (unit === 'money') return cash(value);
  if (unit === 'gain') return `${value < 0 ? '-' : '+'}${cash(Math.abs(Number(value.toFixed(2))))}`;
  if (unit === 'btc') return format.btc(btcToSats(value));
  if (unit === 'sats') return format.sats(value);
  if (unit === 'years') {
    const { length, unit: name } = asLength(value);
    return `${format.number(length, { maxDecimals: 1 })} ${name}${length === 1 ? '' : 's'}`;
  }
  return (
    plain(value) +
    ({ percent: '%', change: '%', times: 'x', vbytes: ' vB', feeRate: ' sat/vB' }[unit] ?? '')
  );
}
