import { valuesOf } from '../language/amounts.js';
import { bold, exactly, format } from '../wording.js';
import { sumsKind } from './sums.js';

const resultText = (value) => bold(format.number(value, { maxDecimals: 2 }));

/** The two inputs of a formula, in the order that it takes them. */
function givenIn(question, says) {
  const amounts = question.amounts.filter(({ isImplied }) => !isImplied);
  const inputs = valuesOf({ amounts }, 'price', 'money', 'bare', 'percent', 'btc');
  if (inputs.length !== 2 || inputs.includes(0)) return {};
  return { pair: says('secondInputFirst') ? inputs.toReversed() : inputs };
}

const ratio = (topicId, name, formula) => ({
  topicId,
  fits: ({ pair }, says) => pair && says(topicId),
  write: ({ pair: [top, bottom] }) =>
    `${name} is ${resultText(top / bottom)}: ${formula}, or ${exactly(top)} ÷ ${exactly(bottom)}.`,
});

/** An indicator or ratio, worked out from inputs that the question gives. */
export const metricSum = sumsKind('metricSum', givenIn, [
  ratio('mvrv', 'MVRV', 'market value ÷ realised value'),
  ratio('nvt', 'NVT', 'market cap ÷ daily on-chain volume'),
  ratio('sopr', 'SOPR', 'the price when spent ÷ the price when received'),
  ratio('realised-cap', 'The realised price', 'realised cap ÷ coins'),
  {
    topicId: 'macd',
    fits: ({ pair }, says) => pair && says('macd'),
    write: ({ pair: [fast, slow] }) =>
      `The MACD line is ${resultText(fast - slow)}: a 12-period EMA of ${exactly(fast)} less a 26-period EMA of ${exactly(slow)}.`,
  },
  {
    topicId: 'rsi',
    fits: ({ pair }, says) => pair && says('rsi'),
    write: ({ pair: [gain, loss] }) =>
      `RSI is ${resultText((100 * gain) / (gain + loss))}, from an average gain of ${exactly(gain)} and an average loss of ${exactly(loss)}.`,
  },
]);
