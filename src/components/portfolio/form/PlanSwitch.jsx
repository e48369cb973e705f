import { useController, useWatch } from 'react-hook-form';

import { RowGroup, SwitchRow } from '@/components/ui';
import { coversDay } from '@/domain/plan/plan';
import { usePlans } from '@/hooks/portfolio/usePlans';
import { format } from '@/utils/format';
import { wholeDollars } from '@/utils/portfolioText';

/** Counts a buy toward the plan that it already belongs to, or else the one that ran on its day. */
export function PlanSwitch({ control }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'dcaPlanId' });
  const [type, date] = useWatch({ control, name: ['type', 'date'] });
  const { plans } = usePlans();
  const plan =
    plans.find(({ id }) => id === value) ??
    plans.findLast((candidate) => coversDay(candidate, date));
  if (type !== 'buy' || !plan) return null;

  return (
    <RowGroup>
      <SwitchRow
        title="Count toward my plan"
        detail={`${wholeDollars(plan.dailyUsd)} a day from ${format.date(plan.startDate)}`}
        on={value === plan.id}
        onChange={(on) => onChange(on ? plan.id : null)}
      />
    </RowGroup>
  );
}
