kind: company
name: DDC Enterprise
ticker: DDC
region: North America
sector: Consumer
balances:
  - { date: 2026-10-01, btc: 2899, basis: observed, source: CoinGecko }
