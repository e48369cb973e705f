kind: company
name: Strive
ticker: ASST
region: North America
sector: Bitcoin treasury
origin: This asset manager went public through a merger in 2025 and bought bitcoin with money raised from investors. It gained more by taking over Semler Scientific, which had coins of its own.
balances:
  - { date: 2026-01-19, btc: 12797.9, basis: observed, source: Bitbo }
  - { date: 2026-04-29, btc: 14557, basis: observed, source: Bitbo }
  - { date: 2026-05-16, btc: 15009.1, basis: observed, source: Bitbo }
  - { date: 2026-05-21, btc: 15391, basis: observed, source: Bitbo }
  - { date: 2026-05-27, btc: 16500, basis: observed, source: Bitbo }
  - { date: 2026-06-03, btc: 19000, basis: observed, source: Bitbo }
  - { date: 2026-06-11, btc: 19032, basis: observed, source: Bitbo }
  - { date: 2026-06-17, btc: 19105, basis: observed, source: Bitbo }
  - { date: 2026-06-29, btc: 19864, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 27461.45, basis: observed, source: CoinGecko }
