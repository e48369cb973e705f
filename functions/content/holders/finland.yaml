kind: country
name: Finland
region: Europe
sector: Government
logo: fi
origin: Finnish Customs seized the coins in drug cases, most of them in 2016. It sold 1,889 BTC in the summer of 2022.
balances:
  - {
      date: 2016-09-30,
      btc: 1666,
      basis: estimate,
      source: 'https://fullycrypto.com/finnish-customs-to-sell-e65-million-bitcoin-holding',
    }
  - {
      date: 2021-01-31,
      btc: 1981,
      basis: estimate,
      source: 'https://fullycrypto.com/finnish-customs-to-sell-e65-million-bitcoin-holding',
    }
  - {
      date: 2022-07-21,
      btc: 90,
      traded: -1889.1,
      basis: reported,
      source: 'https://www.helsinkitimes.fi/finland/finland-news/domestic/21917-finnish-customs-sold-its-legally-forfeited-cryptocurrencies.html',
    }
  - { date: 2026-10-01, btc: 90, basis: observed, source: CoinGecko }
