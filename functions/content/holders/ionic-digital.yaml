kind: company
name: Ionic Digital
ticker: IOND
region: North America
sector: Mining
balances:
  - { date: 2026-10-01, btc: 2882, basis: observed, source: CoinGecko }
