import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Row, useEased } from '@/components/ui';
import { usePushSwitch } from '@/hooks/account/usePush';
import { motion } from '@/theme/tokens';

const THUMB_TRAVEL = 20;

/** Only a drawing: the whole row is the switch, which gives it a thumb-sized touch area. */
function SwitchMark({ on }) {
  const position = useEased(on ? THUMB_TRAVEL : 0, { duration: motion.quick });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() }] }));

  return (
    <View
      className={clsx(
        'h-7 w-12 items-start justify-center rounded-full border px-[3px]',
        on ? 'border-brand bg-brand' : 'border-soft bg-tint',
      )}
    >
      <Animated.View style={slide}>
        <View className={clsx('h-5 w-5 rounded-full', on ? 'bg-onBrand' : 'bg-soft')} />
      </Animated.View>
    </View>
  );
}

export function PushRow() {
  const { on, setOn } = usePushSwitch();
  return (
    <Row
      role="switch"
      aria-checked={on}
      icon="notifications"
      title="Notifications"
      trailing={<SwitchMark on={on} />}
      onPress={() => setOn(!on)}
    />
  );
}
