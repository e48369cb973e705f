kind: company
name: Trump Media & Technology Group
aliases: [Trump Media]
ticker: DJT
region: North America
sector: Media and games
origin: The owner of Truth Social raised over $2 billion in May 2025 by selling shares and convertible bonds. It bought its bitcoin that July.
note: The figure fell by 2,000 BTC in late 2025, which matches coins pledged as collateral. No sale is known.
balances:
  - { date: 2025-06-30, btc: 0, basis: reported, source: DAT Tracker }
  - { date: 2025-09-30, btc: 11542.16, basis: reported, source: DAT Tracker }
  - {
      date: 2025-12-31,
      btc: 9542.16,
      basis: reported,
      source: 'https://github.com/ihelfrich/eo14405-contagion/blob/HEAD/dossiers/validation/wlfi-deep-dive.md',
    }
  - {
      date: 2026-03-31,
      btc: 9542.16,
      basis: reported,
      source: 'https://github.com/ihelfrich/eo14405-contagion/blob/HEAD/dossiers/validation/wlfi-deep-dive.md',
    }
  - { date: 2026-10-01, btc: 9542.16, basis: observed, source: CoinGecko }
