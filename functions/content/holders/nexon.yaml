kind: company
name: Nexon
ticker: 3659.T
region: Asia
sector: Media and games
logo: nexon
origin: The games publisher bought 1,717 BTC in April 2021. It paid about $100 million from its own cash.
balances:
  - { date: 2026-10-01, btc: 1717, basis: observed, source: CoinGecko }
