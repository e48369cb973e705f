import { Children, createContext, useContext, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Appear, IconButton } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

// The button covers words, so it waits until the end is this many screens away.
const NEAR_END = 0.5;
const FLOATING = { position: 'absolute', bottom: 8, right: 16 };

// The list puts its newest cell first, which is the order that Tab and screen readers would take.
// Reversing both the cells and their layout changes that order, and nothing that is seen.
const REVERSED = { flexGrow: 1, flexDirection: 'column-reverse' };

/** `{ id, ref }` of the message whose top should stay on the screen. */
export const AnchorContext = createContext(null);

function ToEndButton({ onPress }) {
  const { shadows } = useTheme();
  return (
    <Appear style={FLOATING}>
      <IconButton
        icon="arrow-down"
        label="Go to the end"
        tone="brand"
        style={{ boxShadow: shadows.floating }}
        onPress={onPress}
      />
    </Appear>
  );
}

/**
 * The thread's scroll view. A chat list sticks to its end, which would push the first sentence of
 * a long answer out of sight. This holds the anchor in view until the user takes over.
 */
export function AnchoredScroll({
  ref,
  onLayout,
  onContentSizeChange,
  onScroll,
  children,
  ...props
}) {
  const { id: anchorId, ref: anchor } = useContext(AnchorContext);
  const scroll = useRef(null);
  const height = useRef(0);
  const releasedId = useRef(null);
  const [atEnd, setAtEnd] = useState(true);
  useImperativeHandle(ref, () => scroll.current);

  function holdAnchor() {
    if (releasedId.current === anchorId || height.current === 0) return;
    // The list is upside down, so offsets run from the newest message.
    anchor.current?.measureLayout(scroll.current.getInnerViewRef(), (_x, y, _width, size) =>
      scroll.current?.scrollTo({ y: Math.max(0, y + size - height.current), animated: false }),
    );
  }

  const release = () => (releasedId.current = anchorId);

  function goToEnd() {
    release();
    scroll.current.scrollTo({ y: 0 });
  }

  return (
    <>
      <ScrollView
        {...props}
        ref={scroll}
        contentContainerStyle={REVERSED}
        onTouchMove={release}
        onScrollEndDrag={release}
        onWheel={release}
        onScroll={(event) => {
          onScroll(event);
          setAtEnd(event.nativeEvent.contentOffset.y <= NEAR_END * height.current);
        }}
        onLayout={(event) => {
          onLayout(event);
          height.current = event.nativeEvent.layout.height;
          holdAnchor();
        }}
        onContentSizeChange={(...size) => {
          onContentSizeChange(...size);
          holdAnchor();
        }}
      >
        {Children.toArray(children).reverse()}
      </ScrollView>
      {!atEnd && <ToEndButton onPress={goToEnd} />}
    </>
  );
}
