kind: company
name: Gemini Space Station
aliases: [Gemini]
ticker: GEMI
region: North America
sector: Financial services
origin: The company runs Gemini, the exchange that Cameron and Tyler Winklevoss founded in 2014. It has been financed partly by loans of bitcoin from the founders’ own fund.
balances:
  - { date: 2026-10-01, btc: 4827, basis: observed, source: CoinGecko }
