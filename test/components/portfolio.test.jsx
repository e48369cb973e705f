import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { replay } from '@/domain/ledger/replay';
import { queryClient } from '@/services/queryClient';

import { buy, ledgerOf } from '../support/trades';

jest.mock('@/services/http', () => ({
  ...jest.requireActual('@/services/http'),
  request: () => new Promise(() => {}),
}));
jest.mock('@/domain/ledger/replay', () => {
  const actual = jest.requireActual('@/domain/ledger/replay');
  return { ...actual, replay: jest.fn(actual.replay) };
});

const SAVED = {
  settings: { level: 'beginner', currency: 'USD', theme: 'system', userId: null, onboarded: true },
  ledger: ledgerOf(buy(0.01, 60_000, { fee: 5 })),
};

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const tick = (priceUsd) =>
  act(() =>
    queryClient.setQueryData(['quote'], {
      priceUsd,
      change24hPct: 0,
      sources: ['Kraken'],
      at: new Date().toISOString(),
    }),
  );

beforeEach(async () => {
  await AsyncStorage.multiSet(
    Object.entries(SAVED).map(([name, row]) => [
      `satlight:live:state:${name}`,
      JSON.stringify({ ...row, _persist: { version: 1 } }),
    ]),
  );
  renderRouter('./app', { initialUrl: '/portfolio' });
  await screen.findByText('0.01 BTC');
});

test('a new price revalues the portfolio and replays nothing', async () => {
  expect(replay).toHaveBeenCalled();
  replay.mockClear();
  tick(70_000);
  await screen.findByText('$700.00');
  tick(71_000);
  await screen.findByText('$710.00');
  expect(replay).not.toHaveBeenCalled();
});

test('a late price stays out of a field that the user is about to type in', async () => {
  act(() => queryClient.removeQueries({ queryKey: ['quote'] }));
  await press('Add');
  await screen.findByText('Getting the price…');
  fireEvent(screen.getByLabelText('Price per BTC'), 'focus');
  tick(70_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByLabelText('Price per BTC')).toHaveDisplayValue('');
});

test('the system’s calendar opens on the day of the trade and gives back a local day', async () => {
  await press(/Bought 0.01 BTC/);
  await press('Date, Mar 1, 2025');
  const [picker] = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock
    .lastCall;
  expect(picker.value).toEqual(new Date(2025, 2, 1));

  await act(async () => picker.onValueChange({}, new Date(2025, 1, 14, 23, 59)));
  await press('Save');
  expect(await screen.findByText(/^Feb 14 ·/)).toBeOnTheScreen();
});

test('a weekly plan’s reminders fall on its buy days, and a pause cancels them', async () => {
  const scheduled = async () =>
    (await getAllScheduledNotificationsAsync()).map(({ trigger }) => new Date(trigger.date));
  await press(/^Daily plan/);
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Weekly' })));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Weekly amount'), '100'));
  await press('Save plan');
  const remind = await screen.findByRole('switch', { name: /Remind me/ });
  await act(async () => fireEvent.press(remind));

  await waitFor(async () => expect((await scheduled()).length).toBeGreaterThan(12));
  const moments = (await scheduled()).map((at) => `${at.getDay()} ${at.getHours()}`);
  expect(new Set(moments)).toEqual(new Set([`${new Date().getDay()} 9`]));
  if (Platform.OS === 'ios') {
    // The compact picker's popover would open under a sheet, where the study reminder is set.
    await press(/^Reminder time/);
    expect(DateTimePicker.mock.lastCall[0].display).toBe('spinner');
    await press('Done');
  }
  await press('Pause');
  await waitFor(async () => expect(await scheduled()).toEqual([]));
});
