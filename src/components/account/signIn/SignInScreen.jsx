import { useState } from 'react';

import { Button, EmptyState, Resource, RowsSkeleton } from '@/components/ui';
import { useSignInChannels } from '@/hooks/account/useOffers';
import { useSignInErrand } from '@/hooks/account/useSignIn';
import { goBack } from '@/utils/navigation';

import { CodeStep } from './CodeStep';
import { DeletionStep, RecipientStep } from './RecipientStep';
import { Step } from './Step';

export function SignInScreen() {
  const channels = useSignInChannels();
  const [{ recipient, sent }, setProgress] = useState({});
  const { toDelete, onSignedIn } = useSignInErrand();
  const onSent = (sentTo) => setProgress({ recipient: sentTo, sent: true });

  if (sent) {
    return (
      <CodeStep
        recipient={recipient}
        deleting={Boolean(toDelete)}
        onSignedIn={onSignedIn}
        onBack={() => setProgress({ recipient })}
      />
    );
  }
  if (toDelete) return <DeletionStep address={toDelete} onSent={onSent} />;
  if (channels.data?.length) {
    return <RecipientStep channels={channels.data} recipient={recipient} onSent={onSent} />;
  }
  return (
    <Step>
      <Resource of={channels} what="sign-in" skeleton={<RowsSkeleton count={3} />}>
        {() => (
          <EmptyState
            icon="person"
            title="Sign-in is unavailable"
            message="This version of Satlight can’t send codes. You don’t need an account to use it."
          >
            <Button title="Go back" variant="quiet" onPress={() => goBack()} />
          </EmptyState>
        )}
      </Resource>
    </Step>
  );
}
