import { IconButton, Row, RowGroup, SectionTitle } from '@/components/ui';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { usePlanActions, usePlanProgress, usePlans } from '@/hooks/portfolio/usePlans';
import { format } from '@/utils/format';

function PastPlan({ plan }) {
  const { planned, logged, adherencePct } = usePlanProgress(plan);
  const { remove } = usePlanActions();
  const { whole } = useAmounts();
  const { amount, currency, every } = plan;
  const span = `${format.date(plan.startDate)} to ${format.date(plan.endDate)}`;

  return (
    <Row
      title={`${whole(amount, currency)} a ${every}`}
      detail={`${span}\nLogged ${whole(logged, currency)} of ${whole(planned, currency)} · ${format.percent(adherencePct, { decimals: 0 })}`}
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
