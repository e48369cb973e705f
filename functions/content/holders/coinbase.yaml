kind: company
name: Coinbase
ticker: COIN
region: North America
sector: Financial services
logo: coinbase
origin: The exchange buys bitcoin with its own money as an investment. These coins are separate from the far larger amount that it keeps for customers.
balances:
  - { date: 2025-08-15, btc: 11776, basis: observed, source: Bitbo }
  - { date: 2025-11-01, btc: 14458, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 16492, basis: observed, source: CoinGecko }
