import { CODE_LENGTH } from '@satlight/core/schemas/account';
import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError, Text } from '@/components/ui';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

/** A box for each digit, under one unseen input, so that pasting and autofill work as usual. */
export function CodeField({ value, error, onChange }) {
  const [focused, setFocused] = useState(false);
  const borderOf = (place) =>
    error ? 'border-down' : focused && place === value.length ? 'border-brand' : 'border-line';

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {PLACES.map((place) => (
            <View
              key={place}
              className={clsx(
                'min-h-[60px] flex-1 items-center justify-center rounded-control border-2 bg-card',
                borderOf(place),
              )}
            >
              <Text variant="title" figure>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label="Code"
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS sends no touches to a view that is fully transparent.
          className="absolute h-full w-full text-[17px] text-card opacity-[0.02] web:outline-none"
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
