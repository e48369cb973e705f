import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { useReveal } from './ScrollArea';
import { Text } from './Text';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} tone="down" filled />
      <Text variant="detail" tone="down" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A labelled text input with its error. With `hideLabel` the label is only spoken. */
export function Field({
  label,
  hideLabel,
  icon,
  trailing,
  error,
  className,
  onFocus,
  onBlur,
  ...input
}) {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-down' : focused ? 'border-brand' : 'border-line';

  const whole = useRef(null);
  const reveal = useReveal();
  useEffect(() => {
    if (error && focused) reveal(whole.current);
  }, [error, focused, reveal]);

  return (
    <View ref={whole} collapsable={false} className={clsx('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="detail" weight="bold" tone="ink">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-control border bg-card pl-4',
          trailing ? 'pr-1' : 'pr-4',
          border,
        )}
      >
        {icon && <Icon name={icon} size={18} tone="soft" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.soft}
          className="min-h-[50px] min-w-0 flex-1 py-3 font-medium text-[17px] text-ink web:outline-none"
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function SearchField({ label, ...props }) {
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      icon="search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      {...props}
    />
  );
}
