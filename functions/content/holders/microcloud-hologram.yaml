kind: company
name: Microcloud Hologram
ticker: HOLO
region: Latin America and Caribbean
sector: Technology and industry
origin: This Chinese hologram company said in 2025 that it would put spare cash into bitcoin and investments tied to it. Satlight has no dated record of its purchases.
balances:
  - { date: 2026-10-01, btc: 2353, basis: observed, source: CoinGecko }
