kind: company
name: DDC Enterprise
ticker: DDC
region: North America
sector: Consumer
origin: DDC sells Asian food under brands such as DayDayCook. It began gathering bitcoin in 2025, paid for by issuing shares and convertible bonds.
balances:
  - { date: 2026-10-01, btc: 2899, basis: observed, source: CoinGecko }
