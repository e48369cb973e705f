import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/Touchable';

let clock = 0;

/** What a run of taps presses. Each is `[label, ms since the one before, pageY]`. */
function pressedBy(...taps) {
  const pressed = [];
  render(
    <>
      <Touchable label="Pause" onPress={() => pressed.push('Pause')} />
      <Touchable label="Undo" onPress={() => pressed.push('Undo')} />
      <Touchable repeatable label="More" onPress={() => pressed.push('More')} />
    </>,
  );
  for (const [label, gap = 5000, pageY = 700] of taps) {
    const nativeEvent = { timestamp: (clock += gap), pageX: 50, pageY };
    fireEvent.press(screen.getByLabelText(label), { nativeEvent });
  }
  return pressed;
}

test('a double or triple tap is one press, whatever the later taps land on', () => {
  expect(pressedBy(['Pause'], ['Pause', 150], ['Pause', 350])).toEqual(['Pause']);
  expect(pressedBy(['Pause'], ['Undo', 350])).toEqual(['Pause']);
  expect(pressedBy(['Pause'], ['More', 150])).toEqual(['Pause']);
});

test('a later tap, a tap elsewhere and each tap of a stepper all count', () => {
  expect(pressedBy(['Pause'], ['Undo', 450])).toEqual(['Pause', 'Undo']);
  expect(pressedBy(['Pause'], ['Undo', 150, 100])).toEqual(['Pause', 'Undo']);
  expect(pressedBy(['More'], ['More', 150], ['More', 150])).toEqual(['More', 'More', 'More']);
});
