kind: company
name: Cipher Digital
aliases: [Cipher Mining]
ticker: CIFR
region: North America
sector: Mining
origin: The company, formerly Cipher Mining, began mining in Texas in 2022. Its holding is made of mined coins that it has not sold.
balances:
  - { date: 2025-08-15, btc: 1063, basis: observed, source: Bitbo }
  - { date: 2025-09-09, btc: 1414, basis: observed, source: Bitbo }
  - { date: 2025-10-31, btc: 1500, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 1500, basis: observed, source: CoinGecko }
