kind: company
name: Twenty One Capital
ticker: XXI
region: North America
sector: Bitcoin treasury
origin: The company was formed in 2025 to hold bitcoin, and most of its coins came from its backers Tether and Bitfinex. It went public through a merger that December.
balances:
  - {
      date: 2025-05-13,
      btc: 36312,
      basis: estimate,
      source: 'https://www.blocksky.io/news/tether-buys-4-812-btc-worth-459-million-for-twenty-one-capital-tether-backed-bitcoin-investment-company',
    }
  - {
      date: 2025-07-29,
      btc: 43500,
      basis: estimate,
      source: 'https://www.ainvest.com/news/bitcoin-news-today-twenty-capital-jumps-bitcoin-holdings-5-800-btc-boost-tether-2507',
    }
  - { date: 2025-12-09, btc: 43514, basis: reported, source: DAT Tracker }
  - { date: 2026-07-07, btc: 43514, basis: observed, source: BitcoinTreasuries }
  - { date: 2026-10-01, btc: 43514, basis: observed, source: CoinGecko }
