import { Banner } from '@/components/ui';
import { countOf } from '@/utils/format';

/** Says why a portfolio is in dollars, or has no cost yet. It draws nothing when all is known. */
export function RateNotice({ portfolio: { missingRate, waiting } }) {
  const message = [
    missingRate && `No ${missingRate} rate yet. Showing US dollars.`,
    waiting > 0 &&
      `${countOf(waiting, 'transaction waits', 'transactions wait')} for a past price or exchange rate.`,
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Banner icon="swap-horizontal" message={message} /> : null;
}
