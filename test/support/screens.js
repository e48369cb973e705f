import { DAY_MS, utcDate } from '@satlight/core/time';

import { ROUTES } from '../components/support/routes.js';
import { savedThread } from './assistantPage.js';
import { everyType, savedDashboards } from './dashboardPage.js';
import { havingTaken, lessonsIn } from './learnPage.js';
import { buy, ledgerOf, sell } from './trades.js';

// A browser opens a story in a new tab, where a phone has a reader.
const ON_THE_WEB = { 'news/[id]': { shows: /^Read on / } };

const DEEPEST_STACK = 3;

const daysAgo = (days) => utcDate(Date.now() - days * DAY_MS);

const everyWidgetAt = (size) => savedDashboards({ Overview: ['price Full', ...everyType(size)] });

/** A subscriber's saved slices, with which each screen shows what the route list says. */
export const LIVED_IN = {
  chart: { overlays: ['ema20', 'ema50', 'rsi', 'macd', 'events'] },
  chat: savedThread(2),
  dashboards: everyWidgetAt('M'),
  plans: {
    items: [{ id: 'plan', dailyUsd: 10, startDate: daysAgo(20), endDate: null, pauses: [] }],
  },
  ledger: ledgerOf(
    buy(0.5, 40_000, { date: daysAgo(400), currency: 'EUR' }),
    sell(0.1, 60_000, { date: daysAgo(90) }),
    buy(0.001, 50_000, { date: daysAgo(3), dcaPlanId: 'plan', place: 'Trezor' }),
  ),
  ...havingTaken(lessonsIn('bitcoin-basics'), { right: 4, at: daysAgo(30) }),
};

export const WITH_SMALL_WIDGETS = { ...LIVED_IN, dashboards: everyWidgetAt('S') };

/** For a walk through many screens, most of which lead back to the dashboard. */
export const WITHOUT_WIDGETS = { ...LIVED_IN, dashboards: null };

/** Every route in app/, each with the `path` that opens it in a browser. */
export async function listScreens(backend) {
  const story = (await backend.get('news')).body.items.find(({ pinned }) => !pinned);
  return Object.entries(ROUTES).map(([file, route]) => {
    const { url = `/${file.replace(/^\(tabs\)\/|\/index$/, '')}` } = route;
    return { ...route, ...ON_THE_WEB[file], file, path: url.replace('LATEST', story.id) };
  });
}

/** In an app that has started, opens `path` with no screen beneath it, as a link from outside does. */
export const followLink = (page, path) =>
  page.evaluate(async (url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    // By the next frame, the last screen has gone.
    await new Promise(requestAnimationFrame);
  }, path);

/** Waits until a screen has its data, and its chart if it draws one. */
export async function screenLoaded(page, { shows, chart }) {
  const visible = (locator) => locator.filter({ visible: true }).first();
  await visible(page.getByText(shows)).waitFor();
  if (chart) await visible(page.getByLabel(chart)).waitFor();
  await visible(page.getByLabel(/^Loading /)).waitFor({ state: 'detached' });
}

/** Takes each screen's own way out until the tabs show. */
export async function leaveToTabs(page) {
  const tab = page.getByRole('tab', { name: 'Dashboard' });
  const wayOut = page.getByRole('button', { name: /^(Back|Close|Go to the dashboard)$/ }).first();
  for (let step = 0; step < DEEPEST_STACK; step++) {
    await tab.or(wayOut).first().waitFor();
    if (await tab.isVisible()) return;
    const from = page.url();
    await wayOut.click();
    await page.waitForURL(({ href }) => href !== from);
  }
  await tab.waitFor();
}
