kind: company
name: Hut 8
ticker: HUT
region: North America
sector: Mining
note: Trackers disagree on this holding. Bitbo gave 15,679 BTC in July 2026.
balances:
  - { date: 2026-10-01, btc: 13696, basis: observed, source: CoinGecko }
