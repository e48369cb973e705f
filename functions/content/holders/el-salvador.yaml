kind: country
name: El Salvador
region: Latin America and Caribbean
sector: Government
logo: sv
origin: The government began buying in September 2021, when it made bitcoin legal tender. In November 2022 its president announced that it would buy one coin a day.
note: Figures before 2024 add up the purchases that were announced, and may miss small ones.
balances:
  - { date: 2021-09-06, btc: 400, traded: 400, basis: summed, source: btc-treasuries.com }
  - { date: 2021-09-07, btc: 550, traded: 150, basis: summed, source: btc-treasuries.com }
  - { date: 2021-09-20, btc: 700, traded: 150, basis: summed, source: btc-treasuries.com }
  - { date: 2021-10-27, btc: 1120, traded: 420, basis: summed, source: btc-treasuries.com }
  - { date: 2021-11-26, btc: 1220, traded: 100, basis: summed, source: btc-treasuries.com }
  - { date: 2021-12-04, btc: 1370, traded: 150, basis: summed, source: btc-treasuries.com }
  - { date: 2022-01-21, btc: 1780, traded: 410, basis: summed, source: btc-treasuries.com }
  - { date: 2022-05-09, btc: 2280, traded: 500, basis: summed, source: btc-treasuries.com }
  - { date: 2022-07-01, btc: 2360, traded: 80, basis: summed, source: btc-treasuries.com }
  - {
      date: 2024-03-14,
      btc: 5689.68,
      basis: reported,
      source: 'https://coinstelegram.com/news/el-salvadors-bitcoin-reserves-surpass-previous-estimates-by-thousands',
    }
  - {
      date: 2024-12-29,
      btc: 6000.77,
      basis: reported,
      source: 'https://uni24.co.za/el-salvadors-bitcoin-holdings-surpass-6000-btc-valued-at-569-million',
    }
  - {
      date: 2025-01-20,
      btc: 6044,
      basis: reported,
      source: 'https://thepaypers.com/crypto-web3-and-cbdc/news/el-salvador-buys-12-bitcoin-despite-imf-agreement',
    }
  - { date: 2026-10-01, btc: 7474.37, basis: observed, source: CoinGecko }
