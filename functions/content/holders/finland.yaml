kind: country
name: Finland
region: Europe
sector: Government
logo: fi
balances:
  - { date: 2026-10-01, btc: 90, basis: observed, source: CoinGecko }
