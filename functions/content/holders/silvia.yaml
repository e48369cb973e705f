kind: company
name: Silvia
ticker: BRR
region: North America
sector: Bitcoin treasury
origin: The company started out as ProCap BTC, which Anthony Pompliano set up in 2025 to hold bitcoin. It bought its first 3,724 BTC that June with money raised from investors.
balances:
  - {
      date: 2025-06-24,
      btc: 3724,
      traded: 3724,
      basis: reported,
      source: 'https://bullsgazette.com/?p=13539',
    }
  - { date: 2025-08-15, btc: 4932, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 5130, basis: observed, source: CoinGecko }
