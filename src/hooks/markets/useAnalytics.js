import { explainCycle, FREE_CYCLE_HISTORY } from '@satlight/core/cycleWording';
import { explainFees, paymentCostText } from '@satlight/core/feeWording';
import { cycleHistorySchema } from '@satlight/core/schemas/market';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@satlight/core/time';

import { useCycle, useFees, useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { useResource } from '@/hooks/useResource';
import { useSettings } from '@/hooks/useSettings';
import { useTier } from '@/hooks/useTier';
import { format } from '@/utils/format';

/** The cycle resource. Once it has data, `explain(id)` words a figure at the user's level. */
export function useExplainedCycle() {
  const resource = useCycle();
  const { level } = useSettings();
  const write = { format, money: useMoney().fromUsd, date: format.date };
  return { ...resource, explain: (id) => explainCycle(id, resource.data, level, write) };
}

/** One figure's history. `locked` needs no reply, so that the offer shows offline too. */
export function useCycleHistory(id) {
  const { tier, limits } = useTier();
  const isFree = id === FREE_CYCLE_HISTORY;
  const locked = !isFree && !limits.cycleHistory;
  const resource = useResource(`cycle/${id}`, {
    schema: cycleHistorySchema,
    pollMs: HOUR_MS,
    freshMs: 5 * MINUTE_MS,
    oldAfterMs: DAY_MS,
    tier: isFree ? undefined : tier,
    enabled: !locked,
  });
  return { ...resource, locked };
}

/** The fees resource, its `words` at the user's level, and `costAt(rate)` for a usual payment. */
export function useExplainedFees() {
  const resource = useFees();
  const quote = useQuote();
  const { level } = useSettings();
  const write = {
    format,
    money: useMoney().fromUsd,
    date: (time) => format.date(time, 'day'),
    // A cost in sats is still right when the price is out of date.
    priceUsd: resource.asOf - quote.asOf > HOUR_MS ? undefined : quote.data?.priceUsd,
  };
  return {
    ...resource,
    words: resource.data && explainFees(resource.data, level, write),
    costAt: (rate) => paymentCostText(rate, write),
  };
}
