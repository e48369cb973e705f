kind: company
name: Galaxy Digital
aliases: [Galaxy]
ticker: GLXY
region: North America
sector: Financial services
balances:
  - { date: 2026-10-01, btc: 25723, basis: observed, source: CoinGecko }
