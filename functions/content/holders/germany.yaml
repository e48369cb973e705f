kind: country
name: Germany
region: Europe
sector: Government
logo: de
origin: A suspect in the case of the film piracy site Movie2k handed about 50,000 BTC to police in January 2024. The state of Saxony sold them all between 19 June and 12 July of that year.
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
