import { clsx } from 'clsx';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { GradientFill, Icon, Text, Touchable, useEased } from '@/components/ui';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { layout, motion } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { haptics } from '@/utils/haptics';

import { TABS, useBottomMargin } from './tabs';

const ICON_WIDTH = 40;
const LABEL_WIDTH = 74;

function Tab({ title, icon, active, onPress }) {
  const grown = useEased(active ? 1 : 0, { duration: motion.quick });
  const width = useAnimatedStyle(() => ({
    flexGrow: 1,
    flexBasis: ICON_WIDTH + grown.get() * LABEL_WIDTH,
  }));

  return (
    <Animated.View style={width}>
      <Touchable
        role="tab"
        label={title}
        aria-selected={active}
        className={clsx(
          'h-12 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full',
          active && 'bg-brand',
        )}
        onPress={onPress}
      >
        {active && <GradientFill />}
        <Icon
          name={icon}
          size={active ? 19 : 23}
          tone={active ? 'onBrand' : 'soft'}
          filled={active}
        />
        {active && (
          <Text
            variant="detail"
            weight="bold"
            tone="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {title}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function TabBar({ state, navigation }) {
  const { scheme, shadows } = useTheme();
  const bottom = useBottomMargin();
  if (useKeyboardHeight() > 0) return null;

  const open = (name) => {
    haptics.tap();
    navigation.navigate(name);
  };

  return (
    <View
      className="absolute w-full self-center px-4"
      style={{ bottom, maxWidth: layout.tabBarWidth + 2 * layout.margin }}
    >
      <View
        className="overflow-hidden rounded-full border border-glassLine"
        style={{ height: layout.tabBarHeight, boxShadow: shadows.floating }}
      >
        <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
        <View
          role="tablist"
          className="flex-1 flex-row items-center bg-glass px-1.5 min-[360px]:px-2.5"
        >
          {TABS.map(({ name, ...tab }) => (
            <Tab
              key={name}
              {...tab}
              active={state.routes[state.index].name === name}
              onPress={() => open(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
