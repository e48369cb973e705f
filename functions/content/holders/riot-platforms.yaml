kind: company
name: Riot Platforms
aliases: [Riot]
ticker: RIOT
region: North America
sector: Mining
origin: Riot mines bitcoin, mainly in Texas, and has kept part of what it mined. It also bought coins in December 2024 with money from convertible bonds.
balances:
  - { date: 2025-08-15, btc: 19287, basis: observed, source: Bitbo }
  - { date: 2025-09-09, btc: 19309, basis: observed, source: Bitbo }
  - { date: 2025-10-31, btc: 19287, basis: observed, source: Bitbo }
  - { date: 2025-11-20, btc: 19324, basis: observed, source: Bitbo }
  - { date: 2026-01-23, btc: 18005, basis: observed, source: Bitbo }
  - { date: 2026-04-15, btc: 15680, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 15680, basis: observed, source: CoinGecko }
