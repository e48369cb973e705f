import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { SANDBOX_KINDS } from '@satlight/core/schemas/figures';
import { Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Modal, Share } from 'react-native';

import { TUTOR_CARDS } from '@/components/learn/tutor';
import { clearOldExports } from '@/services/cachedFiles';
import { request } from '@/services/http';
import { openStore } from '@/store/openStore';
import { dataErased } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';
import { settingsChanged } from '@/store/slices/settings';

import { EXERCISES } from '../support/exercises';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('card') }));
jest.mock('@/services/http', () => ({
  ...jest.requireActual('@/services/http'),
  request: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const three = (item) => [item, item, item];
const coin = { label: 'A coin', text: '1 BTC' };
const notes = [{ at: 1, label: 'Here' }];

const DIAGRAMS = [
  { kind: 'flow', steps: three({ icon: 'key', label: 'Key' }) },
  { kind: 'timeline', events: three({ when: '2009', label: 'Start' }) },
  {
    kind: 'comparison',
    columns: ['A', 'B'],
    rows: three({ label: 'Cost', values: ['Low', 'High'] }),
  },
  { kind: 'bars', bars: three({ ...coin, value: -1 }) },
  { kind: 'split', parts: three({ ...coin, value: 1 }) },
  {
    kind: 'line',
    labels: ['Then', 'Now'],
    series: [{ name: 'Price', values: [1, 3, 2, 4] }],
    notes,
  },
  { kind: 'candles', candles: three([2, 4, 1, 3]), notes },
  { kind: 'transaction', inputs: [coin], outputs: three(coin) },
];

const LESSON = {
  id: 'keys',
  title: 'Keys',
  summary: 'What keys do.',
  topics: ['wallet'],
  minutes: 5,
  questionIds: ['spend'],
  figures: [
    ...DIAGRAMS.map((diagram) => ({ diagram: { ...diagram, caption: 'A diagram' } })),
    ...EXERCISES.map(({ exercise }) => ({ exercise })),
    ...SANDBOX_KINDS.map((kind) => ({ sandbox: { kind, caption: 'A sandbox' } })),
    { live: { kind: 'loss-calculator', caption: 'Try a fall.' } },
    { live: { kind: 'from-a-later-release', caption: 'Too new' } },
  ],
  quiz: [
    {
      id: 'spend',
      question: 'What spends?',
      options: ['A PIN', 'A key'],
      answer: 1,
      explanation: 'Keys sign.',
      whys: ['A PIN only unlocks.', null],
      topic: 'wallet',
    },
  ],
};
const body = LESSON.figures.map((_, index) => `Some words.\n\n![](figure:${index})`).join('\n\n');
const COURSE = {
  id: 'wallets',
  level: 'beginner',
  title: 'Wallets',
  summary: 'About wallets.',
  icon: 'wallet',
  premium: false,
  locked: false,
  lessons: [{ ...LESSON, body }],
};
const REPLIES = {
  courses: { items: [COURSE], at: '2026-01-01T00:00:00Z' },
  'courses/wallets': COURSE,
};

async function press(name, role = 'button', scope = screen) {
  const control = await scope.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function launch(initialUrl, overrides = {}) {
  request.mockImplementation(async (path, { schema }) => schema.parse(REPLIES[path]));
  const { store } = await openStore();
  store.dispatch(dataErased());
  store.dispatch(settingsChanged({ onboarded: true }));
  await store.dispatch(saveNow());
  renderRouter({ appDir: './app', overrides }, { initialUrl });
}

function figureWith(text) {
  let figure = screen.getByText(text);
  while (figure.props.role !== 'figure') figure = figure.parent;
  return within(figure);
}

test('a phone draws every kind of block, runs the sandboxes, speaks each exercise’s verdict, marks a quiz and shares the course', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await launch('/learn');

  await press('Start lesson');
  expect(await screen.findAllByText('A diagram')).toHaveLength(DIAGRAMS.length);
  for (const chart of screen.getAllByRole('img', { name: /goes from|opening at/ })) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 256, height: 208 } } });
    expect(chart.findAllByType('RNSVGPath')).not.toHaveLength(0);
  }
  fireEvent.changeText(screen.getByLabelText('Fall in %'), '80');
  expect(screen.getByText('+400%')).toBeOnTheScreen();
  expect(screen.queryByText('Too new')).toBeNull();
  expect(screen.getAllByText('A sandbox')).toHaveLength(SANDBOX_KINDS.length);

  fireEvent.changeText(screen.getByLabelText('Payment in block 2'), 'Ben pays Cleo 200');
  expect(screen.getAllByText('Broken')).toHaveLength(2);
  await press('Coin of 80,000 sats', 'checkbox');
  for (const [names, outcome] of [
    [['Sign and send'], 'Sent, for a fee of 705 sats'],
    [[/546 sats in/, 'Send'], 'The thief has your 50,000 sats'],
    [['Place the practice order'], 'Bought 1 BTC at $60,070'],
  ]) {
    for (const name of names) await press(name);
    expect(screen.getByText(outcome)).toBeOnTheScreen();
  }

  for (const { exercise, presses, verdict } of EXERCISES) {
    const figure = figureWith(exercise.prompt);
    for (const [role, name] of presses) await press(name, role, figure);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      `${verdict}. ${exercise.explanation}`,
      { queue: true },
    );
  }

  await press('Mark complete');
  await press('A key', 'radio');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  await press('See result');
  expect(screen.getByText('Full marks')).toBeOnTheScreen();
  await press('Finish the course');
  await press('Share card');
  const [card] = Paths.cache.list();
  expect(card.textSync()).toBe('card');
  expect(shareAsync).toHaveBeenCalledWith(card.uri, { mimeType: 'image/png' });
  await clearOldExports();
  expect(card.exists).toBe(false);
  await press('Share as text');
  expect(share).toHaveBeenCalledWith({
    message: 'I finished “Wallets” on Satlight: 1 lesson, with a quiz average of 100%.\n• Keys',
  });
});

