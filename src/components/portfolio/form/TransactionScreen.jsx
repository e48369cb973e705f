import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Header, NotFound, Screen } from '@/components/shell';
import { Banner, Button, Card, ConfirmSheet, IconButton, Segmented, Text } from '@/components/ui';
import { dayField, typedTotal } from '@/domain/ledger/tradeForm';
import { useTransactions } from '@/hooks/portfolio/useLedger';
import { usePlans } from '@/hooks/portfolio/usePlans';
import { useTransactionForm } from '@/hooks/portfolio/useTransactionForm';
import { DECIMAL_MARK, exactMoney } from '@/utils/portfolioText';

import { RecordOnlyNote } from '../RecordOnlyNote';
import { AmountField } from './AmountField';
import { DateField, TextField } from './fields';
import { PlanSwitch } from './PlanSwitch';
import { PriceField } from './PriceField';

const TYPES = [
  { value: 'buy', title: 'Buy' },
  { value: 'sell', title: 'Sell' },
];

// A refused sell is reported at the amount, though another type or date may mend it.
const RECHECK_AMOUNT = { deps: ['amount'] };

function Total({ control }) {
  const values = useWatch({ control });
  return (
    <Card
      accessible
      flush
      variant="tint"
      className="flex-row flex-wrap justify-between gap-x-3 px-4 py-3"
    >
      <Text tone="soft">{values.type === 'buy' ? 'You pay' : 'You receive'}</Text>
      <Text weight="heavy" figure>
        {exactMoney(typedTotal(values, DECIMAL_MARK), values.currency)}
      </Text>
    </Card>
  );
}

function TransactionForm({ original, ...draft }) {
  const { form, guard, finished, latestDay, priceSource, typedIn, save, remove } =
    useTransactionForm({
      original,
      ...draft,
    });
  const { control, formState } = form;
  const refusal = formState.errors.root?.message;

  return (
    <Screen
      header={
        <Header
          title={original ? 'Edit transaction' : 'Add transaction'}
          leading="close"
          backTo="/portfolio"
          market={!original}
        >
          {original && <IconButton icon="trash" label="Delete" tone="down" onPress={remove} />}
        </Header>
      }
      notices={refusal && <Banner icon="alert-circle" tone="down" message={refusal} />}
      footer={<Button title="Save" loading={finished} onPress={save} />}
    >
      <Controller
        control={control}
        name="type"
        rules={RECHECK_AMOUNT}
        render={({ field: { value, onChange } }) => (
          <Segmented label="Type" options={TYPES} value={value} onChange={onChange} />
        )}
      />
      <AmountField control={control} onType={typedIn} />
      <PriceField control={control} source={priceSource} onType={typedIn} />
      <View className="flex-row flex-wrap gap-3">
        <TextField
          control={control}
          name="fee"
          label="Fee"
          placeholder="0"
          inputMode="decimal"
          className="grow-[3] basis-24"
        />
        <DateField
          control={control}
          name="date"
          rules={RECHECK_AMOUNT}
          label="Date"
          max={latestDay}
          className="grow basis-44"
        />
      </View>
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
      <PlanSwitch control={control} />
      <Total control={control} />
      <RecordOnlyNote />
      <ConfirmSheet
        danger
        visible={guard.asking}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={guard.leave}
        onClose={guard.stay}
      />
    </Screen>
  );
}

/** Edits the transaction with this `id`, logs the current plan's buy for `planDay`, or adds one. */
export function TransactionScreen({ id, planDay }) {
  const transactions = useTransactions();
  const { current } = usePlans();
  // Kept from the first render, so that a deleted transaction's form stays while it slides away.
  const [original] = useState(() => transactions.find((transaction) => transaction.id === id));
  const date = dayField.safeParse(planDay).data;

  if (id && !original) return <NotFound />;
  return <TransactionForm original={original} plan={date && current} date={date} />;
}
