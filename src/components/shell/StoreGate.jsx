import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { Activity, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { Button, ConfirmSheet } from '@/components/ui';
import { useSavedData } from '@/hooks/useSavedData';

import { MessagePage } from './MessagePage';

function LoadFailed({ damagedPart, damagedText, reopen, setDamagedAside }) {
  const [confirming, setConfirming] = useState(false);

  return (
    <MessagePage
      icon="file-tray"
      title="Couldn’t open your saved data"
      message="Nothing has been changed or erased. Try again, or update Satlight if this keeps happening."
    >
      <Button title="Retry" icon="refresh" onPress={reopen} />
      {damagedPart && (
        <Button title="Continue without it" variant="quiet" onPress={() => setConfirming(true)} />
      )}
      <ConfirmSheet
        danger
        visible={confirming}
        title="Continue without it?"
        message={`Satlight can’t read your ${damagedText}. It will keep the damaged copy aside on this device and start that part afresh. Everything else stays.`}
        confirmTitle="Set it aside"
        onConfirm={setDamagedAside}
        onClose={() => setConfirming(false)}
      />
    </MessagePage>
  );
}

/** Shows the app only once the user's saved data is safely loaded. */
export function StoreGate({ children }) {
  const data = useSavedData();

  useEffect(() => {
    if (data.status !== 'loading') SplashScreen.hide();
  }, [data.status]);

  if (data.status === 'loading') return null;
  if (data.status === 'failed') return <LoadFailed {...data} />;

  // Hidden, the app runs no effects, but keeps its screen and whatever was typed there.
  const elsewhere = data.status === 'elsewhere';
  return (
    <>
      {elsewhere && (
        <MessagePage
          icon="browsers"
          title="Satlight is open in another tab"
          message="It runs in one tab at a time, so that your changes can’t be saved over."
        >
          <Button title="Use it here" onPress={data.reopen} />
        </MessagePage>
      )}
      {data.store && (
        <Activity mode={elsewhere ? 'hidden' : 'visible'}>
          <Provider store={data.store}>
            <QueryClientProvider client={data.queryClient}>{children}</QueryClientProvider>
          </Provider>
        </Activity>
      )}
    </>
  );
}
