kind: company
name: Trump Media & Technology Group
aliases: [Trump Media]
ticker: DJT
region: North America
sector: Media and games
balances:
  - { date: 2026-10-01, btc: 9542.16, basis: observed, source: CoinGecko }
