import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { clamp } from '@/domain/clamp';
import { lessonRead } from '@/store/slices/progress';

import { useLearningStep } from './useProgress';

const SAVE_AFTER_MS = 200;
const SCROLL_SLACK = 4;
const ROOM_ABOVE_PASSAGE = 72;

/**
 * Keeps the learner's place in a lesson, as a share of its length so that it survives a change of
 * width or text size. `scrollProps` go on the lesson's ScrollView. A view with `passageRef` is where
 * it opens instead.
 */
export function useReadingPlace(lesson) {
  const step = useLearningStep();
  const [position, setPosition] = useState(lesson.record?.position ?? 0);
  const scroller = useRef(null);
  const passageRef = useRef(null);
  const sizes = useRef({ content: 0, viewport: 0 });
  // The offset that was last restored, until the learner scrolls away from it.
  const restored = useRef(0);

  const save = useEffectEvent(() => step(lessonRead, { lesson, position }));
  useEffect(() => {
    const timer = setTimeout(save, SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [position]);

  // Live figures change the lesson's height as they load, so the place is restored each time.
  function measured(change) {
    const { content, viewport } = Object.assign(sizes.current, change);
    if (restored.current === null || !content || !viewport) return;
    const range = Math.max(content - viewport, 0);
    const restore = (offset) => {
      restored.current = clamp(offset, 0, range);
      scroller.current?.scrollTo({ y: restored.current, animated: false });
    };
    if (!passageRef.current) return restore(position * range);
    passageRef.current.measureLayout(scroller.current.getInnerViewRef(), (_x, y) =>
      restore(y - ROOM_ABOVE_PASSAGE),
    );
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const range = contentSize.height - layoutMeasurement.height;
    const unmoved =
      restored.current !== null && Math.abs(contentOffset.y - restored.current) < SCROLL_SLACK;
    if (range <= 0 || unmoved) return;
    restored.current = null;
    setPosition(contentOffset.y / range);
  }

  // An exercise grows as it is answered, which must not move the page under the finger.
  const stopRestoring = () => (restored.current = null);

  return {
    position,
    passageRef,
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 100,
      onScroll,
      onTouchStart: stopRestoring,
      onPointerDown: stopRestoring,
      onLayout: ({ nativeEvent }) => measured({ viewport: nativeEvent.layout.height }),
      onContentSizeChange: (_width, content) => measured({ content }),
    },
  };
}
