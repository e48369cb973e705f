import { TYPICAL_PAYMENT_VBYTES } from '@satlight/core/fees';
import { btcToSats, satsToBtc } from '@satlight/core/money';

import { readOnChain } from '../figures/network.js';
import { valuesOf } from '../language/amounts.js';
import { lineOf } from '../language/cues.js';
import { MissingFigure, unlessMissing } from '../marketView.js';
import { sentences } from '../prose.js';
import { bold, exactly, format } from '../wording.js';
import { kindContent } from './content.js';

const content = kindContent('feeSum');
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

async function networkFee({ size, rate, paid }, market) {
  if (size && paid && !rate) {
    return `The fee rate is ${bold(rateText(paid / size))}: ${format.sats(paid)} ÷ ${exactly(size)} vB.`;
  }
  const usedRate = rate ?? (await readOnChain(market, 'medianFeeSatVb', 'fee rate')).medianFeeSatVb;
  const sats = Math.ceil(((size || TYPICAL_PAYMENT_VBYTES) * usedRate).toFixed(6));
  const sizeText = size ? `${exactly(size)} vB` : `a typical ${TYPICAL_PAYMENT_VBYTES} vB`;
  const now = await unlessMissing(market.price());
  return sentences(
    `The fee is ${bold(format.sats(sats))} (${format.btc(sats)}): ${sizeText} × ${rate === undefined ? "today's " : ''}${rateText(usedRate)}.`,
    now &&
      `That is ${market.money(satsToBtc(sats) * now, {})} at today's price of ${market.money(now)}.`,
  );
}

function feeBump({ size, rates }) {
  const [before, after] = rates.map((rate) => Math.ceil(size * rate));
  return `The difference is ${bold(format.sats(Math.abs(after - before)))}. On ${exactly(size)} vB the fee goes from ${format.sats(before)} to ${format.sats(after)}.`;
}

async function fundFee({ question, amount }, { read, money }) {
  const funds = (await read('etf')).funds.filter(({ ticker }) =>
    question.line.includes(lineOf([ticker.toLowerCase()])),
  );
  if (funds.length === 0) throw new MissingFigure('fee of that fund');
  const costOf = ({ ticker, feePct }) =>
    `${ticker} charges ${exactly(feePct)}% a year, which is ${bold(money((amount * feePct) / 100, {}))} on ${money(amount)}.`;
  const fees = funds.map(({ feePct }) => (amount * feePct) / 100);
  return sentences(
    ...funds.map(costOf),
    funds.length === 2 && `The difference is ${money(Math.abs(fees[0] - fees[1]), {})}.`,
  );
}

function percentageFee({ percent, amount }, { money }) {
  const fee = (amount * percent) / 100;
  return `A ${exactly(percent)}% fee on ${money(amount)} is ${bold(money(fee, {}))}, which leaves ${money(amount - fee)}.`;
}

export const feeSum = {
  content,
  hasVariations: true,
  needsWholeMessage: true,

  read(question) {
    const [[rate], [sats], [percent]] = ['feeRate', 'sats', 'percent'].map((unit) =>
      valuesOf(question, unit),
    );
    const paid =
      sats ?? (content.fits(question) ? valuesOf(question, 'btc').map(btcToSats)[0] : undefined);
    const [amount] = valuesOf(question, 'money', 'bare');
    if (percent && amount && content.fits(question))
      return { write: percentageFee, percent, amount, topicId: 'trading-fees' };
    if (amount && content.says(question, 'fund'))
      return { write: fundFee, amount, topicId: 'etf-fees' };

    const size = sizeIn(question);
    const rates = valuesOf(question, 'feeRate', 'price', 'bare');
    if (size && rate && rates.length === 2 && content.says(question, 'bump')) {
      return { write: feeBump, size, rates, topicId: 'fee-rate' };
    }
    const isAsked = content.says(question, 'asksForASum') && !content.says(question, 'trouble');
    const isASum = (size && (rate || paid)) || ((size || rate) && isAsked);
    return isASum && { write: networkFee, size, rate, paid, topicId: 'fee-rate' };
  },

  draft: async (reading, { market, level }) => ({
    lead: await reading.write(reading, market),
    body: content.wording(reading.topicId === 'fee-rate' ? 'network' : 'percentage', level),
  }),
};
