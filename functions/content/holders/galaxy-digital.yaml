kind: company
name: Galaxy Digital
aliases: [Galaxy]
ticker: GLXY
region: North America
sector: Financial services
origin: Galaxy is a trading and investment firm that Mike Novogratz founded in 2018. It holds bitcoin both as an investment and for its trading and lending.
note: Counts of this holding differ widely. Both 17,102 and 6,894 BTC were given in September 2025.
balances:
  - { date: 2026-10-01, btc: 25723, basis: observed, source: CoinGecko }
