import { useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

// Enough to show a field's error as well.
const ROOM_UNDER_FIELD = 48;

function revealFocusedField(scroller) {
  const field = TextInput.State.currentlyFocusedInput();
  const content = scroller.getInnerViewRef();
  if (!field || !content.contains(field)) return;

  const fieldEnd = field.getBoundingClientRect().bottom + ROOM_UNDER_FIELD;
  const frame = scroller.getBoundingClientRect();
  if (fieldEnd <= frame.bottom) return;
  scroller.scrollTo({ y: fieldEnd - content.getBoundingClientRect().top - frame.height });
}

/** A ScrollView that keeps the focused field in view when the keyboard shortens it. */
export function ScrollArea({ ref, ...props }) {
  const scroller = useRef(null);
  useImperativeHandle(ref, () => scroller.current, []);

  useEffect(() => {
    const reveal = () => revealFocusedField(scroller.current);
    const subscription = KeyboardEvents.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, []);

  return <ScrollView ref={scroller} {...props} />;
}
