import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CurrencySheet } from '@/components/preferences/CurrencySheet';
import { Badge, Button, Field, Segmented, Text } from '@/components/ui';
import { switchUnit } from '@/domain/ledger/tradeForm';
import { DECIMAL_MARK } from '@/utils/format';

import { TextField } from './fields';

const UNITS = ['BTC', 'sats'].map((value) => ({ value, title: value }));

export function AmountField({ control, onType }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'amount' });
  const inBtc = value.unit === 'BTC';
  const type = (text) => {
    onType('amount');
    onChange({ ...value, text });
  };

  return (
    <Field
      ref={ref}
      label="Amount"
      value={value.text}
      placeholder={inBtc ? `0${DECIMAL_MARK}00` : '0'}
      inputMode={inBtc ? 'decimal' : 'numeric'}
      autoComplete="off"
      error={fieldState.error?.message}
      trailing={
        <Segmented
          snug
          label="Unit"
          options={UNITS}
          value={value.unit}
          onChange={(unit) => onChange(switchUnit(value, unit, DECIMAL_MARK))}
        />
      }
      onChangeText={type}
      onFocus={() => value.text === '' && onType('amount')}
      onBlur={onBlur}
    />
  );
}

const LABEL = 'Price per BTC';

/** The price and its currency. `source` says where the price comes from until it is typed in. */
export function PriceField({ control, source, placeholder, onType }) {
  const {
    field: { value: currency, onChange },
  } = useController({ control, name: 'currency' });
  const [choosing, setChoosing] = useState(false);

  return (
    <View className="gap-1">
      <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="detail" weight="bold" tone="ink">
          {LABEL}
        </Text>
        {source && <Badge title={source} />}
      </View>
      <TextField
        hideLabel
        control={control}
        name="price"
        label={LABEL}
        placeholder={placeholder}
        inputMode="decimal"
        selectTextOnFocus={Boolean(source)}
        trailing={
          <Button
            title={currency}
            label={`Currency, ${currency}`}
            iconAfter="chevron-down"
            variant="quiet"
            size="small"
            className="min-w-[108px]"
            onPress={() => setChoosing(true)}
          />
        }
        onType={onType}
      />
      <CurrencySheet
        visible={choosing}
        value={currency}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}
