kind: company
name: Ionic Digital
ticker: IOND
region: North America
sector: Mining
origin: Ionic was formed in 2024 from the mining business of the bankrupt lender Celsius. Its coins come from that mining.
balances:
  - { date: 2026-10-01, btc: 2882, basis: observed, source: CoinGecko }
