import { Gesture, PointerType } from 'react-native-gesture-handler';

import { sidewaysPan } from '../Scrubber';

const HOLD_MS = 250;

const isMouse = ({ pointerType }) => pointerType === PointerType.MOUSE;

/**
 * One finger moves the crosshair, after a sideways drag or a hold, so that a drag up or down still
 * scrolls the page. Two fingers zoom and pan. A mouse pans by dragging.
 */
export function chartGestures({ point, pan, zoom, reset }) {
  const oneFinger = (gesture) =>
    gesture
      .maxPointers(1)
      .runOnJS(true)
      .onStart((event) => point(isMouse(event) ? null : { x: event.x }))
      .onChange((event) => (isMouse(event) ? pan(-event.changeX) : point({ x: event.x })))
      .onEnd(() => point(null));

  // A pinch reports its centre from the page's edge in a browser, and from the chart's on a phone.
  // Its touches are measured from the chart's edge in both.
  const centre = { x: 0 };
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches }) => (centre.x = (allTouches[0].x + allTouches.at(-1).x) / 2))
    .onChange(({ scaleChange }) => zoom(scaleChange, centre.x));

  const others = [
    pinch,
    Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX }) => pan(-changeX)),
    Gesture.Tap().numberOfTaps(2).maxDistance(16).onStart(reset),
  ];

  return Gesture.Simultaneous(
    Gesture.Race(
      oneFinger(sidewaysPan()),
      oneFinger(Gesture.Pan().activateAfterLongPress(HOLD_MS)),
    ),
    ...others.map((gesture) => gesture.runOnJS(true)),
  );
}
