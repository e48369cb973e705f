kind: company
name: Next Technology Holding
ticker: NXTT
region: Asia
sector: Technology and industry
balances:
  - { date: 2026-10-01, btc: 5833, basis: observed, source: CoinGecko }
