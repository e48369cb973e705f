import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Sheet, Text } from '@/components/ui';
import { openingBuy } from '@/domain/csv/preview';
import { tradeFormSchema, tradeFormValues } from '@/domain/ledger/tradeForm';
import { format } from '@/utils/format';
import { DECIMAL_MARK } from '@/utils/portfolioText';

import { DateField, TextField } from '../form/fields';

/** Asks what was paid for the BTC that a file sells without ever buying. */
export function OpeningBuySheet({ preview, busy, onConfirm, onClose }) {
  const proposed = openingBuy(preview);
  const latestDay = preview.refusal.date;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      tradeFormSchema({
        mark: DECIMAL_MARK,
        latestDay,
        tooLate: 'The buy must come before the sell.',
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
          onPress={handleSubmit((trade) => onConfirm(trade))}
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
    </Sheet>
  );
}
