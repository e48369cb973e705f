kind: company
name: SpaceX
ticker: SPCX
region: North America
sector: Technology and industry
logo: spacex
balances:
  - { date: 2026-10-01, btc: 18712, basis: observed, source: CoinGecko }
