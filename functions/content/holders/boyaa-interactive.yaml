kind: company
name: Boyaa Interactive
ticker: 434.HK
region: Asia
sector: Media and games
origin: This maker of online card and board games is listed in Hong Kong and began buying in 2023. In November 2024 it also swapped its ether for bitcoin.
balances:
  - { date: 2023-12-31, btc: 5, basis: reported, source: DAT Tracker }
  - { date: 2024-03-31, btc: 1194, basis: reported, source: DAT Tracker }
  - { date: 2024-06-30, btc: 2079, basis: reported, source: DAT Tracker }
  - { date: 2024-09-30, btc: 2635, basis: reported, source: DAT Tracker }
  - { date: 2024-12-31, btc: 3274, basis: reported, source: DAT Tracker }
  - { date: 2025-03-31, btc: 3351, basis: reported, source: DAT Tracker }
  - { date: 2025-06-30, btc: 3353, basis: reported, source: DAT Tracker }
  - { date: 2025-11-17, btc: 4091, basis: reported, source: DAT Tracker }
  - { date: 2026-10-01, btc: 4091, basis: observed, source: CoinGecko }
