import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

// Enough to show a field's error, above the button that rides on the keyboard.
const ROOM_UNDER_CARET = 140;

/** A ScrollView that keeps the focused field in view. Its parent makes room for the keyboard. */
export function ScrollArea(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_CARET}
      extraKeyboardSpace={-useKeyboardHeight()}
      {...props}
    />
  );
}
