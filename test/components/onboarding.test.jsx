import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

test('onboarding saves the level and the currency, and opens the dashboard', async () => {
  renderRouter('./app');

  fireEvent.press(await screen.findByRole('radio', { name: /Advanced/ }));
  fireEvent.press(screen.getByRole('radio', { name: '€ EUR' }));
  fireEvent.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  await waitFor(async () =>
    expect(JSON.parse(await AsyncStorage.getItem('satlight:live:state:settings'))).toMatchObject({
      level: 'advanced',
      currency: 'EUR',
      onboarded: true,
    }),
  );
});
