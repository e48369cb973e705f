# What people call the values of a skill's arguments. Each table is named for its argument.

currency:
  USD: usd, us$, us dollar, us dollars, usdt
  EUR: €, eur, euro, euros
  GBP: £, gbp, pound, pounds, quid, sterling
  JPY: ¥, jpy, yen
  INR: ₹, inr, rupee, rupees
  CAD: cad, c$, ca$, canadian, canadian dollar, canadian dollars
  AUD: aud, a$, au$, australian dollar, australian dollars, aussie dollars
  NZD: nzd, nz$, new zealand dollar, kiwi dollars
  SGD: sgd, s$, singapore dollars
  HKD: hkd, hk$, hong kong dollar
  MXN: mxn, mx$, mexican peso, mexican pesos
  CHF: chf, franc, francs, swiss francs
  CNY: cny, yuan, renminbi
  BRL: brl, reais
  ZAR: zar, rand
  KRW: krw, korean won
  NGN: ngn, naira
  TRY: lira, turkish lira
  PHP: php, philippine pesos
  SEK: sek, swedish kronor
  NOK: nok, norwegian kroner
  DKK: dkk, danish kroner
  CZK: czk, koruna
  PLN: pln, zloty
  AED: aed, dirham, dirhams
  # The user's own dollar if they have one, and otherwise the US dollar.
  dollar: $, dollar, dollars, buck, bucks

interval:
  1h: 1h, 1 hour, one hour, hourly, h1
  4h: 4h, 4 hour, four hour, 4 hourly, h4
  1d: 1d, daily, day, d1
  1w: 1w, weekly, week, w1, wma

every:
  day: daily, a day, per day, each day, every day, everyday, every morning, every single day
  week: weekly, a week, per week, each week, every week, wk, every monday, every friday, every saturday, every sunday, each friday, each monday
  fortnight: fortnightly, a fortnight, per fortnight, every fortnight, biweekly, bi weekly, every other week
  month: monthly, a month, per month, each month, every month, mo, every payday, each payday

side:
  long: long, longed
  short: short, shorted

extreme:
  high: high, highest, peak, top, all time high, maximum, max, most expensive, priciest, dearest
  low: low, lowest, bottom, trough, minimum, cheapest

assets:
  gold: gold, xau, bullion
  silver: silver
  nasdaq: nasdaq, tech stocks, qqq
  sp500: s and p, sp 500, stocks, stock market, equities, spy, index fund, wall street, shares
  oil: oil, crude
  ether: ether, eth, ethereum

kind:
  company: company, companies, corporate, corporation, firm, business
  country: country, countries, government, nation, state

# Figures that are given beside the one asked for, when a question names them too.
also:
  rsi: rsi
  macd: macd
  ema: ema, emas
  sentiment: sentiment
  hashRate: hash rate
  activeAddresses: active addresses
  blockHeight: block height
  price: and price, and the price, price and
  medianFee: and fees, fees and

# In their order. Each one's year is added to its names.
halving:
  first: first, 1st, earliest, original
  second: second, 2nd
  third: third, 3rd, before last
  fourth: fourth, 4th
  earlier: one before, before that

measure:
  mvrv: mvrv
  mayer: mayer
  realised: realised price, realized price, realised cap, realized cap
  average200w: 200 week, 200w, 200 wma
  drawdown: drawdown

direction:
  above: above, over, exceeds, rises, climbs, tops, higher than, overbought, past
  below: below, under, drops, falls, dips, sinks, crashes, lower than, beneath, oversold, down to, loses

band:
  Ice Cold: ice cold, extreme fear, panic
  Cool: cool, fear, fearful
  Neutral: neutral
  Hot: hot, greed, greedy
  Blastoff: blastoff, blast off, extreme greed, euphoria

# What "quiz me on…" can name, by each course's folder.
course:
  bitcoin-basics: bitcoin basics
  bitcoin-etfs: bitcoin etfs
  buying-bitcoin: buying bitcoin
  dca-and-risk: dollar-cost averaging and risk
  first-wallet: first wallet
  hash-rate-and-mining: hash rate and mining
  inside-the-protocol: inside the protocol
  lightning: lightning
  market-cycles: market cycles
  money-and-history: money and its history, history of money
  on-chain-analytics: on-chain analytics, onchain analytics
  privacy: privacy
  reading-charts: reading charts
  staying-safe: staying safe
  tax-and-records: tax and records
  transactions-and-fees: transactions and fees

# Moments that people name in place of a date. The halvings are added to these.
landmarks:
  '2010-05-22': pizza
  '2013-10-02': silk road
  '2014-02-28': gox, mtgox
  '2017-08-24': segwit
  '2020-03-12': covid, pandemic, coronavirus, black thursday, lockdown
  '2020-08-11': microstrategy, saylor
  '2021-02-08': tesla
  '2021-09-07': salvador
  '2021-11-14': taproot
  '2022-05-09': terra, luna
  '2022-11-11': ftx
  '2024-01-10': etf approval, etfs were approved, etf was approved, etfs got approved
  '2024-01-11': etf launch, etfs came out, etfs started, etfs opened
  '2024-11-05': election, trump won, trump was elected, trump got elected

# Words that tell what the amounts after them are for.
deeds:
  buy: buy, bought, purchased, got, grabbed, added, invested, put, paid, cost, picked, stacked, spent, entered, entry, aped
  sell: sell, sold, dumped, cashed, offloaded, exited, closed, exit, unloaded
  rise: up, rise, rises, rose, gains, pumps, climbs, jumps, rallies, bounces, recovers
  fall: down, fall, fell, drops, crashes, loses, dips, tanks
  now: now, today, currently
