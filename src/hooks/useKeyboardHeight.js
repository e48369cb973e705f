import { useKeyboardState } from 'react-native-keyboard-controller';

/** How much of the screen the keyboard covers: 0 while it is closed, and in a browser. */
export const useKeyboardHeight = () =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
