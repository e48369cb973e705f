kind: company
name: OranjeBTC
ticker: OBTC3.SA
region: Latin America and Caribbean
sector: Bitcoin treasury
origin: This Brazilian company was set up to hold bitcoin, with capital from private investors. It joined the São Paulo stock exchange in October 2025.
balances:
  - { date: 2026-10-01, btc: 3950, basis: observed, source: CoinGecko }
