import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/Touchable';

test('on a phone, a double tap presses one control twice but never a second control', () => {
  const pressed = [];
  render(
    <>
      <Touchable label="Next" onPress={() => pressed.push('Next')} />
      <Touchable label="Buy" onPress={() => pressed.push('Buy')} />
    </>,
  );
  const tap = (label, timestamp, pageY = 700) =>
    fireEvent.press(screen.getByLabelText(label), { nativeEvent: { timestamp, pageX: 50, pageY } });

  tap('Next', 0);
  tap('Next', 150);
  tap('Buy', 300);
  expect(pressed).toEqual(['Next', 'Next']);

  tap('Next', 400, 100);
  tap('Buy', 900, 100);
  expect(pressed).toEqual(['Next', 'Next', 'Next', 'Buy']);
});
