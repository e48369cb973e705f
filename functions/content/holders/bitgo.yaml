kind: company
name: BitGo
ticker: BTGO
region: North America
sector: Financial services
balances:
  - { date: 2026-10-01, btc: 3854, basis: observed, source: CoinGecko }
