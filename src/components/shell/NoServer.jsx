import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { MessagePage } from './MessagePage';

export function NoServer() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <MessagePage
      icon="server"
      title="This build has no server"
      message="Set EXPO_PUBLIC_API_URL to your server’s address, then build Satlight again."
    />
  );
}
