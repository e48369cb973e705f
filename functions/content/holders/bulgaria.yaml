kind: country
name: Bulgaria
region: Europe
sector: Government
logo: bg
balances:
  - { date: 2026-10-01, btc: 0, basis: observed, source: CoinGecko }
