import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';

import { readFile } from '@/domain/csv/readFile';
import { readBackup } from '@/store/backup';
import { openStore } from '@/store/openStore';
import { dataRestored } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';
import { savedSlices } from '@/store/slices';

const RELEASES = ['1.0', '1.1'];

const fixture = (release, name) => jest.requireActual(`../fixtures/${release}/${name}.json`);

async function launch() {
  const { store } = await openStore();
  await store.dispatch(saveNow());
  return store;
}

async function update(release, rows = fixture(release, 'state')) {
  const textOf = (row) => (typeof row === 'string' ? row : JSON.stringify(row));
  await AsyncStorage.multiSet(Object.entries(rows).map(([key, row]) => [key, textOf(row)]));
  await launch();
}

async function restore(release) {
  const { dispatch, getState } = await launch();
  const { problem, states } = readBackup(JSON.stringify(fixture(release, 'backup')), getState());
  expect(problem).toBeUndefined();
  dispatch(dataRestored(states));
  await dispatch(saveNow());
}

/** The state at the next launch, so that it has also been saved in today's formats. */
async function stateAfter(arrive, ...from) {
  await AsyncStorage.clear();
  await arrive(...from);
  return (await launch()).getState();
}

const columns = (records, names) =>
  records.map((record) => names.split(' ').map((name) => record[name]));

const ARRIVALS = [
  ['the saved state', update],
  ['the backup', restore],
];

describe.each(ARRIVALS)('%s of release 1.0', (_, arrive) => {
  test('has every transaction and plan', async () => {
    const { ledger, plans } = await stateAfter(arrive, '1.0');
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
    const { chosenId, items } = (await stateAfter(arrive, '1.0')).dashboards;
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
    const { progress, settings } = await stateAfter(arrive, '1.0');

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
  const { chat, chart, news, entitlement, account } = await stateAfter(update, '1.0');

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

describe.each(ARRIVALS)('%s of release 1.1', (_, arrive) => {
  test('has every kind of transaction, place and plan', async () => {
    const { ledger, plans, portfolio } = await stateAfter(arrive, '1.1');

    expect(
      columns(ledger.transactions, 'type sats feeSats price label place toPlace half'),
    ).toEqual([
      ['buy', 1_000_000, 0, 60_000, null, null, null, null],
      ['buy', 5_000_000, 0, 60_000, null, 'Strike', null, null],
      ['transfer', 2_000_000, 10_000, null, null, 'Strike', 'Sparrow', null],
      ['transfer', 70_000, 0, null, null, null, 'Sparrow', 'deposit'],
      ['transfer', 1_000_000, 0, null, null, 'Strike', 'My wallet', 'withdrawal'],
      ['spend', 50_000, 2000, null, null, 'Sparrow', null, 'withdrawal'],
      ['buy', 1_000_000, 0, 90_000, null, 'Kraken', null, null],
      ['buy', 25_000_000, 0, 25_250.123456, null, 'Trezor', null, null],
      ['receive', 100_000, 0, null, 'pay', 'Trezor', null, null],
      ['swapIn', 2_000_000, 0, 84_000, 'ETH', 'Trezor', null, null],
      ['swapOut', 1_000_000, 0, 96_000, 'SOL', 'Trezor', null, null],
      ['sell', 5_000_000, 0, 104_000, null, 'Trezor', null, null],
      ['give', 200_000, 300, null, null, 'Trezor', null, null],
      ['lose', 300_000, 0, null, null, 'Trezor', null, null],
      ['fee', 1500, 0, null, null, 'Trezor', null, null],
      ['buy', 200_000, 0, 50_000, null, null, null, null],
    ]);
    expect(ledger.transactions[2]).toMatchObject({
      time: '09:00:00',
      note: 'Savings',
      refs: ['9tadcqbe3', '6fxchqpwh'],
      pair: [2_010_000, 10_000, '2024-05-01', '10:00:00'],
    });
    expect(ledger.places).toContainEqual({ name: 'Kraken', kind: 'tradesOnly' });
    expect(columns(plans.items, 'amount currency every')).toEqual([
      [100, 'EUR', 'week'],
      [600, 'USD', 'month'],
    ]);
    expect(portfolio).toMatchObject({
      gains: { method: 'fifo', perPlace: true, yearStart: '07-01', currency: 'USD' },
      mappings: [{ roles: ['date', 'kind', 'amount', 'price', 'fee'] }],
    });
  });

  test('has the widgets, chart lines, saved story and progress', async () => {
    const { dashboards, drawings, savedStories, progress } = await stateAfter(arrive, '1.1');

    expect(dashboards.items.map(({ widgets }) => widgets.length)).toEqual([13, 2]);
    expect(columns(drawings.items, 'kind currency')).toEqual([
      ['level', 'EUR'],
      ['trend', 'USD'],
    ]);
    expect(savedStories.items).toHaveLength(1);
    expect(progress).toMatchObject({
      goal: 12,
      pathId: 'given',
      lessons: {
        'money-without-a-bank': { quizScore: 80, exercisesDone: ['sort'] },
        'what-a-wallet-holds': { testedOut: true },
      },
    });
  });
});

test('a ledger that release 1.1 saved in pages opens whole', async () => {
  const { transactions } = (await stateAfter(update, '1.1', fixture('1.1', 'paged'))).ledger;
  expect(transactions).toHaveLength(17);
  expect(transactions.at(-1).note).toBe('Page after page. '.repeat(6000).trim());
});

describe.each(RELEASES)('while a format stays the same, release %s loses no field', (release) => {
  function expectKept(state, name, version, data) {
    const slice = savedSlices.find((each) => each.name === name);
    expect(slice.version).toBeGreaterThanOrEqual(version);
    if (slice.version === version) expect(slice.pack(state[name])).toMatchObject(data);
  }

  test('of a row', async () => {
    const state = await stateAfter(update, release);
    for (const [key, { _persist, ...data }] of Object.entries(fixture(release, 'state')))
      expectKept(state, key.split(':').at(-1), _persist.version, data);
  });

  test('of a backup', async () => {
    const state = await stateAfter(restore, release);
    const { settings, ...parts } = fixture(release, 'backup').parts;
    for (const [name, { version, data }] of Object.entries(parts))
      expectKept(state, name, version, data);
    // A restore sets the time of the last backup anew.
    const { lastBackupAt, ...chosen } = settings.data;
    expectKept(state, 'settings', settings.version, chosen);
  });

  test('of an export', async () => {
    const { ledger } = await stateAfter(update, release);
    const text = readFileSync(`test/fixtures/${release}/transactions.csv`, 'utf8');
    const { rows, skips } = readFile(text, { nowMs: Date.parse('2028'), newId: () => 'new' });
    expect([rows.map(({ transaction }) => transaction), skips]).toEqual([
      ledger.transactions.map((each) => ({ ...each, id: 'new' })),
      [],
    ]);
  });
});
