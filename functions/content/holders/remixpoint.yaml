kind: company
name: Remixpoint
ticker: 3825.T
region: Asia
sector: Technology and industry
origin: This Japanese energy company once owned the exchange BITPoint. It began buying bitcoin for its reserves in September 2024.
balances:
  - { date: 2026-10-01, btc: 1501.27086805, basis: observed, source: CoinGecko }
