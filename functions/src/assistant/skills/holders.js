import { z } from 'zod';

import { findHolder, getHolders } from '../../holders/catalog.js';
import { unlessMissing } from '../marketView.js';
import { format, worded } from '../wording.js';

const LISTED_HOLDERS = 5;

const factsOf = ({ name, btc, kind, basis, asOf }) => ({
  name,
  subject: name.startsWith('United ') ? `The ${name}` : name,
  amount: `${kind === 'country' || basis === 'estimate' ? 'an estimated ' : ''}${format.number(btc)} BTC`,
  btc,
  asOf,
});

/** Answers from the Holdings screen's own list, so that the two agree. */
export const holders = {
  name: 'holders',
  description: 'How much bitcoin a company or country holds, or the largest holders.',
  args: z.object({
    holder: z.string().max(80).optional().describe('An id such as tesla or united-states'),
    kind: z.enum(['company', 'country']).optional(),
  }),
  async run({ holder: id, kind }, market) {
    const holder = findHolder(id);
    if (holder) {
      const price = await unlessMissing(market.price());
      return worded('app.holder', { ...factsOf(holder), worth: holder.btc * price }, market);
    }
    const [first, ...others] = getHolders()
      .items.filter((one) => !kind || one.kind === kind)
      .slice(0, LISTED_HOLDERS)
      .map(factsOf);
    return worded('app.holders', { ...first, others, kind });
  },
};
