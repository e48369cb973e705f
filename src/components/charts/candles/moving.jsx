import { createContext, use, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { motionTo } from '@/domain/chart/motion';

// The parts that carry a finished drawing along with a gesture, on the UI thread.

const styles = StyleSheet.create({
  // A browser moves a layer of its own without painting it again, as a phone does any view.
  layer: { position: 'absolute', ...Platform.select({ web: { willChange: 'transform' } }) },
  clip: { position: 'absolute', overflow: 'hidden' },
  wholeRow: { width: '100%', height: '100%' },
});

export const { layer, clip } = styles;

const StageContext = createContext(null);

/**
 * Makes what is inside follow the `live` view. Key it by the drawn view and the panes: a new drawing
 * then comes with its own transforms, where an updated one would show for a frame under the old ones.
 */
export function Stage({ plot: { span, outlines }, live, redraw, children }) {
  const motion = useDerivedValue(
    () => motionTo(live.get(), span, outlines),
    [live, span, outlines],
  );
  // A plain number wakes its followers only when it changes, which in a pan it does not.
  const widening = useDerivedValue(() => motion.get().slide.scale, [motion]);
  useAnimatedReaction(
    () => motion.get().isSpent,
    (isSpent, wasSpent) => {
      if (isSpent && !wasSpent) redraw();
    },
    [motion, redraw],
  );
  const stage = useMemo(() => ({ motion, widening, outlines }), [motion, widening, outlines]);
  return <StageContext value={stage}>{children}</StageContext>;
}

/** The SVG of a pane, which slides and stretches to fit the view. */
export function Sheet({ plot: { plotWidth, span }, pane: { top, bottom, outline }, children }) {
  const { motion, outlines } = use(StageContext);
  const place = outlines.indexOf(outline);
  const size = { width: span.right - span.left, height: outline.bottom - outline.top };
  // A view is scaled about its middle.
  const middleX = span.left + size.width / 2;
  const middleY = outline.top + size.height / 2;
  const follow = useAnimatedStyle(() => {
    const { slide, fits } = motion.get();
    const fit = fits[place];
    return {
      transform: [
        { translateX: middleX * (slide.scale - 1) + slide.offset },
        { translateY: middleY * (fit.scale - 1) + fit.offset },
        { scaleX: slide.scale },
        { scaleY: fit.scale },
      ],
    };
  }, [motion, place, middleX, middleY]);

  return (
    <View style={[clip, { top, width: plotWidth, height: bottom - top }]}>
      <Animated.View style={[layer, { ...size, left: span.left, top: outline.top - top }, follow]}>
        <Svg {...size} viewBox={`${span.left} ${outline.top} ${size.width} ${size.height}`}>
          {children}
        </Svg>
      </Animated.View>
    </View>
  );
}

/** A box whose top stays at a `value` of a pane, and which is never stretched. */
export function AtValue({ pane: { top, y, outline }, value, style, children }) {
  const { motion, outlines } = use(StageContext);
  const place = outlines.indexOf(outline);
  const height = y(value);
  const follow = useAnimatedStyle(() => {
    const { scale, offset } = motion.get().fits[place];
    return { transform: [{ translateY: Math.round(height * scale + offset) - top }] };
  }, [motion, place, height, top]);
  return <Animated.View style={[layer, style, follow]}>{children}</Animated.View>;
}

/** A row that slides with the view. Its children each keep to a time with `useAtTime`. */
export function TimeRow({ children }) {
  const { motion } = use(StageContext);
  const follow = useAnimatedStyle(
    () => ({ transform: [{ translateX: Math.round(motion.get().slide.offset) }] }),
    [motion],
  );
  return (
    <Animated.View pointerEvents="box-none" style={[layer, styles.wholeRow, follow]}>
      {children}
    </Animated.View>
  );
}

/** The style with which a zoom keeps a box at the time drawn at `x`, and never stretches it. */
export function useAtTime(x) {
  const { widening } = use(StageContext);
  return useAnimatedStyle(
    () => ({ transform: [{ translateX: Math.round(x * (widening.get() - 1)) }] }),
    [x, widening],
  );
}
