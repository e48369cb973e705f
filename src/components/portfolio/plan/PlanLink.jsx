import { Button, Card, Row } from '@/components/ui';
import { markOf } from '@/domain/plan/adherence';
import { isPaused } from '@/domain/plan/plan';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useCramped } from '@/hooks/useCramped';
import { usePlanProgress, usePlans } from '@/hooks/portfolio/usePlans';
import { useToday } from '@/hooks/useClock';
import { format } from '@/utils/format';
import { RHYTHMS } from '@/utils/portfolioText';

import { logPlanBuy, openPlan } from '../routes';

const ROW = { icon: 'repeat', tone: 'gold', className: 'flex-1', onPress: openPlan };

function standing(plan, { ahead }, today, whole) {
  if (isPaused(plan)) return 'Paused';
  if (plan.startDate > today) return `Starts ${format.date(plan.startDate)}`;
  if (ahead === null) return 'Waiting for a rate';
  if (ahead === 0) return 'On track';
  return `${whole(Math.abs(ahead), plan.currency)} ${ahead > 0 ? 'ahead' : 'behind'}`;
}

function CurrentPlan({ plan }) {
  const progress = usePlanProgress(plan);
  const { whole } = useAmounts();
  const cramped = useCramped();
  const today = useToday();
  const due = markOf(plan, progress.loggedDays, today, today) === 'due';

  return (
    <>
      <Row
        {...ROW}
        icon={cramped && due ? undefined : ROW.icon}
        title={`${RHYTHMS[plan.every]} plan · ${whole(plan.amount, plan.currency)}`}
        detail={standing(plan, progress, today, whole)}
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
        <Row {...ROW} title="Daily plan" detail="Buy a set amount regularly (DCA)" />
      )}
    </Card>
  );
}
