kind: country
name: Bhutan
region: Asia
sector: Government
logo: bt
origin: Bhutan mined its coins with power from its rivers, through the state investment company Druk Holding. Most have left the known wallets since late 2024, though a transfer does not prove a sale.
note: CoinGecko still listed 10,769 BTC in October 2026, but the tracked wallets have been reported far below that since late 2025.
balances:
  - {
      date: 2024-09-16,
      btc: 13029,
      basis: observed,
      source: 'https://binance.com/id/square/post/2024-09-17-bhutan-holds-twice-as-much-bitcoin-as-el-salvador-reports-arkham-13654899109105',
    }
  - {
      date: 2025-03-17,
      btc: 10635,
      basis: observed,
      source: 'https://bsc.news/post/how-much-bitcoin-does-north-korea-s-lazarus-group-own',
    }
  - {
      date: 2025-10-20,
      btc: 6262,
      basis: observed,
      source: 'https://bitcoinethereumnews.com/bitcoin/is-bhutan-selling-bitcoin-again-a-new-13-million-move-spark-questions',
    }
  - {
      date: 2026-02-28,
      btc: 5700,
      basis: estimate,
      source: 'https://coinmedium.com/bitcoin/the-happy-kingdom-faces-a-bitcoin-reality-check/article-13609/feed',
    }
  - { date: 2026-03-09, btc: 5400, basis: estimate, source: 'https://cnyeur.com/?p=1557' }
  - {
      date: 2026-04-11,
      btc: 3954,
      basis: estimate,
      source: 'https://www.coindesk.com/markets/2026/04/11/bhutan-has-sold-70-of-its-bitcoin-in-18-months-it-may-have-stopped-btc-mining-too',
    }
