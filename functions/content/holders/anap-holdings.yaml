kind: company
name: Anap Holdings
ticker: 3189.T
region: Asia
sector: Consumer
origin: Anap is a Japanese fashion retailer. It began gathering bitcoin for its reserves in 2025.
balances:
  - { date: 2026-10-01, btc: 1431.9716, basis: observed, source: CoinGecko }
