kind: company
name: Microcloud Hologram
ticker: HOLO
region: Latin America and Caribbean
sector: Technology and industry
balances:
  - { date: 2026-10-01, btc: 2353, basis: observed, source: CoinGecko }
