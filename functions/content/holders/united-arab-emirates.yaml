kind: country
name: United Arab Emirates
aliases: [UAE]
region: Middle East
sector: Government
logo: ae
balances:
  - { date: 2026-10-01, btc: 6333, basis: observed, source: CoinGecko }
