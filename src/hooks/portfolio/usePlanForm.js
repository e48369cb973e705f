import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { planFormSchema } from '@/domain/plan/planForm';
import { format } from '@/utils/format';
import { haptics } from '@/utils/haptics';
import { DECIMAL_MARK } from '@/utils/portfolioText';

import { usePlanActions } from './usePlans';

/** The form that starts a plan. `dailyUsd` is the amount typed so far, once it is a valid one. */
export function usePlanForm(startDate, earliestStart) {
  const tooEarly =
    earliestStart &&
    `Choose ${format.date(earliestStart)} or later, so that the current plan keeps its record.`;
  const schema = planFormSchema({ mark: DECIMAL_MARK, earliestStart, tooEarly });
  const { start } = usePlanActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { dailyUsd: '', startDate },
  });

  return {
    control,
    dailyUsd: schema.shape.dailyUsd.safeParse(useWatch({ control, name: 'dailyUsd' })).data,
    save: handleSubmit(async (fields) => {
      if (await start(fields)) haptics.success();
    }),
  };
}
