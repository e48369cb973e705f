import { readNewsFeed } from '../newsFeed.js';

/** Stories of an outlet that is `bitcoinOnly` need not name Bitcoin to be kept. */
function outlet({ url, ...source }) {
  const { origin, pathname } = new URL(url);
  return {
    ...source,
    credit: `Headlines from ${source.name}`,
    origin,
    async stories(get) {
      const feed = readNewsFeed(await get(pathname));
      // Stories go under the feed's own title, unless that is known not to name its publisher.
      return feed.outlet === source.namelessTitle ? { ...feed, outlet: source.name } : feed;
    },
  };
}

export const outlets = [
  { id: 'coindesk', name: 'CoinDesk', url: 'https://www.coindesk.com/arc/outboundfeeds/rss' },
  {
    id: 'bitcoinmagazine',
    name: 'Bitcoin Magazine',
    url: 'https://bitcoinmagazine.com/feed',
    bitcoinOnly: true,
  },
  {
    id: 'cointelegraph',
    name: 'Cointelegraph',
    url: 'https://cointelegraph.com/rss/tag/bitcoin',
    bitcoinOnly: true,
  },
  { id: 'decrypt', name: 'Decrypt', url: 'https://decrypt.co/feed' },
  {
    id: 'sec',
    name: 'SEC',
    url: 'https://www.sec.gov/news/pressreleases.rss',
    namelessTitle: 'Press Releases',
  },
].map(outlet);
