import { CODE_MINUTES } from '@satlight/core/schemas/account';

import { Button, Text } from '@/components/ui';
import { useCodeForm } from '@/hooks/account/useSignIn';

import { CodeField } from './CodeField';
import { Step } from './Step';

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
