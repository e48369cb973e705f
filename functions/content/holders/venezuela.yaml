kind: country
name: Venezuela
region: Latin America and Caribbean
sector: Government
logo: ve
origin: Trackers list a small holding for Venezuela. Satlight has found no record of how or when the state came by it.
balances:
  - { date: 2026-10-01, btc: 240, basis: observed, source: CoinGecko }
