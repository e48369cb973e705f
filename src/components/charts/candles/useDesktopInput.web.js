import { useEffect, useEffectEvent, useRef } from 'react';

const KEY_ZOOM = 1.4;
const KEY_PAN_SHARE = 0.15;
const WHEEL_PIXELS_TO_DOUBLE = 300;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const PINCH_PIXELS_TO_DOUBLE = 70;

const isHovering = ({ pointerType, buttons }) => pointerType !== 'touch' && buttons === 0;

/** The props that let a view take hovering, the wheel and the keys. `index` is the candle being read. */
export function useDesktopInput({ controls: { point, pan, zoom, reset }, plot, index, isZoomed }) {
  const ref = useRef(null);
  const release = () => point(null);

  function placeOf({ clientX, clientY }) {
    const { left, top } = ref.current.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  const onWheel = useEffectEvent((event) => {
    const { deltaX, deltaY, ctrlKey } = event;
    const sideways = Math.abs(deltaX) > Math.abs(deltaY);
    // With nothing left to zoom out of, the wheel goes back to scrolling the page.
    if (!sideways && deltaY > 0 && !isZoomed && !ctrlKey) return;
    event.preventDefault();
    const doublings = -deltaY / (ctrlKey ? PINCH_PIXELS_TO_DOUBLE : WHEEL_PIXELS_TO_DOUBLE);
    if (sideways) pan(deltaX);
    else zoom(2 ** doublings, placeOf(event).x);
  });

  // React's own wheel listener is passive, so it could not stop the page from scrolling.
  useEffect(() => {
    const element = ref.current;
    const listener = (event) => onWheel(event);
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);

  function onKeyDown(event) {
    if (!plot || event.ctrlKey || event.metaKey || event.altKey) return;
    const { plotWidth, time } = plot;
    const move = (direction) =>
      event.shiftKey || !isZoomed
        ? point({ x: time.middleOf(index + direction) })
        : pan(direction * KEY_PAN_SHARE * plotWidth);
    const zoomIn = () => zoom(KEY_ZOOM, time.middleOf(index + 0.5));

    const action = {
      ArrowLeft: () => move(-1),
      ArrowRight: () => move(1),
      Home: () => pan(-Infinity),
      End: () => pan(Infinity),
      '+': zoomIn,
      '=': zoomIn,
      '-': () => zoom(1 / KEY_ZOOM, time.middleOf(index + 0.5)),
      0: reset,
      Escape: () => point(null),
    }[event.key];
    if (!action) return;
    event.preventDefault();
    action();
  }

  return {
    ref,
    onKeyDown,
    onBlur: release,
    onPointerMove: (event) => isHovering(event) && point(placeOf(event)),
    onPointerLeave: (event) => isHovering(event) && release(),
  };
}
