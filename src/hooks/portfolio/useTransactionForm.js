import { zodResolver } from '@hookform/resolvers/zod';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { usualPlace } from '@/domain/ledger/places';
import { BLANK_TRADE_FORM, tradeFormSchema, tradeFormValues } from '@/domain/ledger/tradeForm';
import { useToday } from '@/hooks/useClock';
import { useFinish } from '@/hooks/useFinish';
import { useSettings } from '@/hooks/useSettings';
import { DECIMAL_MARK } from '@/utils/format';
import { haptics } from '@/utils/haptics';
import { newId } from '@/utils/newId';
import { refusalText } from '@/utils/portfolioText';

import { useLedger, useLedgerChange } from './useLedger';
import { usePrefill } from './usePrefill';

/** The form that edits `original` or adds a transaction of a `type`, perhaps `plan`'s buy for a `date`. */
export function useTransactionForm({ original, type, plan, date }) {
  const today = useToday();
  const { currency } = useSettings();
  const ledger = useLedger();
  const change = useLedgerChange();
  // One id for the form's whole life makes a second tap on Save replace the first.
  const [id] = useState(() => original?.id ?? newId());
  const [chosenPlaces, setChosenPlaces] = useState([]);
  const { finished, finish } = useFinish('/portfolio');

  const [defaultValues] = useState(() =>
    original
      ? tradeFormValues(original, DECIMAL_MARK)
      : {
          ...BLANK_TRADE_FORM,
          type,
          date: date ?? today,
          currency: plan?.currency ?? currency,
          dcaPlanId: plan?.id ?? null,
          place: usualPlace(ledger, type),
        },
  );
  // An imported trade can be dated tomorrow, in the time zone of its file.
  const latestDay = original?.date > today ? original.date : today;
  const form = useForm({
    resolver: zodResolver(tradeFormSchema({ mark: DECIMAL_MARK, original, latestDay })),
    defaultValues,
  });
  const { dirtyFields } = form.formState;
  const prefill = usePrefill(form, { isNew: !original, plan });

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

  function save(entered) {
    const isNewToday = entered.date === today && original?.date !== today;
    const time = entered.time ?? (isNewToday ? lightFormat(new Date(), 'HH:mm:ss') : null);
    return commit(
      'amount',
      { put: [{ ...entered, id, time }], places: chosenPlaces },
      { message: 'Transaction saved' },
    );
  }

  return {
    form,
    unsaved: !finished && Object.keys(dirtyFields).length > 0,
    finished,
    latestDay,
    ...prefill,
    hasPlaces: ledger.places.length > 0,
    onPlace: (place) => setChosenPlaces([...chosenPlaces, place]),
    onType(chosen) {
      if (!original && !dirtyFields.place) form.setValue('place', usualPlace(ledger, chosen));
    },
    save: form.handleSubmit(save),
    remove: () =>
      commit('root', { remove: [id] }, { message: 'Transaction deleted', undoable: true }),
  };
}
