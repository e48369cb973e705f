import { useEffect, useEffectEvent, useRef } from 'react';

import { isZoomed } from '@/domain/chart/view';

const KEY_ZOOM = 1.4;
const KEY_PAN_SHARE = 0.15;
const WHEEL_PIXELS_TO_DOUBLE = 300;
// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const PINCH_PIXELS_TO_DOUBLE = 70;
// A wheel never says that it has stopped.
const WHEEL_REST_MS = 200;

/** The props that let the view at `ref` take the mouse, its wheel and the keys. */
export function useDesktopInput(ref, { controls, plot, live, pointedIndex, pick }) {
  const { point, pan, zoom, redraw, reset } = controls;
  const wheelRest = useRef(null);
  const draggedFrom = useRef(null);
  const release = () => point(null);

  function placeOf({ clientX, clientY }) {
    const { left, top } = ref.current.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  const onWheel = useEffectEvent((event) => {
    const { deltaX, deltaY, ctrlKey } = event;
    const sideways = Math.abs(deltaX) > Math.abs(deltaY);
    // With nothing left to zoom out of, the wheel goes back to scrolling the page.
    if (!sideways && deltaY > 0 && !isZoomed(live.get()) && !ctrlKey) return;
    event.preventDefault();
    const doublings = -deltaY / (ctrlKey ? PINCH_PIXELS_TO_DOUBLE : WHEEL_PIXELS_TO_DOUBLE);
    if (sideways) pan(deltaX);
    else zoom(2 ** doublings, placeOf(event).x);
    release();
    clearTimeout(wheelRest.current);
    wheelRest.current = setTimeout(redraw, WHEEL_REST_MS);
  });

  const onPointer = useEffectEvent((event) => {
    const { type, pointerType, pointerId, target, button, buttons, clientX } = event;
    if (pointerType !== 'mouse') return;
    if (!target.closest('[role=img]')) return release();
    // Each touch gesture would measure the page again for every move.
    event.stopPropagation();

    const isDragging = draggedFrom.current !== null;
    if (type === 'pointerup' && isDragging) (pick ?? redraw)();
    else if (pick || !isDragging) point(placeOf(event));
    else {
      release();
      pan(draggedFrom.current - clientX);
    }
    const presses = type === 'pointerdown' && button === 0;
    if (presses) target.setPointerCapture(pointerId);
    // A drag ends with a redraw of its own.
    if (presses && !pick) clearTimeout(wheelRest.current);
    draggedFrom.current = presses || (isDragging && buttons > 0) ? clientX : null;
  });

  // React's own wheel listener is passive, so it could not stop the page from scrolling.
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    ref.current.addEventListener('wheel', (event) => onWheel(event), options);
    for (const type of ['pointerdown', 'pointermove', 'pointerup']) {
      ref.current.addEventListener(type, (event) => onPointer(event), options);
    }
    ref.current.addEventListener('dblclick', () => reset(), options);
    return () => listening.abort();
  }, [ref, reset]);

  function onKeyDown(event) {
    if (!plot || event.ctrlKey || event.metaKey || event.altKey) return;
    const { plotWidth, time } = plot;
    const index = pointedIndex();
    const move = (direction) =>
      event.shiftKey || !isZoomed(live.get())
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
      Enter: pick,
      Escape: release,
    }[event.key];
    if (!action) return;
    event.preventDefault();
    action();
    redraw();
  }

  return {
    onKeyDown,
    onBlur: release,
    onPointerLeave: ({ pointerType }) => pointerType === 'mouse' && release(),
  };
}
