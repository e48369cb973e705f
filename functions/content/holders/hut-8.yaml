kind: company
name: Hut 8
ticker: HUT
region: North America
sector: Mining
origin: Hut 8 built up most of its holding by keeping the coins that it mined in Canada. It bought 990 more in December 2024.
note: This leaves out its subsidiary American Bitcoin, which is listed apart. Lists that give 13,696 or 15,679 BTC appear to count both.
balances:
  - {
      date: 2022-12-31,
      btc: 9086,
      basis: reported,
      source: 'https://crypto.news/hut-8-mining-mined-only-161-btc-in-december',
    }
  - {
      date: 2024-12-19,
      btc: 10096,
      traded: 990,
      basis: reported,
      source: 'https://binance.com/bg/square/post/17777349861618',
    }
  - { date: 2025-08-15, btc: 10667, basis: observed, source: Bitbo }
  - { date: 2025-09-10, btc: 10278, basis: observed, source: Bitbo }
