import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { BLANK_TRADE_FORM, tradeFormSchema, tradeFormValues } from '@/domain/ledger/tradeForm';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { haptics } from '@/utils/haptics';
import { newId } from '@/utils/newId';
import { DECIMAL_MARK, refusalText } from '@/utils/portfolioText';

import { useFinish } from './useFinish';
import { useLeaveGuard } from './useLeaveGuard';
import { useLedgerChange } from './useLedger';
import { usePrefill } from './usePrefill';

/** The form that edits `original` or adds a transaction, perhaps `plan`'s buy for a `date`. */
export function useTransactionForm({ original, plan, date }) {
  const today = useToday();
  const { currency } = useSettings();
  const change = useLedgerChange();
  // One id for the form's whole life makes a second tap on Save replace the first.
  const [id] = useState(() => original?.id ?? newId());
  const { finished, finish } = useFinish();

  // An imported trade can be dated tomorrow, in the time zone of its file.
  const latestDay = original?.date > today ? original.date : today;
  const form = useForm({
    resolver: zodResolver(tradeFormSchema({ mark: DECIMAL_MARK, latestDay })),
    defaultValues: original
      ? tradeFormValues(original, DECIMAL_MARK)
      : { ...BLANK_TRADE_FORM, date: date ?? today, currency, dcaPlanId: plan?.id ?? null },
  });
  const prefill = usePrefill(form, { isNew: !original, dailyUsd: plan?.dailyUsd });
  const guard = useLeaveGuard(!finished && Object.keys(form.formState.dirtyFields).length > 0);

  async function commit(field, ...request) {
    const refusal = await change(...request);
    if (!refusal) return finish();
    haptics.failure();
    form.setError(
      refusal.kind === 'shortfall' ? field : 'root',
      { message: refusalText(refusal, id) },
      { shouldFocus: true },
    );
  }

  return {
    form,
    guard,
    finished,
    latestDay,
    ...prefill,
    save: form.handleSubmit((trade) =>
      commit('amount', { put: [{ ...trade, id }] }, { message: 'Transaction saved' }),
    ),
    remove: () =>
      commit(
        'root',
        { remove: [id] },
        { message: 'Transaction deleted', undo: { put: [original] } },
      ),
  };
}
