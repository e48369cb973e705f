import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Header, LeaveGuard, NotFound, Screen } from '@/components/shell';
import { Banner, Button, Card, IconButton, Text } from '@/components/ui';
import { dayField, FIELDS_OF, takesClose, typedTotal } from '@/domain/ledger/tradeForm';
import { useLedger } from '@/hooks/portfolio/useLedger';
import { usePlans } from '@/hooks/portfolio/usePlans';
import { useTransactionForm } from '@/hooks/portfolio/useTransactionForm';
import { DECIMAL_MARK } from '@/utils/format';
import { exactMoney } from '@/utils/portfolioText';

import { PlaceField, PlanSwitch, ReasonField, TypeField } from './choiceFields';
import { DateField, RecordOnlyNote, TextField, TimeField } from './fields';
import { AmountField, PriceField } from './figureFields';

const TOTALS = { buy: 'You pay', sell: 'You receive' };
const HALF = 'grow basis-36';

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
      <Text tone="soft">{TOTALS[values.type] ?? 'Worth'}</Text>
      <Text weight="heavy" figure>
        {exactMoney(typedTotal(values, DECIMAL_MARK), values.currency)}
      </Text>
    </Card>
  );
}

/** Someone who only logs buys needs neither, so they wait behind a link. */
function TimeAndPlace({ control, isTransfer, hasPlaces, onPlace }) {
  const { field: time } = useController({ control, name: 'time' });
  const [open, setOpen] = useState(hasPlaces || time.value !== null);
  const place = useWatch({ control, name: 'place' });

  if (!open && (isTransfer || place === null)) {
    return (
      <Button
        title={isTransfer ? 'Add a time' : 'Add a time or place'}
        icon="add"
        variant="link"
        size="small"
        className="-my-2 self-start"
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {!isTransfer && (
        <PlaceField
          control={control}
          name="place"
          label="Place"
          className={HALF}
          onPlace={onPlace}
        />
      )}
      <TimeField optional value={time.value} className={HALF} onChange={time.onChange} />
    </View>
  );
}

function Fields({
  form: { control },
  original,
  latestDay,
  priceSource,
  typedIn,
  hasPlaces,
  onType,
  onPlace,
}) {
  const [type, date] = useWatch({ control, name: ['type', 'date'] });
  const has = (field) => FIELDS_OF[type].includes(field);
  const fee = { control, placeholder: '0', className: 'grow-[3] basis-24' };

  return (
    <>
      <TypeField control={control} rules={RECHECK_AMOUNT} onType={onType} />
      {has('reason') && <ReasonField control={control} />}
      <AmountField control={control} onType={typedIn} />
      {has('toPlace') && (
        <View className="flex-row flex-wrap gap-3">
          <PlaceField
            control={control}
            name="place"
            label="From"
            className={HALF}
            onPlace={onPlace}
          />
          <PlaceField
            control={control}
            name="toPlace"
            label="To"
            className={HALF}
            onPlace={onPlace}
          />
        </View>
      )}
      {has('coin') && (
        <TextField
          control={control}
          name="coin"
          label="Other coin"
          placeholder="Such as ETH"
          autoCapitalize="characters"
        />
      )}
      {has('price') && (
        <PriceField
          control={control}
          source={priceSource}
          placeholder={takesClose({ type, date }, original) ? 'That day’s close' : undefined}
          onType={typedIn}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {has('fee') && <TextField {...fee} name="fee" label="Fee" inputMode="decimal" />}
        {has('networkFee') && (
          <TextField {...fee} name="networkFee" label="Fee in sats" inputMode="numeric" />
        )}
        <DateField
          control={control}
          name="date"
          rules={RECHECK_AMOUNT}
          label="Date"
          max={latestDay}
          className="grow basis-44"
        />
      </View>
      {has('networkFee') && (
        <Text variant="caption">
          The amount is what arrived. The network fee left on top of it.
        </Text>
      )}
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
      <TimeAndPlace
        control={control}
        isTransfer={has('toPlace')}
        hasPlaces={hasPlaces}
        onPlace={onPlace}
      />
      {has('dcaPlanId') && <PlanSwitch control={control} />}
      {has('price') && <Total control={control} />}
    </>
  );
}

function TransactionForm({ original, ...draft }) {
  const { unsaved, finished, save, remove, ...fields } = useTransactionForm({ original, ...draft });
  const refusal = fields.form.formState.errors.root?.message;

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
      <Fields {...fields} original={original} />
      <RecordOnlyNote />
      <LeaveGuard unsaved={unsaved} />
    </Screen>
  );
}

/** Edits the transaction with this `id`, logs the current plan's buy for `planDay`, or adds one. */
export function TransactionScreen({ id, isTransfer, planDay }) {
  const { transactions } = useLedger();
  const { current } = usePlans();
  // Kept from the first render, so that a deleted transaction's form stays while it slides away.
  const [original] = useState(() => transactions.find((transaction) => transaction.id === id));
  const date = dayField.safeParse(planDay).data;

  if (id && !original) return <NotFound />;
  return (
    <TransactionForm
      original={original}
      type={isTransfer ? 'transfer' : 'buy'}
      plan={date && current}
      date={date}
    />
  );
}
