kind: country
name: China
region: Asia
sector: Government
logo: cn
origin: Police seized the coins from PlusToken, a Ponzi scheme that collapsed in 2019. A court ruling of November 2020 listed 194,775 BTC as taken.
note: This is the size of a seizure, and China has never confirmed a balance. Some analysts think that the coins were sold in 2019.
balances:
  - {
      date: 2024-04-05,
      btc: 190000,
      basis: observed,
      source: 'https://businessday.ng/technology/article/ten-countries-with-bitcoin-holdings-worth-38-billion/',
    }
  - { date: 2026-10-01, btc: 190000, basis: observed, source: CoinGecko }
