kind: company
name: Tesla
ticker: TSLA
region: North America
sector: Technology and industry
logo: tesla
origin: The car maker bought $1.5 billion of bitcoin in early 2021. It sold a tenth soon afterwards, and about three quarters of the rest in 2022.
note: Figures up to 2022 are press estimates. The later figure is higher, though no purchase was announced.
balances:
  - {
      date: 2021-02-28,
      btc: 43200,
      traded: 43200,
      basis: estimate,
      source: 'https://blockworks.co/news/tesla-holds-its-remaining-bitcoin-through-q3-after-q2-sale',
    }
  - {
      date: 2021-03-31,
      btc: 38880,
      traded: -4320,
      basis: estimate,
      source: 'https://thecoinomi.com/bitcoin/8091',
    }
  - {
      date: 2022-06-30,
      btc: 9720,
      traded: -29160,
      basis: estimate,
      source: 'https://thecoinomi.com/bitcoin/8091',
    }
  - { date: 2025-08-15, btc: 11509, basis: observed, source: Bitbo }
  - { date: 2026-10-01, btc: 11509, basis: observed, source: CoinGecko }
