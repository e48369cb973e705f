import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Sheet, SheetGuard, Text } from '@/components/ui';
import { openingBuy } from '@/domain/csv/preview';
import { tradeFormSchema, tradeFormValues } from '@/domain/ledger/tradeForm';
import { DECIMAL_MARK, format } from '@/utils/format';
import { newId } from '@/utils/newId';

import { DateField, TextField } from '../form/fields';

/** Asks what was paid for the BTC that a file parts with and never got. */
export function OpeningBuySheet({ preview, busy, onConfirm, onClose }) {
  const proposed = openingBuy(preview);
  const [id] = useState(newId);
  const latestDay = preview.refusal.date;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      tradeFormSchema({
        mark: DECIMAL_MARK,
        latestDay,
        tooLate: 'The buy must come before the bitcoin left.',
      }),
    ),
    defaultValues: tradeFormValues(proposed, DECIMAL_MARK),
  });

  return (
    <Sheet
      title={`Opening buy of ${format.btc(proposed.sats)}`}
      footer={
        <Button
          title="Add it and import"
          loading={busy}
          onPress={handleSubmit((trade) => onConfirm({ ...trade, id }))}
        />
      }
      onClose={onClose}
    >
      <Text tone="soft">
        Enter when you got this bitcoin and what you paid, or 0 for a gift. The file’s first trade
        is filled in as a guide, and you can edit it later.
      </Text>
      <TextField
        control={control}
        name="price"
        label={`Price per BTC, in ${proposed.currency}`}
        inputMode="decimal"
      />
      <DateField control={control} name="date" label="Date" max={latestDay} />
      <SheetGuard unsaved={formState.isDirty} />
    </Sheet>
  );
}
