import { Redirect, Stack } from 'expo-router';

import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/theme/useTheme';
import { goBack } from '@/utils/navigation';

import { CrashBoundary } from './MessagePage';

const OPEN_BEFORE_ONBOARDING = ['onboarding', 'sign-in', 'terms', 'privacy'];

function RouteGuard({ name, children }) {
  const { onboarded } = useSettings();
  if (!onboarded && !OPEN_BEFORE_ONBOARDING.includes(name)) return <Redirect href="/onboarding" />;
  if (onboarded && name === 'onboarding') return <Redirect href="/" />;
  return <CrashBoundary onLeave={goBack}>{children}</CrashBoundary>;
}

export function AppStack() {
  const { colors } = useTheme();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which would take over a drag along a chart.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
      screenLayout={({ route, children }) => <RouteGuard name={route.name}>{children}</RouteGuard>}
    />
  );
}
