kind: company
name: American Bitcoin
ticker: ABTC
region: North America
sector: Mining
balances:
  - { date: 2026-10-01, btc: 7500, basis: observed, source: CoinGecko }
