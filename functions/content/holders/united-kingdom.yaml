kind: country
name: United Kingdom
aliases: [UK, Britain]
region: Europe
sector: Government
logo: gb
origin: London police seized devices in 2018 while tracing money from an investment fraud in China. They recovered over 61,000 BTC from them in 2021.
balances:
  - {
      date: 2024-12-06,
      btc: 61245,
      basis: observed,
      source: 'https://cryptocompass.com/articles/uk-government-s-secret-6-billion-bitcoin-wallet-unveiled-by-arkham',
    }
  - {
      date: 2025-03-17,
      btc: 61245,
      basis: observed,
      source: 'https://www.cryptopolitan.com/north-korea-becomes-3rd-largest-btc-holder/',
    }
  - {
      date: 2025-05-31,
      btc: 61245,
      basis: estimate,
      source: 'https://au.advfn.com/newspaper/azeez-mustapha/80474/bhutan-sells-off-2-584-btc-in-40-days-trimming-sovereign-crypto-reserves',
    }
  - { date: 2026-10-01, btc: 61245, basis: observed, source: CoinGecko }