test('the tutor’s cards fill themselves in, and a miss in its quiz becomes a mistake to review', async () => {
  const Tutor = () =>
    Object.entries(TUTOR_CARDS).map(([skill, Card]) => <Card key={skill} topic="wallet" />);
  await launch('/tutor', { tutor: Tutor });

  expect(await screen.findByText('Lesson 1 of Wallets · 5 min')).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing is waiting/)).toBeOnTheScreen();
  await press('A PIN', 'radio');

  expect(await screen.findByText('You picked: A PIN')).toBeOnTheScreen();
  expect(screen.getAllByText('A PIN only unlocks.')).toHaveLength(2);
  expect(screen.getByText('Review 1 question')).toBeOnTheScreen();
});

test('reminders are off until asked for, then fill a week, and go when turned off', async () => {
  const hours = async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ trigger }) =>
      new Date(trigger.date).getHours(),
    );
  await launch('/progress');
  await press('Set your daily goal');
  expect(await hours()).toEqual([]);

  jest.spyOn(Notifications, 'requestPermissionsAsync').mockResolvedValueOnce({ granted: false });
  await press(/Remind me/, 'switch');
  // A toast would lie under the sheet.
  within(screen.UNSAFE_getByType(Modal)).getByText(/^Reminders need notifications/);

  await press(/Remind me/, 'switch');
  await press(/^Reminder time/);
  const [picker] = DateTimePickerAndroid.open.mock.lastCall;
  await act(async () => picker.onValueChange({}, new Date(2026, 0, 1, 0, 0)));
  // Today's midnight has passed.
  expect(await hours()).toEqual([0, 0, 0, 0, 0, 0]);
  await press(/Remind me/, 'switch');
  expect(await hours()).toEqual([]);
});
