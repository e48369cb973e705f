import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Appear, Button, Text, useSingleTap } from '@/components/ui';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { ToastContext } from '@/hooks/useToast';
import { layout } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useBottomMargin } from './tabs';

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 8000;

function Toast({ message, action, onDone }) {
  const { shadows } = useTheme();
  const dismiss = useSingleTap(onDone);
  const act = () => {
    onDone();
    action.onPress();
  };

  // It may cover a control, so a tap sends it away.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="min-h-12 flex-row items-center gap-3 rounded-control bg-featureInk pl-4 pr-1.5 py-1.5"
      style={{ boxShadow: shadows.floating }}
      {...dismiss}
    >
      <Text variant="detail" weight="bold" tone="onFeature" className="min-w-0 flex-1 py-2">
        {message}
      </Text>
      {action && <Button title={action.title} variant="onFeature" size="small" onPress={act} />}
    </Pressable>
  );
}

export function ToastHost({ children }) {
  const [toast, setToast] = useState(null);
  const bottom =
    Math.max(useBottomMargin(), useKeyboardHeight()) + layout.tabBarHeight + layout.gap;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View
        role="status"
        className="absolute w-full max-w-[432px] self-center px-4"
        style={{ bottom }}
      >
        {toast && (
          <Appear key={toast.message}>
            <Toast {...toast} onDone={() => setToast(null)} />
          </Appear>
        )}
      </View>
    </ToastContext>
  );
}
