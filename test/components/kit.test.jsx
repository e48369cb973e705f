import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet, SheetGuard } from '@/components/ui/Sheet';

jest.mock('@expo/vector-icons/Ionicons', () => () => null);

const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 50, bottom: 30 }}>{children}</SafeAreaInsetsContext>
);

const librarySheet = () => screen.UNSAFE_getByType(BottomSheet.type).props;

test('a sheet that replaces another shows at once, and closes by its button or a drag', () => {
  const onClose = jest.fn();
  const sheet = (title) => <Sheet key={title} title={title} onClose={onClose} />;
  render(sheet('First'), { wrapper });
  screen.rerender(sheet('Second'));
  expect(screen.getByRole('heading')).toHaveTextContent('Second');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  act(() => librarySheet().onClose());
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('a sheet with unsaved typing asks before it closes', () => {
  const onClose = jest.fn();
  const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
  const sheet = (unsaved) => (
    <Sheet title="Name" onClose={onClose}>
      <SheetGuard unsaved={unsaved} />
    </Sheet>
  );
  render(sheet(true), { wrapper });

  press('Close');
  press('Keep editing');
  act(() => librarySheet().onClose());
  expect(onClose).not.toHaveBeenCalled();
  press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);

  screen.rerender(sheet(false));
  press('Close');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('a sheet stands on the keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  render(<Sheet title="Name" onClose={jest.fn()} />, { wrapper });
  expect(librarySheet().bottomInset).toBe(300);
});
