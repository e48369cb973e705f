kind: company
name: Canaan
ticker: CAN
region: North America
sector: Mining
origin: Canaan makes the Avalon mining machines and runs some of them itself. Its holding includes the coins that they have mined.
balances:
  - { date: 2025-08-15, btc: 1511, basis: observed, source: Bitbo }
  - { date: 2025-09-10, btc: 1547, basis: observed, source: Bitbo }
  - { date: 2025-10-31, btc: 1582, basis: observed, source: Bitbo }
  - { date: 2025-11-20, btc: 1610, basis: observed, source: Bitbo }
  - { date: 2026-01-23, btc: 1750, basis: observed, source: Bitbo }
  - { date: 2026-04-15, btc: 1793, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 1826, basis: observed, source: CoinGecko }
