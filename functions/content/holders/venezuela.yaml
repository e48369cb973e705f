kind: country
name: Venezuela
region: Latin America and Caribbean
sector: Government
logo: ve
balances:
  - { date: 2026-10-01, btc: 240, basis: observed, source: CoinGecko }
