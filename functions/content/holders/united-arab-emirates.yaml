kind: country
name: United Arab Emirates
aliases: [UAE]
region: Middle East
sector: Government
logo: ae
origin: The coins were mined by Citadel Mining, a company linked to Abu Dhabi’s ruling family. A tracker identified its wallets in August 2025 and counted them as the state’s.
note: Later lists repeat this figure, and no newer count is known.
balances:
  - {
      date: 2025-08-25,
      btc: 6333,
      basis: observed,
      source: 'https://moneycheck.com/uae-now-fourth-in-government-bitcoin-holdings-with-740m-in-reserves',
    }
