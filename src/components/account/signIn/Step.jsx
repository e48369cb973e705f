import { View } from 'react-native';

import { Header, OfflineNotice, Screen } from '@/components/shell';
import { Logo, Text } from '@/components/ui';

/** A page of the sign-in. Its heading is short, so that the field stays above the keyboard. */
export function Step({ title, message, footer, onLeave, children }) {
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
    </Screen>
  );
}
