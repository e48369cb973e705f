import AsyncStorage from '@react-native-async-storage/async-storage';
import { lessonsOf } from '@satlight/core/lessons';
import { coursesSchema } from '@satlight/core/schemas/courses';
import { TIERS } from '@satlight/core/tiers';
import { DAY_MS, utcDate } from '@satlight/core/time';

import { WIDGET_TYPES } from '@/components/dashboard/widgets';
import { SIZES } from '@/domain/dashboards/records';
import { NO_PROGRESS } from '@/domain/learn/progress';
import { request } from '@/services/http';
import { askQuestion } from '@/workflows/conversation';
import { openStore } from '@/store/openStore';
import { dataRestored } from '@/store/savedSlice';
import { saveNow } from '@/store/saving';
import { chartChanged } from '@/store/slices/chart';
import { dashboardActions } from '@/store/slices/dashboards';
import { entitlementChecked } from '@/store/slices/entitlement';
import { changeLedger } from '@/store/slices/ledger';
import { plansChanged } from '@/store/slices/plans';
import { settingsChanged } from '@/store/slices/settings';

import { takeQuiz } from '../../support/learner';
import { buy, dailyPlan, sell } from '../../support/trades';

const daysAgo = (days) => utcDate(Date.now() - days * DAY_MS);

const dashboardOf = (name, size, types = WIDGET_TYPES) => ({
  id: name,
  name,
  createdAt: new Date().toISOString(),
  widgets: types.map(({ id }) => ({ id: id + name, type: id, size, config: {} })),
});

async function firstCoursePassed() {
  const { items } = await request('courses', { schema: coursesSchema });
  const pass = (progress, lesson) => takeQuiz(progress, lesson, { right: 4, at: daysAgo(30) });
  return lessonsOf(items.slice(0, 1)).reduce(pass, NO_PROGRESS);
}

/** The saved rows of a subscriber with widgets, trades, a plan, a finished course and an answer. */
export async function livedInRows() {
  const { store } = await openStore();
  const dashboards = [
    dashboardOf('One widget', 'S', [{ id: 'price' }]),
    ...SIZES.map((size) => dashboardOf(`All ${size}`, size)),
  ];
  const plan = dailyPlan(10, daysAgo(20));
  const trades = [
    buy(0.5, 40_000, { id: 'first', date: daysAgo(400), currency: 'EUR' }),
    sell(0.1, 60_000, { date: daysAgo(90) }),
    buy(0.001, 50_000, { date: daysAgo(3), dcaPlanId: plan.id, place: 'Trezor' }),
  ];

  for (const action of [
    settingsChanged({ onboarded: true }),
    entitlementChecked({ premium: true, lastChecked: new Date().toISOString() }),
    chartChanged({ overlays: ['ema20', 'ema50', 'rsi', 'macd', 'events'] }),
    ...dashboards.map((dashboard) => dashboardActions.dashboardAdded({ dashboard })),
    plansChanged([plan]),
    changeLedger({ put: trades }),
    dataRestored({ progress: await firstCoursePassed() }),
    askQuestion({ text: 'When is the next halving?', limit: TIERS.premium.messagesPerDay }),
    saveNow(),
  ]) {
    await store.dispatch(action);
  }
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}
