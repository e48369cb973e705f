kind: company
name: Empery Digital
ticker: EMPD
region: North America
sector: Bitcoin treasury
balances:
  - { date: 2026-10-01, btc: 2914, basis: observed, source: CoinGecko }
