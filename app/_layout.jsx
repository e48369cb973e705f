import '@/hooks/useBrowserExits';
import '@/theme/global.css';

import * as SplashScreen from 'expo-splash-screen';

import { AccountUpkeep } from '@/components/account/AccountUpkeep';
import { AppProviders } from '@/components/shell/AppProviders';
import { AppStack } from '@/components/shell/AppStack';
import { Reminders } from '@/components/shell/Reminders';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <AppProviders>
      <AppStack />
      <AccountUpkeep />
      <Reminders />
    </AppProviders>
  );
}
