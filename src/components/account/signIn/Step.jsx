import { View } from 'react-native';

import { Header, LeaveGuard, OfflineNotice, Screen } from '@/components/shell';
import { Logo, Text } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

/**
 * A page of the sign-in. Its heading is short, so that the field stays above the keyboard. Once the
 * user has `begun`, leaving asks first.
 */
export function Step({ title, message, footer, onLeave, begun, children }) {
  const { userId } = useSettings();
  return (
    <Screen
      header={<Header title="Sign in" onLeave={onLeave} />}
      notices={<OfflineNotice message="You’re offline. Reconnect to sign in." />}
      footer={footer}
    >
      {title && (
        <View className="flex-row items-center gap-4 py-3">
          <Logo size={64} />
          <View className="flex-1 gap-1">
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text variant="detail">{message}</Text>
          </View>
        </View>
      )}
      {children}
      <LeaveGuard
        unsaved={Boolean(begun) && userId === null}
        title="Stop signing in?"
        message="You would have to start again."
        confirmTitle="Stop"
        cancelTitle="Carry on"
      />
    </Screen>
  );
}
