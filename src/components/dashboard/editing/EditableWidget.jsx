import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';

import { Card, IconButton, Touchable } from '@/components/ui';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Widget } from '../frame/Widget';
import { movesFrom } from '../moves';
import { SizePicker } from './WidgetOptions';

const FADE = { position: 'absolute', left: 0, right: 0, bottom: 0, height: 36 };

/** Shows its children as a picture of a set height, which fades out where they run past it. */
function Cropped({ height, children }) {
  const { card } = useTheme().colors;
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <View aria-hidden inert className="overflow-hidden" style={{ height }}>
      <View
        className="absolute w-full"
        style={{ minHeight: height }}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
      {contentHeight > height + 1 && <LinearGradient colors={[`${card}00`, card]} style={FADE} />}
    </View>
  );
}

export const HOLD_MS = 200;
// Even heights keep rows steady in a drag, and a whole screen would be too big to carry.
const PREVIEW_HEIGHTS = { S: 152, M: 152, Full: 320 };
const TILT_DEGREES = -1.2;
// On a narrower phone, three thumb-sized choices need the whole width of an S card.
const INSET_SIZES_FROM = 364;
const FLUSH_SIZES = 'mt-2 rounded-b-[17px] rounded-t-none border-x-0 border-b-0 pl-[2px] pr-[2px]';

/** Tilts and outlines its card while that is being dragged. */
function Lifted({ width, children }) {
  const { colors } = useTheme();
  const { activationAnimationProgress: lift } = useItemContext();
  const tilt = useAnimatedStyle(() => ({
    transform: [{ rotate: `${lift.get() * TILT_DEGREES}deg` }],
  }));
  const fade = useAnimatedStyle(() => ({ opacity: lift.get() }));
  const outline = {
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.card,
    pointerEvents: 'none',
  };

  return (
    <Animated.View style={[{ width }, tilt]}>
      {children}
      <Animated.View style={[StyleSheet.absoluteFill, outline, fade]} />
    </Animated.View>
  );
}

export function EditableWidget({ cell, count, actions, onOptions }) {
  const { widget, type, place, width } = cell;
  const screen = useWindowDimensions();
  const moves = movesFrom(place, count, (target) => actions.move(widget.id, target)).filter(
    ({ disabled }) => !disabled,
  );

  return (
    <Lifted width={width}>
      <Card flush role="group" aria-label={type.title}>
        <View>
          <Cropped height={PREVIEW_HEIGHTS[widget.size] * screen.fontScale}>
            <Widget {...cell} preview mayFeature={false} />
          </Cropped>
          <Touchable
            label={`${type.title} options, place ${place + 1} of ${count}`}
            accessibilityActions={moves.map(({ title }) => ({ name: title, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              moves.find(({ title }) => title === nativeEvent.actionName)?.onPress()
            }
            className="absolute inset-0 rounded-card web:cursor-grab"
            onPress={onOptions}
            // A hold starts a drag, and must not also count as a tap when it ends.
            delayLongPress={HOLD_MS}
            onLongPress={() => {}}
          />
        </View>
        <SizePicker
          cell={cell}
          actions={actions}
          className={screen.width < INSET_SIZES_FROM ? FLUSH_SIZES : 'm-2'}
        />
        <IconButton
          filled
          icon="remove-circle"
          label={`Remove ${type.title}`}
          variant="plain"
          tone="down"
          className="absolute right-0.5 top-0.5"
          onPress={() => actions.remove(cell)}
        />
      </Card>
    </Lifted>
  );
}
