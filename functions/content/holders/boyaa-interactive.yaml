kind: company
name: Boyaa Interactive
ticker: 434.HK
region: Asia
sector: Media and games
balances:
  - { date: 2026-10-01, btc: 4091, basis: observed, source: CoinGecko }
