import { ChangeBadge } from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { format } from '@/utils/format';
import { directionOf } from '@/utils/portfolioText';

/** Unrealised profit or loss, in percent and, unless `short` or hidden, in money. */
export function ProfitBadge({ figures: { profit, profitPct, currency }, short, ...badge }) {
  const { hidden, money } = useAmounts();
  if (profit === null) return null;

  const percent = format.percent(profitPct, { decimals: 2, signed: true });
  const title =
    short || hidden ? percent : `${percent} · ${money(profit, currency, { signed: true })}`;
  return (
    <ChangeBadge change={directionOf(profit)} title={title} className="self-start" {...badge} />
  );
}
