kind: company
name: BitGo
ticker: BTGO
region: North America
sector: Financial services
origin: BitGo looks after bitcoin for institutions, and holds these coins on its own account. Satlight has no dated record of how it came by them.
balances:
  - { date: 2026-10-01, btc: 3854, basis: observed, source: CoinGecko }
