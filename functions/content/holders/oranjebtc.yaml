kind: company
name: OranjeBTC
ticker: OBTC3.SA
region: Latin America and Caribbean
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 3950, basis: observed, source: CoinGecko }
