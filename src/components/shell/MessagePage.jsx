import { router } from 'expo-router';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState } from '@/components/ui';
import { usePageTitle } from '@/hooks/usePageTitle';
import { layout } from '@/theme/tokens';

import { Backdrop } from './Backdrop';

/** A whole page that says one thing. It needs neither the store nor the router. */
export function MessagePage(props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Backdrop>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: top,
          paddingBottom: bottom,
          paddingHorizontal: layout.margin,
        }}
      >
        <EmptyState {...props} />
      </ScrollView>
    </Backdrop>
  );
}

export function CrashBoundary({ onLeave, children }) {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <MessagePage
          icon="construct"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your saved data is untouched."
        >
          <Button title="Try again" onPress={() => resetErrorBoundary()} />
          {onLeave && <Button title="Go back" variant="quiet" onPress={() => onLeave()} />}
        </MessagePage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

export function NotFound() {
  usePageTitle('Not found');
  return (
    <MessagePage
      icon="planet"
      title="Nothing in this orbit"
      message="That link doesn’t lead to a screen in Satlight."
    >
      <Button title="Go to the dashboard" onPress={() => router.dismissTo('/')} />
    </MessagePage>
  );
}
