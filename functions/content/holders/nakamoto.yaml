kind: company
name: Nakamoto
ticker: NAKA
region: North America
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 4467, basis: observed, source: CoinGecko }
