kind: company
name: MARA Holdings
aliases: [MARA, Marathon Digital]
ticker: MARA
region: North America
sector: Mining
origin: MARA, formerly Marathon Digital, mines bitcoin and has kept much of what it mined. It has also bought coins, many of them in 2024 with money from convertible bonds.
balances:
  - { date: 2023-12-31, btc: 15126, basis: reported, source: DAT Tracker }
  - { date: 2024-03-31, btc: 17320, basis: reported, source: DAT Tracker }
  - { date: 2024-06-30, btc: 18488, basis: reported, source: DAT Tracker }
  - { date: 2024-09-30, btc: 26747, basis: reported, source: DAT Tracker }
  - { date: 2024-12-09, btc: 40435, basis: reported, source: DAT Tracker }
  - { date: 2024-12-18, btc: 44394, basis: reported, source: DAT Tracker }
  - { date: 2024-12-31, btc: 44893, basis: reported, source: DAT Tracker }
  - { date: 2025-03-31, btc: 47531, basis: reported, source: DAT Tracker }
  - { date: 2025-06-30, btc: 49951, basis: reported, source: DAT Tracker }
  - { date: 2025-08-15, btc: 50639, basis: observed, source: Bitbo }
  - { date: 2025-09-09, btc: 52477, basis: observed, source: Bitbo }
  - { date: 2025-09-30, btc: 52850, basis: reported, source: DAT Tracker }
  - { date: 2025-12-31, btc: 53822, basis: reported, source: DAT Tracker }
  - { date: 2026-03-29, btc: 38689, basis: observed, source: Bitbo }
  - { date: 2026-07-07, btc: 35303, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 35303, basis: observed, source: CoinGecko }
