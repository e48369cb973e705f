kind: company
name: American Bitcoin
ticker: ABTC
region: North America
sector: Mining
origin: The company was formed in 2025 to take over the mining machines of Hut 8, its majority owner. It both mines coins and buys them.
note: Trackers disagree on this holding. CoinGecko gave 7,500 BTC in October 2026.
balances:
  - { date: 2025-09-30, btc: 3418, basis: reported, source: DAT Tracker }
  - { date: 2025-10-24, btc: 3865, basis: reported, source: DAT Tracker }
  - { date: 2025-11-05, btc: 4004, basis: reported, source: DAT Tracker }
  - { date: 2025-12-08, btc: 4783, basis: reported, source: DAT Tracker }
  - { date: 2025-12-14, btc: 5098, basis: reported, source: DAT Tracker }
  - { date: 2025-12-31, btc: 5401, basis: reported, source: DAT Tracker }
  - { date: 2026-07-07, btc: 8000, basis: observed, source: BitcoinTreasuries }
  - { date: 2026-10-16, btc: 8002, basis: observed, source: Bitbo }
