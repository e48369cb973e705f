import { ChangeBadge } from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { gainPercent } from '@/utils/portfolioText';
import { directionOf } from '@/utils/tone';

/** Unrealised profit or loss, in percent and, unless `short` or hidden, in money. */
export function ProfitBadge({ figures: { profit, profitPct, currency }, short, ...badge }) {
  const { hidden, money } = useAmounts();
  if (profit === null) return null;

  const percent = gainPercent(profitPct);
  const title =
    short || hidden ? percent : `${money(profit, currency, { signed: true })} (${percent})`;
  return (
    <ChangeBadge change={directionOf(profit)} title={title} className="self-start" {...badge} />
  );
}
