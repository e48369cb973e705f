import { Button, Card, Row } from '@/components/ui';
import { markOf } from '@/domain/plan/adherence';
import { statusOf } from '@/domain/plan/plan';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCramped } from '@/hooks/useCramped';
import { usePlanProgress, usePlans } from '@/hooks/portfolio/usePlans';
import { useToday } from '@/hooks/useClock';
import { format } from '@/utils/format';

import { logPlanBuy, openPlan } from '../routes';

const ROW = { icon: 'repeat', tone: 'gold', className: 'flex-1', onPress: openPlan };

function standing(plan, { adherencePct }, today) {
  if (statusOf(plan) === 'paused') return 'Paused';
  if (plan.startDate > today) return `Starts ${format.date(plan.startDate)}`;
  return `${format.percent(adherencePct, { decimals: 0 })} on track`;
}

function CurrentPlan({ plan }) {
  const progress = usePlanProgress(plan);
  const { dollars } = useAmounts();
  const cramped = useCramped();
  const today = useToday();
  const due = markOf(plan, progress.loggedDays, today, today) === 'due';

  return (
    <>
      <Row
        {...ROW}
        icon={cramped && due ? undefined : ROW.icon}
        title={`Daily plan · ${dollars(plan.dailyUsd)}`}
        detail={standing(plan, progress, today)}
        trailing={due ? false : undefined}
      />
      {due && (
        <Button title="Log today" variant="quiet" size="small" onPress={() => logPlanBuy(today)} />
      )}
    </>
  );
}

/** The way from the portfolio to the daily plan. */
export function PlanLink() {
  const { current } = usePlans();
  return (
    <Card flush className="flex-row items-center gap-2 px-4">
      {current ? (
        <CurrentPlan plan={current} />
      ) : (
        <Row {...ROW} title="Daily plan" detail="Set $1 to $99 a day (DCA)" />
      )}
    </Card>
  );
}
