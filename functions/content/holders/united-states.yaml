kind: country
name: United States
aliases: [USA, US government, America]
region: North America
sector: Government
logo: us
origin: Its coins were seized in criminal cases, chiefly those of the Silk Road market, the Bitfinex theft and the Prince Group. It sold many at first, but an order of March 2025 keeps forfeited coins in a reserve.
note: The total is a tracker’s estimate, and includes seized coins that courts have not yet awarded to the state.
balances:
  - {
      date: 2023-03-08,
      btc: 215338,
      basis: estimate,
      source: 'https://worldcrypto.news/us-government-remains-a-top-bitcoin-holder-with-seized-stash-valued-at-5-6-billion/',
    }
  - {
      date: 2023-03-25,
      btc: 205515,
      basis: observed,
      source: 'https://worldcrypto.news/us-government-remains-a-top-bitcoin-holder-with-seized-stash-valued-at-5-6-billion/',
    }
  - {
      date: 2024-04-05,
      btc: 213246,
      basis: observed,
      source: 'https://businessday.ng/technology/article/ten-countries-with-bitcoin-holdings-worth-38-billion/',
    }
  - {
      date: 2025-03-17,
      btc: 198109,
      basis: observed,
      source: 'https://www.cryptopolitan.com/north-korea-becomes-3rd-largest-btc-holder/',
    }
  - {
      date: 2025-05-31,
      btc: 198012,
      basis: estimate,
      source: 'https://au.advfn.com/newspaper/azeez-mustapha/80474/bhutan-sells-off-2-584-btc-in-40-days-trimming-sovereign-crypto-reserves',
    }
  - {
      date: 2025-10-14,
      btc: 325283,
      basis: estimate,
      source: 'https://bitcoinethereumnews.com/?p=2218962',
    }
  - { date: 2026-10-01, btc: 329693, basis: observed, source: CoinGecko }
