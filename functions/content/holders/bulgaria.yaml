kind: country
name: Bulgaria
region: Europe
sector: Government
logo: bg
origin: Police were reported to have seized 213,519 BTC from a criminal gang in May 2017. A prosecutor denied it that December, and trackers list no coins.
balances:
  - { date: 2026-10-01, btc: 0, basis: observed, source: CoinGecko }
