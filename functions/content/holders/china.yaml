kind: country
name: China
region: Asia
sector: Government
logo: cn
balances:
  - { date: 2026-10-01, btc: 190000, basis: observed, source: CoinGecko }
