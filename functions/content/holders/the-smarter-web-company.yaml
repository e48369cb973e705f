kind: company
name: The Smarter Web Company
ticker: SWC.L
region: Europe
sector: Bitcoin treasury
origin: This British web design firm began buying when it went public in April 2025. It has raised the money mainly by selling new shares.
balances:
  - { date: 2026-10-01, btc: 2746.9990873, basis: observed, source: CoinGecko }
