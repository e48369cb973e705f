import { useEffect, useRef } from 'react';

/**
 * After `onAdded()`, scrolls to the new widget at the page's end. The page may grow only once that
 * has been measured, so `scrollProps` follow it there, unless the user has moved on.
 */
export function useScrollToAdded(scroller, widgets, editing) {
  const phase = useRef('idle');
  const stop = () => (phase.current = 'idle');

  useEffect(() => {
    phase.current = phase.current === 'added' ? 'following' : 'idle';
    if (phase.current === 'following') scroller.current.scrollToEnd();
  }, [scroller, widgets, editing]);

  return {
    onAdded: () => (phase.current = 'added'),
    scrollProps: {
      onScrollBeginDrag: stop,
      onContentSizeChange() {
        if (phase.current !== 'following') return;
        stop();
        scroller.current.scrollToEnd();
      },
    },
  };
}
