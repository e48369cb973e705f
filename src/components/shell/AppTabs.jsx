import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { CrashBoundary } from './MessagePage';
import { TabBar } from './TabBar';
import { InTabsContext, TABS } from './tabs';

// A browser's Back retraces every step. Android's passes each tab once.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

function TabPage({ children }) {
  // A browser only stacks the other tabs behind this one, where the Tab key would reach them.
  return (
    <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

export function AppTabs() {
  return (
    <InTabsContext value>
      <Tabs
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabPage>{children}</TabPage>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
    </InTabsContext>
  );
}
