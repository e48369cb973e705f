kind: company
name: Twenty One Capital
ticker: XXI
region: North America
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 43514, basis: observed, source: CoinGecko }
