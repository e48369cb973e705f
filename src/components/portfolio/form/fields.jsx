import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field, FieldError, Icon, Text } from '@/components/ui';
import { FIRST_DAY } from '@/domain/ledger/transaction';
import { format } from '@/utils/format';

import { DatePicker } from './DatePicker';

/** A text field of a react-hook-form form. `onType` hears that the user has taken it over. */
export function TextField({ control, name, onType, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const type = (text) => {
    onType?.(name);
    onChange(text);
  };
  return (
    <Field
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      autoComplete="off"
      onChangeText={type}
      onFocus={() => value === '' && onType?.(name)}
      onBlur={onBlur}
      {...props}
    />
  );
}

export function DateField({ control, name, rules, label, min = FIRST_DAY, max, className }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="detail" weight="bold" tone="ink">
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2 rounded-control border bg-card pl-4 pr-3',
          error ? 'border-down' : 'border-line',
        )}
      >
        <Text aria-hidden variant="subtitle" weight="medium" className="flex-1">
          {value && format.date(value)}
        </Text>
        <Icon name="calendar" tone="soft" />
        <DatePicker label={label} value={value} min={min} max={max} onChange={onChange} />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}
