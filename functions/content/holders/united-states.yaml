kind: country
name: United States
aliases: [USA, US government, America]
region: North America
sector: Government
logo: us
balances:
  - { date: 2026-10-01, btc: 329693, basis: observed, source: CoinGecko }
