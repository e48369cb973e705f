kind: company
name: DeFi Technologies
ticker: DEFI.NE
region: North America
sector: Financial services
origin: This Canadian company issues exchange-traded crypto products through its subsidiary Valour. It began buying bitcoin for its own reserves in June 2024.
balances:
  - { date: 2026-10-01, btc: 2596.9563, basis: observed, source: CoinGecko }
