import { IconButton, Row, RowGroup, SectionTitle } from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { usePlanActions, usePlanProgress, usePlans } from '@/hooks/portfolio/usePlans';
import { format } from '@/utils/format';

function PastPlan({ plan }) {
  const { plannedUsd, loggedUsd, adherencePct } = usePlanProgress(plan);
  const { remove } = usePlanActions();
  const { dollars } = useAmounts();
  const span = `${format.date(plan.startDate)} to ${format.date(plan.endDate)}`;

  return (
    <Row
      title={`${dollars(plan.dailyUsd)} a day`}
      detail={`${span}\nLogged ${dollars(loggedUsd)} of ${dollars(plannedUsd)} · ${format.percent(adherencePct, { decimals: 0 })}`}
      trailing={
        <IconButton
          icon="trash"
          label={`Delete the plan of ${span}`}
          variant="plain"
          className="-mr-2"
          onPress={() => remove(plan)}
        />
      }
    />
  );
}

export function PastPlans() {
  const { past } = usePlans();
  if (past.length === 0) return null;
  return (
    <>
      <SectionTitle title="Past plans" />
      <RowGroup>
        {past.map((plan) => (
          <PastPlan key={plan.id} plan={plan} />
        ))}
      </RowGroup>
    </>
  );
}
