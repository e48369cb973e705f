import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openPath } from '@/components/shell/tabs';
import { Appear, IconButton, Row } from '@/components/ui';
import { useAccountUpkeep } from '@/hooks/account/useAccountUpkeep';
import { usePushMessage } from '@/hooks/account/usePush';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/theme/useTheme';

function PushBanner() {
  const { message, dismiss } = usePushMessage();
  const { shadows } = useTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message.title);
  }, [message]);

  if (!message) return null;
  const { title, body, screen } = message;

  function open() {
    dismiss();
    openPath(screen);
  }

  return (
    <View className="absolute w-full max-w-[432px] self-center px-4" style={{ top: top + 8 }}>
      <Appear key={title} fromY={-24}>
        <View
          role="alert"
          className="flex-row items-center rounded-card border border-brandLine bg-card pl-3 pr-1"
          style={{ boxShadow: shadows.floating }}
        >
          <Row
            icon="notifications"
            title={title}
            detail={body}
            trailing={false}
            className="flex-1"
            onPress={screen && open}
          />
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={dismiss} />
        </View>
      </Appear>
    </View>
  );
}

/** Mounted once, above every screen. */
export function AccountUpkeep() {
  useAccountUpkeep();
  return useSettings().onboarded && <PushBanner />;
}
