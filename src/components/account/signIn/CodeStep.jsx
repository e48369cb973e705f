import { CODE_LENGTH, CODE_MINUTES } from '@satlight/core/schemas/account';
import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Button, FieldError, Text } from '@/components/ui';
import { useCodeForm } from '@/hooks/account/useSignIn';

import { Step } from './Step';

const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);

/** A box for each digit, under one unseen input, so that pasting and autofill work as usual. */
function CodeField({ value, error, onChange }) {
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

const SIGN_IN = { title: 'Sign in' };
const DELETE = { title: 'Delete the account', variant: 'danger' };

export function CodeStep({ recipient, deleting, onSignedIn, onBack }) {
  const form = useCodeForm(recipient, onSignedIn);

  return (
    <Step
      title="Enter your code"
      message={`We sent it to ${recipient.to}. It works for ${CODE_MINUTES} minutes.`}
      begun={!deleting}
      onLeave={onBack}
      footer={
        <Button {...(deleting ? DELETE : SIGN_IN)} loading={form.busy} onPress={form.submit} />
      }
    >
      <CodeField value={form.code} error={form.error} onChange={form.setCode} />
      {form.secondsToResend > 0 ? (
        <Text variant="detail" figure className="py-[13px] text-center">
          You can ask for a new code in {form.secondsToResend} s
        </Text>
      ) : (
        <Button
          title="Send a new code"
          variant="link"
          size="small"
          loading={form.resending}
          onPress={form.resend}
        />
      )}
    </Step>
  );
}
