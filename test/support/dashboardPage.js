import { toRecords } from '../../src/domain/dashboards/records.js';
import { portfolioOn } from './portfolioPage.js';

export const WIDGET_TITLES = {
  price: 'Price ticker',
  sentiment: 'Sentiment gauge',
  halving: 'Halving countdown',
  etf: 'ETF summary',
  news: 'News feed',
  portfolio: 'Portfolio value',
  comparison: 'Comparison',
  learn: 'Learning',
  fees: 'Network fees',
  cycle: 'Market cycle',
  brief: 'Your brief',
  converter: 'Sats converter',
  candles: 'Candles',
};

// A set that does not grow, for what counts widgets or is compared between releases.
const BASIC_TYPES = ['price', 'sentiment', 'halving', 'etf', 'news', 'portfolio', 'comparison'];

const sized = (types) => (size) => types.map((type) => `${type} ${size}`);

export const everyType = sized(Object.keys(WIDGET_TITLES));
export const basicTypes = sized(BASIC_TYPES);

export const TWENTY_WIDGETS = ['M', 'S', 'Full'].flatMap(basicTypes).slice(0, 20);

/** The saved row for `{ Overview: ['price M', 'news S'] }`. A dashboard's name is also its id. */
export function savedDashboards(layouts, chosenId = Object.keys(layouts)[0]) {
  const items = Object.entries(layouts).map(([name, widgets]) => ({
    id: name,
    name,
    createdAt: '2025-01-01T00:00:00.000Z',
    widgets: widgets.map((words, place) => {
      const [type, size] = words.split(' ');
      return { id: `${name}-${place}`, type, size, config: {} };
    }),
  }));
  return toRecords({ items, chosenId });
}

/** What a user does and sees on the Dashboard. */
export function dashboardOn(page) {
  const app = portfolioOn(page);
  const widget = (type) => page.getByRole('group', { name: WIDGET_TITLES[type], exact: true });
  const pick = (type) =>
    page.getByRole('dialog').getByRole('button', { name: WIDGET_TITLES[type] }).click();

  return {
    ...app,
    widget,
    shows: (type, words) => widget(type).getByText(words).first().waitFor(),
    pick,
    add: (type) => app.press('Add a widget').then(() => pick(type)),

    /** Waits until there are widgets, and none is still loading. */
    async loaded() {
      await page.getByRole('group').first().waitFor();
      await page
        .getByLabel(/^Loading/)
        .first()
        .waitFor({ state: 'detached' });
    },

    /** Waits until the dashboard holds exactly these types, in this order. */
    async holds(types) {
      const all = page.getByRole('group');
      for (const [place, type] of types.entries()) await all.nth(place).and(widget(type)).waitFor();
      await all.nth(types.length).waitFor({ state: 'detached' });
    },
  };
}
