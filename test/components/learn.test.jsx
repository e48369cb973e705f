import * as Haptics from 'expo-haptics';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { request } from '@/services/http';
import { openStore } from '@/store/openStore';
import { saveNow } from '@/store/saving';
import { settingsChanged } from '@/store/slices/settings';

jest.mock('@/services/http', () => ({ request: jest.fn() }));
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
  topics: [],
  minutes: 5,
  questionIds: ['spend'],
  figures: [
    ...DIAGRAMS.map((diagram) => ({ diagram: { ...diagram, caption: 'A diagram' } })),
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

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('a phone draws every kind of diagram, marks a quiz with a haptic and shares the course', async () => {
  request.mockImplementation(async (path, { schema }) => schema.parse(REPLIES[path]));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { store } = await openStore();
  store.dispatch(settingsChanged({ onboarded: true }));
  await store.dispatch(saveNow());
  renderRouter('./app', { initialUrl: '/learn' });

  await press('Start lesson');
  expect(await screen.findAllByText('A diagram')).toHaveLength(DIAGRAMS.length);
  for (const chart of screen.getAllByRole('img', { name: /goes from|opening at/ })) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 256, height: 208 } } });
    expect(chart.findAllByType('RNSVGPath')).not.toHaveLength(0);
  }
  fireEvent.changeText(screen.getByLabelText('Fall in %'), '80');
  expect(screen.getByText('+400%')).toBeOnTheScreen();
  expect(screen.queryByText('Too new')).toBeNull();

  await press('Mark complete');
  await press('A key', 'radio');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  await press('See result');
  await press('Finish the course');
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    message: 'I finished “Wallets” on Satlight: 1 lesson, with a quiz average of 100%.\n• Keys',
  });
});
