kind: company
name: Coinbase
ticker: COIN
region: North America
sector: Financial services
logo: coinbase
balances:
  - { date: 2025-08-15, btc: 11776, basis: observed, source: Bitbo }
  - { date: 2025-11-01, btc: 14458, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 16492, basis: observed, source: CoinGecko }
