import { createContext, use, useMemo } from 'react';
import { Platform, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { fitTo, slideTo } from '@/domain/chart/motion';

import { TAG_HEIGHT } from './plot';

// The parts that carry a finished drawing along with a gesture, on the UI thread.

/** A browser moves a layer of its own without painting it again, as a phone does any view. */
export const LAYER = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform' } }),
};

const SlideContext = createContext(null);
const FitContext = createContext(null);

/** Splits a move into plain numbers, which wake their followers only when they change. */
function useMove(move, redraw) {
  const scale = useDerivedValue(() => move.get().scale, [move]);
  const offset = useDerivedValue(() => move.get().offset, [move]);
  useAnimatedReaction(
    () => move.get().isSpent,
    (isSpent, wasSpent) => {
      if (isSpent && !wasSpent) redraw();
    },
    [move, redraw],
  );
  return useMemo(() => ({ move, scale, offset, redraw }), [move, scale, offset, redraw]);
}

/**
 * Makes what is inside follow the `live` view. Key it by the drawn view: a new drawing then comes
 * with its own transforms, where an updated one would show for a frame under the old ones.
 */
export function Stage({ span, live, redraw, children }) {
  const slide = useDerivedValue(() => slideTo(live.get(), span), [live, span]);
  return <SlideContext value={useMove(slide, redraw)}>{children}</SlideContext>;
}

/** A panel whose SVG children slide and stretch to fit the view. Its `rows` are each a `PaneRow`. */
export function Pane({ plot: { width, plotWidth, span }, pane, rows, children }) {
  const { outline } = pane;
  const { move: slide, redraw } = use(SlideContext);
  const fit = useDerivedValue(() => fitTo(slide.get(), outline), [slide, outline]);

  const sheet = { width: span.right - span.left, height: outline.bottom - outline.top };
  // A view is scaled about its middle.
  const middleX = span.left + sheet.width / 2;
  const middleY = outline.top + sheet.height / 2;
  const follow = useAnimatedStyle(() => {
    const across = slide.get();
    const down = fit.get();
    return {
      transform: [
        { translateX: middleX * (across.scale - 1) + across.offset },
        { translateY: middleY * (down.scale - 1) + down.offset },
        { scaleX: across.scale },
        { scaleY: down.scale },
      ],
    };
  }, [slide, fit, middleX, middleY]);

  const clip = { position: 'absolute', overflow: 'hidden', height: pane.bottom - pane.top };
  return (
    <View style={{ ...clip, top: pane.top, width }}>
      <FitContext value={useMove(fit, redraw)}>
        <View style={{ top: -pane.top }}>{rows}</View>
      </FitContext>
      <View style={{ ...clip, width: plotWidth }}>
        <Animated.View
          style={[{ ...LAYER, ...sheet, left: span.left, top: outline.top - pane.top }, follow]}
        >
          <Svg {...sheet} viewBox={`${span.left} ${outline.top} ${sheet.width} ${sheet.height}`}>
            {children}
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

/** A strip at a pane's right, or across it, that stays at the value drawn at `y`, and is never stretched. */
export function PaneRow({ y, width = '100%', children }) {
  const { scale, offset } = use(FitContext);
  const follow = useAnimatedStyle(
    () => ({ transform: [{ translateY: Math.round(y * (scale.get() - 1) + offset.get()) }] }),
    [y, scale, offset],
  );
  const place = { width, right: 0, top: Math.round(y) - TAG_HEIGHT / 2, height: TAG_HEIGHT };
  return <Animated.View style={[{ ...LAYER, ...place }, follow]}>{children}</Animated.View>;
}

/** A row that slides with the view. Its children are each an `AtTime`. */
export function TimeRow({ children }) {
  const { offset } = use(SlideContext);
  const follow = useAnimatedStyle(
    () => ({ transform: [{ translateX: Math.round(offset.get()) }] }),
    [offset],
  );
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[{ ...LAYER, width: '100%', height: '100%' }, follow]}
    >
      {children}
    </Animated.View>
  );
}

/** A box that a zoom keeps with the time drawn at `x`, and never stretches. */
export function AtTime({ x, style, children }) {
  const { scale } = use(SlideContext);
  const follow = useAnimatedStyle(
    () => ({ transform: [{ translateX: Math.round(x * (scale.get() - 1)) }] }),
    [x, scale],
  );
  return (
    <Animated.View style={[{ position: 'absolute', ...style }, follow]}>{children}</Animated.View>
  );
}
