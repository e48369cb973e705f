kind: company
name: BitFuFu
ticker: FUFU
region: Asia
sector: Mining
origin: BitFuFu is a Singapore company that mines bitcoin and rents mining power to customers. Its holding was built up from that business.
balances:
  - { date: 2025-08-15, btc: 1784, basis: observed, source: Bitbo }
  - { date: 2025-09-09, btc: 1899, basis: observed, source: Bitbo }
  - { date: 2025-10-31, btc: 1959, basis: observed, source: Bitbo }
  - { date: 2025-11-20, btc: 1953, basis: observed, source: Bitbo }
  - { date: 2026-01-23, btc: 1780, basis: observed, source: Bitbo }
  - { date: 2026-04-15, btc: 1794, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 1830, basis: observed, source: CoinGecko }
