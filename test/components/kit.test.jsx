import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { Overlay, ScrollArea, Text } from '@/components/ui';

const box = (top, height) => ({
  getBoundingClientRect: () => ({ top, height, bottom: top + height }),
});

/** Opens the keyboard over an area that is left 300 high and is already scrolled by 50. */
function scrollsForFieldAt(top, { inside = true } = {}) {
  const ref = createRef();
  render(<ScrollArea ref={ref} />);
  const content = { ...box(50, 900), contains: () => inside };
  Object.assign(ref.current, box(100, 300), {
    getInnerViewRef: () => content,
    scrollTo: jest.fn(),
  });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(box(top, 50));

  const [, onKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;
  onKeyboardShown();
  return ref.current.scrollTo.mock.calls.flat();
}

test('only a field of its own that the keyboard hides makes an area scroll', () => {
  expect(scrollsForFieldAt(500)).toEqual([{ y: 248 }]);
  expect(scrollsForFieldAt(200)).toEqual([]);
  expect(scrollsForFieldAt(500, { inside: false })).toEqual([]);
});

test('on iOS, an overlay waits for the one that it replaces to go', async () => {
  const overlay = (name) => (
    <Overlay key={name} onClose={jest.fn()}>
      <Text>{name}</Text>
    </Overlay>
  );
  render(overlay('First'), { wrapper: View });
  expect(screen.getByText('First')).toBeOnTheScreen();

  screen.rerender(overlay('Second'));
  expect(screen.queryAllByText('Second')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});
