import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field, FieldError, Icon, IconButton, Text } from '@/components/ui';
import { FIRST_DAY } from '@/domain/ledger/transaction';
import { format } from '@/utils/format';
import { timeText } from '@/utils/portfolioText';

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

/** A field that shows a chosen value. Its child covers it and takes the tap; `action` sits on top. */
export function ChosenField({ label, shown, isEmpty, icon, action, error, className, children }) {
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="detail" weight="bold" tone="ink">
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-[52px] flex-row items-center rounded-control border bg-card',
          error ? 'border-down' : 'border-line',
        )}
      >
        <View className="flex-1 flex-row items-center gap-2 self-stretch pl-4 pr-3">
          <Text
            aria-hidden
            variant="subtitle"
            weight="medium"
            tone={isEmpty ? 'soft' : undefined}
            className="flex-1"
          >
            {shown}
          </Text>
          {!action && <Icon name={icon} tone="soft" />}
          {children}
        </View>
        {action}
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

export function DateField({ control, name, rules, label, min = FIRST_DAY, max, className }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  const shown = value && format.date(value);

  return (
    <ChosenField label={label} shown={shown} icon="calendar" error={error} className={className}>
      <DatePicker
        label={label}
        shown={shown}
        value={value}
        min={min}
        max={max}
        onChange={onChange}
      />
    </ChosenField>
  );
}

/** A time of day. An `optional` one can be taken off again, which gives null. */
export function TimeField({ label = 'Time', value, optional, onChange, className }) {
  const shown = value ? timeText(value) : 'Optional';
  const remove = optional && value && (
    <IconButton
      icon="close"
      label="Remove the time"
      variant="plain"
      onPress={() => onChange(null)}
    />
  );
  return (
    <ChosenField
      label={label}
      shown={shown}
      isEmpty={!value}
      icon="time"
      action={remove}
      className={className}
    >
      <DatePicker mode="time" label={label} shown={shown} value={value} onChange={onChange} />
    </ChosenField>
  );
}

export function RecordOnlyNote() {
  return (
    <Text variant="caption" className="text-center">
      Satlight only keeps a record, on this device. It never buys or sells.
    </Text>
  );
}
