import { Banner, Button } from '@/components/ui';
import { countOf } from '@/utils/format';

import { editTransaction } from './routes';

/** Leads to the first of the transactions whose price only the user can know. */
export function PriceWanted({ unpriced }) {
  return (
    <Banner
      icon="pricetag"
      message={`${countOf(unpriced.length, 'transaction is', 'transactions are')} older than our prices, so your gain is not known yet.`}
    >
      <Button
        title="Add price"
        variant="link"
        size="small"
        onPress={() => editTransaction(unpriced[0].id)}
      />
    </Banner>
  );
}

/** Says why a portfolio is in dollars, or has no cost yet. It draws nothing when all is known. */
export function RateNotice({ portfolio: { missingRate, waiting, unpriced } }) {
  if (!missingRate && waiting > 0 && unpriced.length > 0)
    return <PriceWanted unpriced={unpriced} />;
  const message = [
    missingRate && `No ${missingRate} rate yet. Showing US dollars.`,
    waiting > 0 &&
      `${countOf(waiting, 'transaction waits', 'transactions wait')} for a past price or exchange rate.`,
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Banner icon="swap-horizontal" message={message} /> : null;
}
