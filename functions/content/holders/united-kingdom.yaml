kind: country
name: United Kingdom
aliases: [UK, Britain]
region: Europe
sector: Government
logo: gb
balances:
  - { date: 2026-10-01, btc: 61245, basis: observed, source: CoinGecko }
