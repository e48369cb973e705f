kind: company
name: Next Technology Holding
ticker: NXTT
region: Asia
sector: Technology and industry
origin: This software company bought 5,000 of its coins in the first quarter of 2025. It paid for them with shares and warrants.
balances:
  - { date: 2025-08-15, btc: 5833, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 5833, basis: observed, source: CoinGecko }
