kind: company
name: Keel Infrastructure
aliases: [Bitfarms]
ticker: KEEL
region: North America
sector: Mining
origin: The company, formerly Bitfarms, began mining in Quebec in 2017. Its holding is mostly mined coins that it has not sold.
balances:
  - { date: 2025-08-15, btc: 1166, basis: observed, source: Bitbo }
  - { date: 2025-08-19, btc: 1402, basis: observed, source: Bitbo }
  - { date: 2025-11-20, btc: 1827, basis: observed, source: Bitbo }
  - { date: 2026-04-15, btc: 2060, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 1558, basis: observed, source: CoinGecko }
