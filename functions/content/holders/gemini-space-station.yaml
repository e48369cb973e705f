kind: company
name: Gemini Space Station
aliases: [Gemini]
ticker: GEMI
region: North America
sector: Financial services
balances:
  - { date: 2026-10-01, btc: 4827, basis: observed, source: CoinGecko }
