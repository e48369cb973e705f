kind: company
name: Metaplanet
ticker: 3350.T
region: Asia
sector: Bitcoin treasury
origin: This Japanese hotel operator began buying bitcoin in April 2024. It has raised the money mainly by selling shares and bonds.
balances:
  - { date: 2024-04-23, btc: 97.85, basis: reported, source: DAT Tracker }
  - { date: 2024-05-09, btc: 117.72, basis: reported, source: DAT Tracker }
  - { date: 2024-06-10, btc: 141.07, basis: reported, source: DAT Tracker }
  - { date: 2024-07-01, btc: 161.27, basis: reported, source: DAT Tracker }
  - { date: 2024-07-08, btc: 203.73, basis: reported, source: DAT Tracker }
  - { date: 2024-07-16, btc: 225.61, basis: reported, source: DAT Tracker }
  - { date: 2024-07-22, btc: 245.99, basis: reported, source: DAT Tracker }
  - { date: 2024-08-13, btc: 303.09, basis: reported, source: DAT Tracker }
  - { date: 2024-08-20, btc: 360.37, basis: reported, source: DAT Tracker }
  - { date: 2024-09-10, btc: 398.83, basis: reported, source: DAT Tracker }
  - { date: 2024-10-01, btc: 506.74, basis: reported, source: DAT Tracker }
  - { date: 2024-10-03, btc: 530.71, basis: reported, source: DAT Tracker }
  - { date: 2024-10-07, btc: 639.5, basis: reported, source: DAT Tracker }
  - { date: 2024-10-11, btc: 748.5, basis: reported, source: DAT Tracker }
  - { date: 2024-10-15, btc: 855.48, basis: reported, source: DAT Tracker }
  - { date: 2024-10-16, btc: 861.39, basis: reported, source: DAT Tracker }
  - { date: 2024-10-28, btc: 1018, basis: reported, source: DAT Tracker }
  - { date: 2024-11-19, btc: 1142.29, basis: reported, source: DAT Tracker }
  - { date: 2024-12-23, btc: 1762, basis: reported, source: DAT Tracker }
  - { date: 2025-02-17, btc: 2031.43, basis: reported, source: DAT Tracker }
  - { date: 2025-02-20, btc: 2100, basis: reported, source: DAT Tracker }
  - { date: 2025-02-25, btc: 2235, basis: reported, source: DAT Tracker }
  - { date: 2025-03-03, btc: 2391, basis: reported, source: DAT Tracker }
  - { date: 2025-03-05, btc: 2888, basis: reported, source: DAT Tracker }
  - { date: 2025-03-12, btc: 3050, basis: reported, source: DAT Tracker }
  - { date: 2025-03-18, btc: 3200, basis: reported, source: DAT Tracker }
  - { date: 2025-03-24, btc: 3350, basis: reported, source: DAT Tracker }
  - { date: 2025-03-31, btc: 4046, basis: reported, source: DAT Tracker }
  - { date: 2025-04-02, btc: 4206, basis: reported, source: DAT Tracker }
  - { date: 2025-04-14, btc: 4525, basis: reported, source: DAT Tracker }
  - { date: 2025-04-21, btc: 4855, basis: reported, source: DAT Tracker }
  - { date: 2025-04-24, btc: 5000, basis: reported, source: DAT Tracker }
  - { date: 2025-05-07, btc: 5555, basis: reported, source: DAT Tracker }
  - { date: 2025-05-12, btc: 6796, basis: reported, source: DAT Tracker }
  - { date: 2025-05-19, btc: 7800, basis: reported, source: DAT Tracker }
  - { date: 2025-06-02, btc: 8888, basis: reported, source: DAT Tracker }
  - { date: 2025-06-16, btc: 10000, basis: reported, source: DAT Tracker }
  - { date: 2025-06-23, btc: 11111, basis: reported, source: DAT Tracker }
  - { date: 2025-06-26, btc: 12345, basis: reported, source: DAT Tracker }
  - { date: 2025-06-30, btc: 13350, basis: reported, source: DAT Tracker }
  - { date: 2025-07-07, btc: 15555, basis: reported, source: DAT Tracker }
  - { date: 2025-07-14, btc: 16352, basis: reported, source: DAT Tracker }
  - { date: 2025-07-28, btc: 17132, basis: reported, source: DAT Tracker }
  - { date: 2025-08-04, btc: 17595, basis: reported, source: DAT Tracker }
  - { date: 2025-08-12, btc: 18113, basis: reported, source: DAT Tracker }
  - { date: 2025-08-18, btc: 18888, basis: reported, source: DAT Tracker }
  - { date: 2025-08-25, btc: 18991, basis: reported, source: DAT Tracker }
  - { date: 2025-09-01, btc: 20000, basis: reported, source: DAT Tracker }
  - { date: 2025-09-08, btc: 20136, basis: reported, source: DAT Tracker }
  - { date: 2025-09-22, btc: 25555, basis: reported, source: DAT Tracker }
  - { date: 2025-09-30, btc: 30823, basis: reported, source: DAT Tracker }
  - { date: 2025-12-30, btc: 35102, basis: reported, source: DAT Tracker }
  - { date: 2026-10-01, btc: 43000, basis: observed, source: CoinGecko }
