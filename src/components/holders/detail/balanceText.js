import { btcText } from '../wording';

export const BASES = {
  reported: 'Published balance',
  summed: 'Sum of announced buys',
  observed: 'Seen on a tracker',
  estimate: 'Press estimate',
};

export const exactBtc = (btc) => btcText(Math.abs(btc), { maxDecimals: 2 });

/** How a step reads. Only a recorded trade is called a purchase or a sale. */
export function describeStep({ traded, unexplained, basis }) {
  if (traded) {
    return {
      title: `${traded > 0 ? 'Bought' : 'Sold'} ${basis === 'estimate' ? 'about ' : ''}${exactBtc(traded)}`,
      tone: traded > 0 ? 'up' : 'down',
      remark: unexplained
        ? `A ${unexplained > 0 ? 'rise' : 'fall'} of ${exactBtc(unexplained)} is unexplained`
        : null,
    };
  }
  if (unexplained === null) return { title: 'First figure' };
  if (unexplained === 0) return { title: 'No change' };
  return { title: `${unexplained > 0 ? 'Up' : 'Down'} ${exactBtc(unexplained)}` };
}
