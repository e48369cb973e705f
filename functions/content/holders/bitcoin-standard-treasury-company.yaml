kind: company
name: Bitcoin Standard Treasury Company
ticker: CEPO
region: North America
sector: Bitcoin treasury
origin: Adam Back and other investors promised 30,021 BTC to the company in July 2025. The coins were to be handed over once it merged with the listed shell company Cantor Equity Partners I.
note: These coins were promised, and may not be the company’s yet. The merger vote was put off in July 2026, and no closing is known.
balances:
  - { date: 2026-10-01, btc: 30021, basis: observed, source: CoinGecko }
