kind: country
name: North Korea
region: Asia
sector: Government
logo: kp
origin: Trackers tie these wallets to the Lazarus Group, hackers who are said to work for the state. The balance leapt after the theft from the Bybit exchange in February 2025, which the FBI blamed on North Korea.
note: This figure is from May 2025, and no later one is known. Some lists still show the 13,562 BTC of that March.
balances:
  - {
      date: 2025-02-21,
      btc: 778,
      basis: observed,
      source: 'https://www.benzinga.com/markets/cryptocurrency/25/03/44349644/kim-jong-uns-north-korea-backed-lazarus-group-now-has-more-bitcoin-than-el-salvador',
    }
  - {
      date: 2025-03-04,
      btc: 14000,
      basis: estimate,
      source: 'https://www.benzinga.com/markets/cryptocurrency/25/03/44349644/kim-jong-uns-north-korea-backed-lazarus-group-now-has-more-bitcoin-than-el-salvador',
    }
  - {
      date: 2025-03-17,
      btc: 13518,
      basis: observed,
      source: 'https://cryptopotato.com/lazarus-group-becomes-1b-bitcoin-whale-after-converting-arkham/',
    }
  - {
      date: 2025-03-20,
      btc: 13441,
      basis: observed,
      source: 'https://cryptonewsdesk.com/index.php/2025/03/20/lazarus-group-transfers-3-76m-in-bitcoin-to-five-mysterious-addresses',
    }
  - {
      date: 2025-05-31,
      btc: 8358,
      basis: estimate,
      source: 'https://au.advfn.com/newspaper/azeez-mustapha/80474/bhutan-sells-off-2-584-btc-in-40-days-trimming-sovereign-crypto-reserves',
    }
