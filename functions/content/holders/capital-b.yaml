kind: company
name: Capital B
ticker: ALCPB.PA
region: Europe
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 3525, basis: observed, source: CoinGecko }
