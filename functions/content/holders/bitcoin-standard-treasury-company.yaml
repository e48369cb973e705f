kind: company
name: Bitcoin Standard Treasury Company
ticker: CEPO
region: North America
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 30021, basis: observed, source: CoinGecko }
