import AsyncStorage from '@react-native-async-storage/async-storage';

import { inLedgerOrder } from '@/domain/ledger/order';
import { readBackup, writeBackup } from '@/store/backup';
import { openStore } from '@/store/openStore';
import { dataErased, dataRestored } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';
import { drawingSaved } from '@/store/slices/drawings';
import { changeLedger } from '@/store/slices/ledger';
import { changePlans } from '@/store/slices/plans';
import { gainsChosen } from '@/store/slices/portfolio';
import { storySaved } from '@/store/slices/savedStories';
import { settingsChanged } from '@/store/slices/settings';

import { someStories } from '../support/newsPage';
import { buy, dailyPlan, manyTrades, sell } from '../support/trades';

const LEVEL = { id: 'level', kind: 'level', currency: 'EUR', price: 60_000 };
const CREATED_AT = '2025-06-02T10:00:00.000Z';
const PLAN = dailyPlan(25, '2025-03-01');
const TRADES = [buy(0.5, 60_000, { dcaPlanId: PLAN.id, note: '=Ünïcode ₿' }), sell(0.1, 70_000)];
const [STORY, OTHER_STORY] = someStories(2);

let store;
let backup;

beforeEach(async () => {
  await AsyncStorage.clear();
  ({ store } = await openStore());
  await store.dispatch(changePlans(() => [PLAN]));
  store.dispatch(settingsChanged({ currency: 'EUR', userId: 'first-account' }));
  store.dispatch(storySaved(STORY));
  store.dispatch(drawingSaved(LEVEL));
  store.dispatch(gainsChosen({ method: 'fifo' }));
  await store.dispatch(changeLedger({ put: TRADES }));
  backup = JSON.parse(writeBackup(store.getState(), CREATED_AT));
  store.dispatch(dataErased());
});

afterEach(() => store.dispatch(saveNow()));

const read = () => readBackup(JSON.stringify(backup), store.getState());

test('a backup holds eight parts and no account, and brings them back', () => {
  expect(Object.keys(backup.parts)).toEqual([
    'ledger',
    'plans',
    'dashboards',
    'progress',
    'settings',
    'savedStories',
    'drawings',
    'portfolio',
  ]);
  expect(JSON.stringify(backup)).not.toContain('first-account');

  store.dispatch(dataRestored(read().states));
  expect(store.getState()).toMatchObject({
    ledger: { transactions: TRADES },
    plans: { items: [PLAN] },
    savedStories: { items: [STORY] },
    drawings: { items: [LEVEL] },
    portfolio: { gains: { method: 'fifo' } },
    settings: { currency: 'EUR', lastBackupAt: CREATED_AT },
  });
});

test('a backup from before stories could be saved leaves the saved ones alone', () => {
  delete backup.parts.savedStories;
  store.dispatch(storySaved(OTHER_STORY));
  expect(read().states.savedStories.items).toEqual([OTHER_STORY]);
});

test('an edited backup grants neither premium nor an account', () => {
  backup.parts.entitlement = {
    version: 1,
    data: { premium: true, expiresAt: null, lastChecked: CREATED_AT },
  };
  backup.parts.settings.data.userId = 'someone';

  store.dispatch(dataRestored(read().states));
  expect(store.getState()).toMatchObject({
    entitlement: { premium: false },
    settings: { userId: null },
  });
});

test.each([
  ['lacks a part', /damaged/, ({ parts }) => delete parts.progress],
  [
    'has a fault in its last part',
    /damaged/,
    ({ parts }) => (parts.settings.data.level = 'wizard'),
  ],
  ['sells what it never bought', /damaged/, ({ parts }) => parts.ledger.data.transactions.shift()],
  ['is in a newer format', /newer/, (file) => (file.version += 1)],
  ['has a part in a newer format', /newer/, ({ parts }) => (parts.plans.version += 1)],
  ['was made with demo data', /demo/, (file) => (file.dataSpace = 'demo')],
])('a backup that %s is refused whole', (_, problem, spoil) => {
  spoil(backup);
  expect(read()).toEqual({ problem: expect.stringMatching(problem) });
});

test('10,000 transactions come back after a restart', async () => {
  const trades = manyTrades(10_000);
  await store.dispatch(changeLedger({ put: trades }));

  ({ store } = await openStore());
  expect(store.getState().ledger.transactions).toEqual(inLedgerOrder(trades));
});
