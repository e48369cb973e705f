import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

const DISMISS_DISTANCE = 90;
const STAGE = { flex: 1, justifyContent: 'flex-end', alignItems: 'center' };
const PANEL = { width: '100%', maxWidth: 560, flexShrink: 1 };

function Panel({ title, tall, top, footer, scrollKey, onClose, children }) {
  const insets = useSafeAreaInsets();
  // The keyboard covers the home bar, and leaves a small phone no room to spare.
  const [above, below] = useKeyboardHeight() > 0 ? [8, 0] : [48, insets.bottom];
  const dragged = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : dragged.set(withTiming(0)),
    );
  const size = { ...PANEL, flexGrow: tall ? 1 : 0 };

  return (
    <Appear fromY={80} style={{ ...size, marginTop: insets.top + above }}>
      <Animated.View style={[size, follow]}>
        <View
          className="shrink grow rounded-t-sheet border border-b-0 border-line bg-background"
          style={{ paddingBottom: below }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} className="pl-4 pr-2 pt-2">
              <View className="h-1 w-10 self-center rounded-full bg-line" />
              <View className="flex-row items-center gap-2">
                <Text variant="subtitle" role="heading" aria-level={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {top && <View className="px-4 pb-2">{top}</View>}
          <ScrollArea
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pb-4 pt-1"
          >
            {children}
          </ScrollArea>
          {footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
        </View>
      </Animated.View>
    </Appear>
  );
}

/**
 * A bottom sheet whose children scroll between `top` and `footer`. A `tall` one keeps its height
 * as a search shortens its list. A new `scrollKey` returns it to the top.
 */
export function Sheet({ visible = true, ...panel }) {
  if (!visible) return null;
  return (
    <Overlay label={panel.title} onClose={panel.onClose}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={STAGE}>
        <Panel {...panel} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}
