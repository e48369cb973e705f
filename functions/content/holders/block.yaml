kind: company
name: Block
aliases: [Square]
ticker: XYZ
region: North America
sector: Financial services
origin: The payments company, then called Square, bought $50 million of bitcoin in October 2020 and $170 million in February 2021. In 2024 it began to put a tenth of its gross profit from bitcoin products into more.
balances:
  - { date: 2020-10-08, btc: 4709, traded: 4709, basis: summed, source: btc-treasuries.com }
  - { date: 2021-02-23, btc: 8027, traded: 3318, basis: summed, source: btc-treasuries.com }
  - { date: 2025-08-15, btc: 8584, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 9032, basis: observed, source: CoinGecko }
