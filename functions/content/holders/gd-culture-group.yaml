kind: company
name: GD Culture Group
ticker: GDC
region: Asia
sector: Media and games
balances:
  - { date: 2026-10-01, btc: 7500, basis: observed, source: CoinGecko }
