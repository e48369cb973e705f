kind: company
name: Empery Digital
ticker: EMPD
region: North America
sector: Bitcoin treasury
origin: The company was called Volcon and sold electric off-road vehicles. In July 2025 it sold new shares to buy bitcoin, and changed its name.
balances:
  - { date: 2026-10-01, btc: 2914, basis: observed, source: CoinGecko }
