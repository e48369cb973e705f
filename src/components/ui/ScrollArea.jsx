import { createContext, use, useCallback, useImperativeHandle, useRef } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { layout } from '@/theme/tokens';

// Enough to show a field's error, above the button that rides on the keyboard.
const ROOM_UNDER_CARET = 140;

const RevealContext = createContext(() => {});

/** Gives `reveal(view)`, which scrolls just far enough to show a view, or a long one's top. */
export const useReveal = () => use(RevealContext);

const edgesOf = (view) =>
  new Promise((resolve) =>
    view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** A ScrollView that keeps the focused field in view. Its parent makes room for the keyboard. */
export function ScrollArea({ ref, ...props }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current, []);

  const reveal = useCallback(async (view) => {
    const views = [
      scroller.current?.getNativeScrollRef(),
      scroller.current?.getInnerViewRef(),
      view,
    ];
    const [frame, content, wanted] = await Promise.all(views.map(edgesOf));
    const hiddenBelow = Math.max(0, wanted.bottom + layout.gap - frame.bottom);
    const by = Math.min(hiddenBelow, wanted.top - layout.gap - frame.top);
    if (by !== 0) scroller.current?.scrollTo({ y: frame.top - content.top + by });
  }, []);

  return (
    <RevealContext value={reveal}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={ROOM_UNDER_CARET}
        extraKeyboardSpace={-useKeyboardHeight()}
        {...props}
      />
    </RevealContext>
  );
}
