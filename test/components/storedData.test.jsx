import AsyncStorage from '@react-native-async-storage/async-storage';

import { readBackup } from '@/store/backup';
import { openStore } from '@/store/openStore';
import { dataRestored } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';

import backup from '../fixtures/1.0/backup.json';
import rows from '../fixtures/1.0/state.json';

async function launch() {
  const { store } = await openStore();
  await store.dispatch(saveNow());
  return store;
}

async function update() {
  await AsyncStorage.multiSet(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));
  await launch();
}

async function restore() {
  const { dispatch, getState } = await launch();
  const { problem, states } = readBackup(JSON.stringify(backup), getState());
  expect(problem).toBeUndefined();
  dispatch(dataRestored(states));
  await dispatch(saveNow());
}

/** The state at the next launch, so that it has also been saved in today's formats. */
async function stateAfter(arrive) {
  await AsyncStorage.clear();
  await arrive();
  return (await launch()).getState();
}

const columns = (records, names) =>
  records.map((record) => names.split(' ').map((name) => record[name]));

describe.each([
  ['the saved state', update],
  ['the backup', restore],
])('%s of release 1.0', (_, arrive) => {
  test('has every transaction and plan', async () => {
    const { ledger, plans } = await stateAfter(arrive);
    const [ended, running] = plans.items;

    expect(
      columns(ledger.transactions, 'type date sats price fee currency dcaPlanId note'),
    ).toEqual([
      ['buy', '2021-03-04', 25_000_000, 48_000, 12.5, 'USD', null, 'First buy, after the "bonus"'],
      ['buy', '2023-06-30', 3_141_592, 25_250.4, 1.5, 'EUR', null, '=Für Zoë ₿ 🎁'],
      ['buy', '2024-02-29', 37, 0, 0, 'USD', null, ''],
      ['buy', '2024-09-06', 2_500_000, 53_600.123456, 8.04, 'USD', null, ''],
      ['sell', '2025-01-21', 5_000_000, 102_000, 6.08, 'USD', null, ''],
      ['buy', '2027-01-01', 16_000, 62_500, 0, 'USD', ended.id, ''],
      ['buy', '2027-01-02', 40_000, 62_500, 0.25, 'USD', running.id, ''],
    ]);
    expect(columns(plans.items, 'dailyUsd startDate endDate pauses')).toEqual([
      [10, '2027-01-01', '2027-01-01', []],
      [25, '2027-01-02', null, [{ from: '2027-01-03', resumed: '2027-01-05' }]],
    ]);
  });

  test('has both dashboards', async () => {
    const { chosenId, items } = (await stateAfter(arrive)).dashboards;
    const [overview, mornings] = items;

    expect([overview.name, mornings.name, chosenId]).toEqual([
      'Overview',
      'Mornings ☕',
      mornings.id,
    ]);
    expect(columns(overview.widgets, 'type size')).toEqual([
      ['price', 'M'],
      ['portfolio', 'M'],
      ['halving', 'S'],
    ]);
    expect(columns(mornings.widgets, 'type size config')).toEqual([
      ['comparison', 'Full', {}],
      ['news', 'M', { tags: ['Mining'] }],
    ]);
  });

  test('has a pass, a quiz and a lesson left part-way, and the settings', async () => {
    const { progress, settings } = await stateAfter(arrive);

    expect(progress).toMatchObject({
      lastLessonId: 'a-chain-of-blocks',
      activity: { days: { '2027-01-05': 6, '2027-01-06': 3 } },
      lessons: {
        'a-chain-of-blocks': { position: 0.4186046511627907, attempt: null },
        'money-without-a-bank': {
          quizScore: 80,
          passedOnAttempt: 1,
          cards: {
            inventor: { due: '2027-01-08' },
            'trade-off': { due: '2027-01-06', missed: true },
          },
        },
        'counting-in-sats': {
          completedAt: null,
          attempt: { score: null, answers: [{ right: true }, { right: false }] },
        },
      },
    });
    expect(settings).toMatchObject({
      level: 'intermediate',
      currency: 'EUR',
      theme: 'dark',
      amountsHidden: true,
    });
  });
});

test('the saved state of release 1.0 also has what a backup leaves out', async () => {
  const { chat, chart, news, entitlement, account } = await stateAfter(update);

  expect(chat).toMatchObject({
    usage: { date: '2027-01-07', chatCount: 2 },
    messages: [
      { role: 'user', text: 'When is the next halving?' },
      { role: 'assistant', status: 'done', figures: [{ label: 'Next halving' }] },
      { role: 'user', text: 'How is my portfolio doing?' },
      { role: 'assistant', status: 'done', portfolioCard: true },
    ],
  });
  expect(chart).toMatchObject({
    range: '1M',
    log: true,
    overlays: ['ema20', 'ema50', 'events', 'rsi'],
  });
  expect(news.read).toEqual(['0b54480de7e080a9', '1cc5590129edf7e5']);
  expect(entitlement).toMatchObject({
    premium: true,
    expiresAt: '2028-01-07T04:57:26.017Z',
    purchase: { receipt: 'fake-receipt-cb301aca-f51a-4c31-91f1-3efe62279f1b' },
  });
  expect(account).toMatchObject({ signedInAs: 'ada@example.com', pushOn: true });
});

test('a row of release 1.0 loses no field while its format stays the same', async () => {
  await stateAfter(update);
  for (const [key, row] of Object.entries(rows)) {
    const saved = JSON.parse(await AsyncStorage.getItem(key));
    expect(saved._persist.version).toBeGreaterThanOrEqual(1);
    if (saved._persist.version === 1) expect(saved).toMatchObject(row);
  }
});
