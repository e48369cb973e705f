kind: company
name: Nexon
ticker: 3659.T
region: Asia
sector: Media and games
logo: nexon
balances:
  - { date: 2026-10-01, btc: 1717, basis: observed, source: CoinGecko }
