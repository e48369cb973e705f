import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

import { Row } from './Row';
import { useEased } from './Appear';

const THUMB_TRAVEL = 20;

function Track({ on }) {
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

/** The whole row is the switch, which gives it a thumb-sized touch area. */
export function SwitchRow({ on, onChange, ...row }) {
  return (
    <Row
      role="switch"
      aria-checked={on}
      trailing={<Track on={on} />}
      onPress={() => onChange(!on)}
      {...row}
    />
  );
}
