kind: company
name: DeFi Technologies
ticker: DEFI.NE
region: North America
sector: Financial services
balances:
  - { date: 2026-10-01, btc: 2596.9563, basis: observed, source: CoinGecko }
