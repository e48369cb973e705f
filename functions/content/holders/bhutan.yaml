kind: country
name: Bhutan
region: Asia
sector: Government
logo: bt
balances:
  - { date: 2026-10-01, btc: 10769, basis: observed, source: CoinGecko }
