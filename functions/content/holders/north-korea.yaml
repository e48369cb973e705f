kind: country
name: North Korea
region: Asia
sector: Government
logo: kp
balances:
  - { date: 2026-10-01, btc: 13562, basis: observed, source: CoinGecko }
