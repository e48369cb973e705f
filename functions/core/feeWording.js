// What the screens and the assistant say about fees. Lists of three run from beginner to advanced.
import { TYPICAL_PAYMENT_VBYTES, typicalFeeSats } from './fees.js';
import { LEVELS } from './levels.js';
import { satsToBtc } from './money.js';

const VERDICTS = {
  cheap: { headline: 'A cheap time to move coins', plainly: 'Fees are low' },
  usual: { headline: 'Fees are about usual', plainly: 'Fees are normal' },
  dear: { headline: 'A costly time to move coins', plainly: 'Fees are high' },
};

const CANNOT_TELL = {
  now: [
    'It can’t promise a wait. If lots of people send at once, fees can jump in minutes. An app that holds your coins may add its own fee.',
    'Waits are estimates, since blocks come at random and later payments can outbid yours. Spending many small coins costs more, and exchanges set their own withdrawal fees.',
    'The estimate extrapolates one node’s mempool and ignores arrivals and out-of-band payments. The month is of blocks’ median rates, and your cost scales with your own inputs and outputs.',
  ],
  blocks: [
    'The queue changes all the time. Someone who pays more later can go ahead of you.',
    'These blocks are a projection. New payments join at any place in the queue, and each miner chooses what to include.',
    'The templates assume pure fee-rate ordering of one node’s mempool. Policy differences, replacements and accelerators all change what is mined.',
  ],
  difficulty: [
    'It says nothing about the price, and it does not set your fee.',
    'The estimate is rough early in a period, when a few lucky blocks sway it. It does not set fees or predict the price.',
    'Block arrivals are Poisson, so the projection is noisy until late in the epoch. It implies hash rate only with that error, and nothing about demand for block space.',
  ],
};

/** Undefined while there is no month to judge by. */
export const feeVerdict = ({ month }) => VERDICTS[month?.verdict]?.headline;

/** A source that gives whole numbers reports a low rate as 0. */
export const feeRateText = (rate, format) =>
  rate === 0
    ? 'under 1 sat/vB'
    : `${format.number(rate, { maxDecimals: rate < 1 ? 2 : rate < 10 ? 1 : 0 })} sat/vB`;

/** What a usual payment costs at a rate: in the user's money, or in sats while there is no price. */
export function paymentCostText(rate, { format, money, priceUsd }) {
  const sats = typicalFeeSats(rate);
  return priceUsd ? money(satsToBtc(sats) * priceUsd) : format.sats(sats);
}

function nowSentences({ goingRate, month }, write) {
  const { format } = write;
  const [rate, cost] = [feeRateText(goingRate, format), paymentCostText(goingRate, write)];
  const usual = month && feeRateText(month.usualRate, format);
  const dearer = month && format.percent(month.dearerPct, { decimals: 0 });
  return [
    `${month ? `${VERDICTS[month.verdict].plainly}: a` : 'A'} usual payment costs about ${cost}, whatever amount you send.`,
    `At ${rate}, a usual payment costs about ${cost} to confirm in half an hour${month ? `; fees were higher for ${dearer} of the last month` : ''}.`,
    `The three-block estimate is ${rate}, or ${cost} for ${TYPICAL_PAYMENT_VBYTES} vB${month ? `, against a 30-day median of ${usual}` : ''}.`,
  ];
}

function blockSentences({ items }, { format }) {
  const total = (field) => format.number(items.reduce((sum, block) => sum + block[field], 0));
  const nextRate = feeRateText(items[0].medianRate, format);
  return [
    `${total('payments')} payments are in the queue, and those that pay the most go first.`,
    `${total('payments')} payments are waiting, and the middle one in the next block pays ${nextRate}.`,
    `The mempool holds ${total('payments')} transactions, ${total('blocks')} deep in blocks, and the first template’s median is ${nextRate}.`,
  ];
}

function difficultySentences({ changePct, blocksLeft, estDate }, { format, date }) {
  const size = format.percent(Math.abs(changePct));
  const [effort, pace, move] =
    changePct < 0 ? ['easier', 'slower', 'fall'] : ['harder', 'faster', 'rise'];
  return [
    `Around ${date(estDate)}, making new coins should get ${size} ${effort}, to keep a steady pace.`,
    `Blocks are coming ${pace} than one in ten minutes, so the difficulty should ${move} by ${size} around ${date(estDate)}.`,
    `With ${format.number(blocksLeft)} of 2,016 blocks left, the retarget projects to ${format.percent(changePct, { signed: true })} on ${date(estDate)}.`,
  ];
}

/**
 * A `fees` reply in words: a `headline`, and `{ sentence, cannotTell }` for `now`, and for `blocks`
 * and `difficulty` unless they are null. `write` is `{ format, money(usd), date(time), priceUsd }`.
 */
export function explainFees(fees, level, write) {
  const step = LEVELS.indexOf(level);
  const part = (name, sentences) => ({
    sentence: sentences[step],
    cannotTell: CANNOT_TELL[name][step],
  });
  return {
    headline: feeVerdict(fees) ?? 'The cost of moving coins',
    now: part('now', nowSentences(fees, write)),
    blocks: fees.blocks && part('blocks', blockSentences(fees.blocks, write)),
    difficulty: fees.difficulty && part('difficulty', difficultySentences(fees.difficulty, write)),
  };
}
