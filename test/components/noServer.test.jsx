import { renderRouter, screen } from 'expo-router/testing-library';

jest.mock('@/services/backend', () => ({ backend: { dataSpace: 'live' } }));

test('a build with no server names the missing setting', async () => {
  renderRouter('./app');
  expect(await screen.findByText(/^Set EXPO_PUBLIC_API_URL/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
