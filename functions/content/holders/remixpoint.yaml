kind: company
name: Remixpoint
ticker: 3825.T
region: Asia
sector: Technology and industry
balances:
  - { date: 2026-10-01, btc: 1501.27086805, basis: observed, source: CoinGecko }
