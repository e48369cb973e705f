import { format } from '@/utils/format';

import { useQuote } from '../useMarket';
import { useMoney } from '../useMoney';

/** Returns `worthOf(btc)`: "$60.2B" in the display currency, or a dash until there is a price. */
export function useWorth() {
  const priceUsd = useQuote().data?.priceUsd;
  const { currency, rate } = useMoney();
  return (btc) => format.compact(btc * priceUsd * rate, { currency });
}
