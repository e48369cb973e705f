import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { CrashBoundary } from './CrashBoundary';
import { TabBar } from './TabBar';
import { InTabsContext, TABS } from './tabs';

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
        backBehavior="history"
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
