import { useController } from 'react-hook-form';

import { Field, Segmented } from '@/components/ui';
import { switchUnit } from '@/domain/ledger/tradeForm';
import { DECIMAL_MARK } from '@/utils/portfolioText';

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
