kind: company
name: Capital B
ticker: ALCPB.PA
region: Europe
sector: Bitcoin treasury
origin: This French company, formerly The Blockchain Group, began buying in November 2024. It has raised the money by selling shares and convertible bonds.
balances:
  - { date: 2026-10-01, btc: 3525, basis: observed, source: CoinGecko }
