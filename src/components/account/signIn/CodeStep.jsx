import { CODE_MINUTES } from '@satlight/core/schemas/account';

import { Button, Text } from '@/components/ui';
import { useCodeForm } from '@/hooks/account/useSignIn';

import { CodeField } from './CodeField';
import { Step } from './Step';

export function CodeStep({ recipient, onBack }) {
  const form = useCodeForm(recipient);

  return (
    <Step
      title="Enter your code"
      message={`We sent it to ${recipient.to}. It works for ${CODE_MINUTES} minutes.`}
      onLeave={onBack}
      footer={<Button title="Sign in" loading={form.busy} onPress={form.submit} />}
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
