import { clsx } from 'clsx';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Row } from '@/components/ui';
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

  const on = value === plan.id;
  return (
    <Card
      flush
      role="switch"
      aria-checked={on}
      className="px-4"
      onPress={() => onChange(on ? null : plan.id)}
    >
      <Row
        title="Count toward my plan"
        detail={`${wholeDollars(plan.dailyUsd)} a day from ${format.date(plan.startDate)}`}
        trailing={
          <View
            className={clsx('w-12 rounded-full p-1', on ? 'items-end bg-brand' : 'bg-brandLine')}
          >
            <View className="h-5 w-5 rounded-full bg-card" />
          </View>
        }
      />
    </Card>
  );
}
