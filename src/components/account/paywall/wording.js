import { TIERS } from '@satlight/core/tiers';

const { free, premium } = TIERS;

/** For a key of the tiers table, its row's `title` and what to say to a user who met it. */
export const LIMITS = [
  {
    key: 'messagesPerDay',
    title: 'Assistant messages a day',
    met: `You’ve used today’s ${free.messagesPerDay} free messages. They come back at midnight.`,
  },
  {
    key: 'alerts',
    title: 'Alerts',
    met: `The free plan has ${free.alerts} alerts at a time. Premium has ${premium.alerts}.`,
  },
  {
    key: 'dashboards',
    title: 'Dashboards',
    met: `The free plan has ${free.dashboards} dashboard. With Premium, make as many as you like.`,
  },
  {
    key: 'widgetsPerDashboard',
    title: 'Widgets on each',
    met: `A free dashboard holds ${free.widgetsPerDashboard} widgets. With Premium it holds ${premium.widgetsPerDashboard}.`,
  },
  {
    key: 'comparisonAssets',
    title: 'Comparison assets',
    met: `The free plan compares Bitcoin with ${free.comparisonAssets} asset at a time. Premium draws ${premium.comparisonAssets} together.`,
  },
  {
    key: 'comparisonWidget',
    title: 'Comparison widget',
    met: 'The comparison widget is part of Premium.',
  },
];

/** As LIMITS, for what needs a `detail` to say what it is. */
export const FEATURES = [
  {
    key: 'advancedCourses',
    icon: 'school',
    title: 'Advanced courses',
    detail: 'On-chain analytics, mining and the inside of the protocol',
    met: 'Advanced courses are part of Premium. Beginner and intermediate ones are free.',
  },
  {
    key: 'gainsReport',
    icon: 'receipt',
    title: 'Itemised gains report',
    detail: 'The cost and gain of every sale, with a CSV file for your accountant',
    met: 'The year’s totals are free. Premium lists each disposal and lot, and exports them.',
  },
  {
    key: 'cycleHistory',
    icon: 'sync',
    title: 'Cycle histories',
    detail: 'Falls from the high, the 200-week average, MVRV and monthly returns',
    met: 'Cycle histories are part of Premium. Today’s readings and the halving chart are free.',
  },
  {
    key: 'holderHistory',
    icon: 'earth',
    title: 'Holdings history',
    detail: 'Dated balances and their sources, from Strategy to the United States',
    met: 'Holdings history is part of Premium. Each holder’s latest balance is free.',
  },
];

const PITCH = `Every course, the history behind the figures and ${premium.messagesPerDay} messages a day.`;

/** The Paywall's first words. `reason` is the key of what the user just tried, if anything. */
export const leadFor = (reason) =>
  [...LIMITS, ...FEATURES].find(({ key }) => key === reason)?.met ?? PITCH;

/** What to say when a purchase or a restore ends short of premium. A cancel needs no words. */
export const OUTCOMES = {
  failed: {
    icon: 'alert-circle',
    tone: 'down',
    message:
      'The purchase didn’t go through. Check your payment method in the store and try again.',
  },
  refused: {
    icon: 'alert-circle',
    tone: 'down',
    message:
      'The store didn’t confirm this purchase. Try Restore purchases, or ask the store for a refund if you were charged.',
  },
  storeUnreachable: {
    icon: 'cloud-offline',
    tone: 'down',
    message: 'The store couldn’t be reached. Check your connection and try again.',
  },
  unconfirmed: {
    icon: 'time',
    message: 'Your purchase is saved. Premium will unlock as soon as Satlight can confirm it.',
  },
  awaitingApproval: {
    icon: 'time',
    message: 'The payment is waiting for approval. Premium will unlock once it goes through.',
  },
  nothingToRestore: {
    icon: 'information-circle',
    message:
      'This store account has no active subscription. If you subscribed elsewhere, sign in from Settings.',
  },
};
