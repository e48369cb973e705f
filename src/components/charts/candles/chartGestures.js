import { Gesture, PointerType } from 'react-native-gesture-handler';

import { sidewaysPan } from '../Scrubber';

const HOLD_MS = 250;

const isMouse = ({ pointerType }) => pointerType === PointerType.MOUSE;

/**
 * One finger moves the crosshair, after a sideways drag or a hold, so that a drag up or down still
 * scrolls the page. Two fingers zoom and pan. A mouse points by hovering and pans by dragging.
 */
export function chartGestures({ point, pan, zoom, reset }) {
  const follow = (event) => point({ x: event.x, y: isMouse(event) ? event.y : undefined });
  const release = () => point(null);

  const oneFinger = (gesture) =>
    gesture
      .maxPointers(1)
      .runOnJS(true)
      .onStart(follow)
      .onChange((event) => {
        if (isMouse(event)) pan(-event.changeX);
        follow(event);
      })
      .onEnd(release);

  // A pinch reports its centre from the page's edge in a browser, and from the chart's on a phone.
  // Its touches are measured from the chart's edge in both.
  let centre = 0;
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches }) => (centre = (allTouches[0].x + allTouches.at(-1).x) / 2))
    .onChange(({ scaleChange }) => zoom(scaleChange, centre));

  const others = [
    pinch,
    Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX }) => pan(-changeX)),
    Gesture.Tap().numberOfTaps(2).maxDistance(16).onStart(reset),
    Gesture.Hover().onStart(follow).onUpdate(follow).onEnd(release),
  ];

  return Gesture.Simultaneous(
    Gesture.Race(
      oneFinger(sidewaysPan()),
      oneFinger(Gesture.Pan().activateAfterLongPress(HOLD_MS)),
    ),
    ...others.map((gesture) => gesture.runOnJS(true)),
  );
}
