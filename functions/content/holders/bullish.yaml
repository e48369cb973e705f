kind: company
name: Bullish
ticker: BLSH
region: North America
sector: Financial services
origin: Bullish runs an exchange that the software company Block.one launched in 2021. Block.one provided most of its starting capital in bitcoin.
note: Trackers disagree on this holding. Others gave 24,340 BTC in August 2025 and 24,300 in July 2026, and the gaps are not sales.
balances:
  - { date: 2026-10-01, btc: 23300, basis: observed, source: CoinGecko }
