import { TIERS } from '@satlight/core/tiers';

const { free, premium } = TIERS;

/** For each limit of the tiers table, its row's `title` and what to say to a user who met it. */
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
  {
    key: 'advancedCourses',
    title: 'Advanced courses',
    met: 'Advanced courses are part of Premium. Beginner and intermediate ones are free.',
  },
  {
    key: 'cycleHistory',
    title: 'Cycle histories',
    met: 'Cycle histories are part of Premium. Today’s readings and the halving chart are free.',
  },
  {
    key: 'holderHistory',
    title: 'Holdings history',
    met: 'Holdings history is part of Premium. It shows how each holder’s bitcoin has changed.',
  },
  {
    key: 'gainsReport',
    title: 'Itemised gains report',
    met: 'The year’s totals are free. Premium lists each disposal and lot, and exports them.',
  },
];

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
