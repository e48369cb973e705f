kind: company
name: Silvia
ticker: BRR
region: North America
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 5130, basis: observed, source: CoinGecko }
