kind: company
name: CleanSpark
ticker: CLSK
region: North America
sector: Mining
origin: CleanSpark mines bitcoin at sites across the United States. Its holding is made of mined coins that it has not sold.
balances:
  - { date: 2025-08-15, btc: 12703, basis: observed, source: Bitbo }
  - { date: 2025-09-08, btc: 12827, basis: observed, source: Bitbo }
  - { date: 2025-10-31, btc: 13011, basis: observed, source: Bitbo }
  - { date: 2025-11-20, btc: 13033, basis: observed, source: Bitbo }
  - { date: 2026-01-23, btc: 13099, basis: observed, source: Bitbo }
  - { date: 2026-04-09, btc: 13561, basis: observed, source: Bitbo }
  - { date: 2026-05-07, btc: 13453, basis: observed, source: Bitbo }
  - { date: 2026-07-07, btc: 13470, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 13470, basis: observed, source: CoinGecko }
