kind: company
name: The Smarter Web Company
ticker: SWC.L
region: Europe
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 2746.9990873, basis: observed, source: CoinGecko }
