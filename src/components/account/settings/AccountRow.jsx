import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet, Row } from '@/components/ui';
import { useAccount } from '@/hooks/account/useAccount';

function SignOutRow({ signedInAs, signOut, signingOut, signOutFailed }) {
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Row
        icon="log-out"
        title="Sign out"
        detail={signedInAs}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        visible={confirming}
        title="Sign out?"
        message="Your portfolio, chats and progress stay on this device. So does Premium, if you bought or restored it here."
        confirmTitle="Sign out"
        loading={signingOut}
        error={signOutFailed && 'Couldn’t sign out. Try again.'}
        onConfirm={signOut}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}

export function AccountRow() {
  const account = useAccount();
  if (account.signedInAs) return <SignOutRow {...account} />;
  return (
    <Row
      icon="person"
      title="Sign in"
      detail="Take Premium to another device"
      onPress={() => router.navigate('/sign-in')}
    />
  );
}
