import { TYPICAL_PAYMENT_VBYTES } from '@satlight/core/fees';
import { btcToSats, satsToBtc } from '@satlight/core/money';

import { readOnChain } from '../figures/network.js';
import { valuesOf } from '../language/amounts.js';
import { lineOf } from '../language/cues.js';
import { MissingFigure, unlessMissing } from '../marketView.js';
import { sentences } from '../../content/prose.js';
import { bold, exactly, format } from '../wording.js';
import { sumsKind } from './sums.js';

const LOWEST_PRICE = 1000;
const NATIVE_SEGWIT_VBYTES = { overhead: 10.5, input: 68, output: 31 };

function sizeIn(question) {
  const [inputs] = valuesOf(question, 'inputs');
  const [outputs = 2] = valuesOf(question, 'outputs');
  const { overhead, input, output } = NATIVE_SEGWIT_VBYTES;
  return (
    valuesOf(question, 'vbytes')[0] ??
    (inputs && Math.ceil(overhead + inputs * input + outputs * output))
  );
}

const rateText = (rate) => `${format.number(rate, { maxDecimals: 2 })} sat/vB`;

const differenceOf = (fees, money) =>
  fees.length === 2 && `The difference is ${money(Math.abs(fees[0] - fees[1]), {})}.`;

async function networkFee({ size, rate, paid, price }, market) {
  if (size && paid && !rate) {
    return `The fee rate is ${bold(rateText(paid / size))}: ${format.sats(paid)} ÷ ${exactly(size)} vB.`;
  }
  const usedRate = rate ?? (await readOnChain(market, 'medianFeeSatVb', 'fee rate')).medianFeeSatVb;
  const sats = Math.ceil(((size || TYPICAL_PAYMENT_VBYTES) * usedRate).toFixed(6));
  const sizeText = size ? `${exactly(size)} vB` : `a typical ${TYPICAL_PAYMENT_VBYTES} vB`;
  const now = price ?? (await unlessMissing(market.price()));
  return sentences(
    `The fee is ${bold(format.sats(sats))} (${format.btc(sats)}): ${sizeText} × ${rate === undefined ? "today's " : ''}${rateText(usedRate)}.`,
    now &&
      `That is ${market.money(satsToBtc(sats) * now, {})} at ${price ? 'a' : "today's"} price of ${market.money(now)}.`,
  );
}

function feeBump({ size, rates }) {
  const [before, after] = rates.map((rate) => Math.ceil(size * rate));
  return `The difference is ${bold(format.sats(Math.abs(after - before)))}. On ${exactly(size)} vB the fee goes from ${format.sats(before)} at ${rateText(rates[0])} to ${format.sats(after)} at ${rateText(rates[1])}.`;
}

async function fundFee({ line, amount }, { read, money }) {
  const funds = (await read('etf')).funds.filter(({ ticker }) =>
    line.includes(lineOf([ticker.toLowerCase()])),
  );
  if (funds.length === 0) throw new MissingFigure('fee of that fund');
  const costOf = ({ ticker, feePct }) =>
    `${ticker} charges ${exactly(feePct)}% a year, which is ${bold(money((amount * feePct) / 100, {}))} on ${money(amount)}.`;
  const fees = funds.map(({ feePct }) => (amount * feePct) / 100);
  return sentences(...funds.map(costOf), differenceOf(fees, money));
}

function percentageFee({ percents, amount }, { money }) {
  const fees = percents.map((percent) => (amount * percent) / 100);
  const costOf = (fee, at) =>
    `A ${exactly(percents[at])}% fee on ${money(amount)} is ${bold(money(fee, {}))}, which leaves ${money(amount - fee)}.`;
  return sentences(differenceOf(fees, money), ...fees.map(costOf));
}

function feeShare({ sums }, { money }) {
  const [fee, amount] = sums.toSorted((a, b) => a - b);
  return `A fee of ${money(fee)} on ${money(amount)} is ${bold(`${format.number((100 * fee) / amount, { maxDecimals: 2 })}%`)}.`;
}

const virtualSize = ({ size }) =>
  `That is ${bold(`${exactly(size)} vB`)}, or ${exactly(size * 4)} weight units, at 4 to each virtual byte.`;

function givenIn(question, says) {
  const [sats] = valuesOf(question, 'sats');
  return {
    line: question.line,
    size: sizeIn(question),
    rate: valuesOf(question, 'feeRate')[0],
    rates: valuesOf(question, 'feeRate', 'price', 'bare').filter((value) => value < LOWEST_PRICE),
    paid: sats ?? (says('fee') ? valuesOf(question, 'btc').map(btcToSats)[0] : undefined),
    price: valuesOf(question, 'price').find((value) => value >= LOWEST_PRICE),
    percents: valuesOf(question, 'percent').slice(0, 2),
    amount: valuesOf(question, 'money', 'bare')[0],
    sums: valuesOf(question, 'fee', 'money', 'bare').filter(Boolean),
  };
}

const onTheNetwork = (write, fits) => ({ topicId: 'fee-rate', note: 'network', fits, write });
const onAnAmount = (topicId, write, fits) => ({ topicId, note: 'percentage', fits, write });

export const feeSum = sumsKind('feeSum', givenIn, [
  onAnAmount(
    'trading-fees',
    percentageFee,
    ({ percents, amount }, says) => percents[0] && amount && says('fee'),
  ),
  onAnAmount('etf-fees', fundFee, ({ amount }, says) => amount && says('fund')),
  onAnAmount('trading-fees', feeShare, ({ sums }, says) => sums.length === 2 && says('share')),
  onTheNetwork(virtualSize, ({ size, rate }, says) => size && !rate && says('otherUnit')),
  onTheNetwork(
    feeBump,
    ({ size, rate, rates }, says) => size && rate && rates.length === 2 && says('bump'),
  ),
  onTheNetwork(networkFee, ({ size, rate, paid }) => size && (rate || paid)),
  onTheNetwork(
    networkFee,
    ({ size, rate }, says) => (size || rate) && says('asksForASum') && !says('trouble'),
  ),
]);
