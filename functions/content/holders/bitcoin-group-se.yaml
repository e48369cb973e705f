kind: company
name: Bitcoin Group SE
ticker: ADE.DE
region: Europe
sector: Financial services
origin: This German company owns the marketplace Bitcoin.de, and holds these coins on its own account. Satlight has no dated record of how it came by them.
note: Trackers disagree on this holding. Bitbo gave 12,387 BTC in July 2026.
balances:
  - { date: 2026-10-01, btc: 3605, basis: observed, source: CoinGecko }
