import { Banner } from '@/components/ui';
import { countOf } from '@/utils/format';

/** Says why a portfolio is in dollars, or has no cost yet. It draws nothing when all is known. */
export function RateNotice({ portfolio: { missingRate, waitingTrades } }) {
  const message = [
    missingRate && `No ${missingRate} rate yet. Showing US dollars.`,
    waitingTrades > 0 &&
      `${countOf(waitingTrades, 'trade waits', 'trades wait')} for an exchange rate.`,
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Banner icon="swap-horizontal" message={message} /> : null;
}
