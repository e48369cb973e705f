import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SIDEWAYS = [-6, 6];
const UP_OR_DOWN = [-12, 12];

export const sidewaysPan = () => Gesture.Pan().activeOffsetX(SIDEWAYS).failOffsetY(UP_OR_DOWN);

/**
 * Reports where a finger drags sideways or a mouse hovers, as `onMove(x)`, and null when it
 * leaves. A drag up or down still scrolls the page.
 */
export function Scrubber({ onMove, className, children }) {
  const track = (gesture) =>
    gesture
      .runOnJS(true)
      .onStart(({ x }) => onMove(x))
      .onUpdate(({ x }) => onMove(x))
      .onFinalize(() => onMove(null));
  const drag = track(sidewaysPan());

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(drag, track(Gesture.Hover()))}
      touchAction="pan-y"
    >
      <View collapsable={false} className={className}>
        {children}
      </View>
    </GestureDetector>
  );
}
