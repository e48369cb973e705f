const small = (type) => ({ type, size: 'S' });
const medium = (type) => ({ type, size: 'M' });

/** Ready-made dashboards. Each fits the free plan. */
export const STARTERS = [
  {
    title: 'Newcomer',
    detail: 'The price, the mood, the halving and the news',
    icon: 'leaf',
    widgets: [medium('price'), small('sentiment'), small('halving'), medium('news')],
  },
  {
    title: 'Holder',
    detail: 'Your portfolio, with the price and the long view',
    icon: 'wallet',
    widgets: [
      medium('price'),
      medium('brief'),
      medium('portfolio'),
      small('halving'),
      small('etf'),
      medium('news'),
    ],
  },
  {
    title: 'Trader',
    detail: 'Candles, sentiment, ETF flows and market news',
    icon: 'trending-up',
    widgets: [
      medium('price'),
      medium('brief'),
      medium('candles'),
      small('sentiment'),
      small('etf'),
      { ...medium('news'), config: { tags: ['Markets'] } },
    ],
  },
];
