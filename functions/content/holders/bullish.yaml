kind: company
name: Bullish
ticker: BLSH
region: North America
sector: Financial services
balances:
  - { date: 2026-10-01, btc: 23300, basis: observed, source: CoinGecko }
