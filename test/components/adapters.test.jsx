import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AlertCard } from '@/components/alerts/AlertCard';
import { deviceRequest } from '@/services/identity';
import { openStore } from '@/store/openStore';
import { saveNow } from '@/store/saving';
import { settingsChanged } from '@/store/slices/settings';
import { buyPlan, restorePurchase } from '@/workflows/premium';

import RootLayout from '../../app/_layout';

jest.mock('@/services/identity', () => ({
  ...jest.requireActual('@/services/identity'),
  currentUser: async () => null,
  isKnownToServer: async () => true,
  deviceRequest: jest.fn(),
}));
jest.mock('@/services/billingAdapter', () => {
  const hang = () => new Promise(() => {});
  return { billingAdapter: { getPlans: hang, purchase: hang, restore: hang } };
});

const ALERT = { kind: 'price', direction: 'below', price: 62_000, currency: 'USD' };

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a card sets its alert on a tap, and with no push the open app shows it once', async () => {
  const server = { items: [], inbox: [], sendsPush: false };
  deviceRequest.mockImplementation(async (_path, { body }) => {
    if (body) server.items = [...server.items, { ...body, status: 'watching' }];
    return { ...server };
  });
  const { store } = await openStore();
  store.dispatch(settingsChanged({ onboarded: true }));
  await store.dispatch(saveNow());
  renderRouter({ _layout: RootLayout, index: () => <AlertCard alert={ALERT} /> });

  await screen.findByText('Bitcoin falls below $62,000');
  expect(server.items).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Set alert' }));
  await screen.findByText('Alert set · Once');
  expect(server.items).toMatchObject([ALERT]);

  server.inbox = [{ id: 'first', alert: ALERT, value: 61_500 }];
  await wait(16_000);
  expect(screen.getByText('Bitcoin went below $62,000')).toBeOnTheScreen();
  await wait(15_000);
  expect(screen.queryByText('Bitcoin went below $62,000')).toBeNull();
});

test('a store that hangs is said to be out of reach after 10 seconds', async () => {
  jest.useRealTimers();
  const { store } = await openStore();
  jest.useFakeTimers();
  const outcomes = Promise.all(
    [buyPlan('yearly'), restorePurchase()].map((task) => store.dispatch(task)),
  );
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcomes).toEqual(['storeUnreachable', 'storeUnreachable']);
});
