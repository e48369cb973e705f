kind: company
name: Nakamoto
ticker: NAKA
region: North America
sector: Bitcoin treasury
origin: Nakamoto merged with the health care company KindlyMD in August 2025 and bought bitcoin with money raised from investors. It has since spent some of the coins on investments.
balances:
  - { date: 2025-08-20, btc: 5764.9, basis: observed, source: Bitbo }
  - {
      date: 2025-09-30,
      btc: 5398,
      basis: reported,
      source: 'https://github.com/Sashamine/dat-tracker-next/blob/c0c17e00/data/sec/naka/10q/10Q-2025-09-30.html',
    }
  - {
      date: 2025-12-31,
      btc: 5342,
      basis: reported,
      source: 'https://github.com/arvicco/mimir/blob/HEAD/docs/BTCO-DATA-SOURCES.md',
    }
  - { date: 2026-07-07, btc: 4467, basis: observed, source: BitcoinTreasuries }
  - { date: 2026-10-01, btc: 4467, basis: observed, source: CoinGecko }
