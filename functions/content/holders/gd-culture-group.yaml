kind: company
name: GD Culture Group
ticker: GDC
region: Asia
sector: Media and games
origin: This livestreaming company agreed in September 2025 to take over Pallas Capital, which held 7,500 BTC. It paid with newly issued shares.
balances:
  - { date: 2025-09-19, btc: 7500, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 7500, basis: observed, source: CoinGecko }
