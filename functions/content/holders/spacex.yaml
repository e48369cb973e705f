kind: company
name: SpaceX
ticker: SPCX
region: North America
sector: Technology and industry
logo: spacex
origin: Elon Musk said in July 2021 that the rocket company owned bitcoin. The size of the holding was published in 2026, in its filing to go public.
balances:
  - {
      date: 2026-03-31,
      btc: 18712,
      basis: reported,
      source: 'https://cowlpane.com/crypto/spacex-holds-1-29b-in-bitcoin-how-the-ipo-could-shift-crypto-liquidity/',
    }
  - { date: 2026-10-01, btc: 18712, basis: observed, source: CoinGecko }
