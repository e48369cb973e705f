import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sidewaysPan } from '../Scrubber';

const HOLD_MS = 250;

function Surface(detector) {
  return (
    <GestureDetector {...detector}>
      <View collapsable={false} className="absolute inset-0 web:cursor-crosshair" />
    </GestureDetector>
  );
}

/**
 * One finger moves the crosshair, after a sideways drag or a hold, so that a drag up or down still
 * scrolls the page. Two fingers zoom and pan.
 */
export const TouchSurface = memo(function TouchSurface({ controls }) {
  const { point, pan, zoom, redraw, reset } = controls;
  // A pinch reports its centre from the page's edge in a browser, and from the chart's on a phone.
  // Its touches are measured from the chart's edge in both.
  const centre = useSharedValue(0);

  const follow = ({ x }) => {
    'worklet';
    point({ x });
  };
  const release = () => {
    'worklet';
    point(null);
  };
  const oneFinger = (gesture) =>
    gesture.maxPointers(1).onStart(follow).onUpdate(follow).onEnd(release);

  const gesture = Gesture.Simultaneous(
    Gesture.Race(
      oneFinger(sidewaysPan()),
      oneFinger(Gesture.Pan().activateAfterLongPress(HOLD_MS)),
    ),
    Gesture.Pinch()
      .onTouchesMove(({ allTouches }) => {
        'worklet';
        if (allTouches.length > 1) centre.set((allTouches[0].x + allTouches[1].x) / 2);
      })
      .onChange(({ scaleChange }) => {
        'worklet';
        zoom(scaleChange, centre.get());
      })
      .onEnd(redraw),
    Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX }) => {
        'worklet';
        pan(-changeX);
      })
      .onEnd(redraw),
    Gesture.Tap().numberOfTaps(2).maxDistance(16).onStart(reset),
  );

  return <Surface gesture={gesture} touchAction="pan-y" />;
});

/** While the user draws, a finger moves the crosshair freely, and picks the spot where it lifts. */
export function PickSurface({ controls: { point }, onPick }) {
  const follow = ({ x, y }) => {
    'worklet';
    point({ x, y });
  };
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(follow)
    .onUpdate(follow)
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(onPick);
    });
  return <Surface gesture={gesture} touchAction="none" />;
}
