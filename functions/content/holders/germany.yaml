kind: country
name: Germany
region: Europe
sector: Government
logo: de
note: These were seized coins, which the state of Saxony sold between 19 June and 12 July 2024.
balances:
  - {
      date: 2024-06-18,
      btc: 49858,
      basis: reported,
      source: 'https://www.blocktrainer.de/en/blog/bitcoin-sales-by-saxony-were-an-emergency-sale',
    }
  - {
      date: 2024-07-12,
      btc: 0,
      traded: -49858,
      basis: reported,
      source: 'https://www.blocktrainer.de/en/blog/bitcoin-sales-by-saxony-were-an-emergency-sale',
    }
  - { date: 2026-10-01, btc: 0, basis: observed, source: CoinGecko }
