import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { amountRange, planFormSchema } from '@/domain/plan/planForm';
import { useSettings } from '@/hooks/useSettings';
import { DECIMAL_MARK, format } from '@/utils/format';
import { haptics } from '@/utils/haptics';
import { wholeMoney } from '@/utils/portfolioText';

import { useRateLookup } from './useLedger';
import { usePlanActions, usePlans } from './usePlans';

/**
 * The form that starts a plan, on the terms of the current one if there is one. `terms` are those
 * typed so far, once they are valid.
 */
export function usePlanForm({ startDate, earliestStart, onSaved }) {
  const own = useSettings().currency;
  const { plans, current: { currency, every } = { currency: own, every: 'day' } } = usePlans();
  const { rateOf } = useRateLookup(own, plans);
  const { start } = usePlanActions();

  const tooEarly =
    earliestStart &&
    `Choose ${format.date(earliestStart)} or later, so that the current plan keeps its record.`;
  const schema = planFormSchema({
    mark: DECIMAL_MARK,
    rateOf,
    money: wholeMoney,
    earliestStart,
    tooEarly,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { amount: '', currency, every, startDate },
  });
  const values = useWatch({ control });

  return {
    fields: {
      control,
      values,
      earliestStart,
      range: amountRange(values, rateOf),
      currencies: [...new Set(['USD', own, currency])],
    },
    terms: schema.safeParse(values).data,
    save: handleSubmit(async (fields) => {
      onSaved?.();
      if (await start(fields)) haptics.success();
    }),
  };
}
