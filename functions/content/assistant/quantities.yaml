# The words that give a number or a date its meaning. Each list holds cues: see phrases.yaml.

# What follows a number. The first unit that fits wins.
units:
  feeRate: [(sat|satoshi|satoshis|s) (per|a|) (vb|vbyte|byte|b|virtual byte)]
  vbytes: [(vb|vbyte|byte|virtual byte|vsize)]
  weight: [(wu|weight unit)]
  sats: [(sat|satoshi|satoshis)]
  millibitcoin: [(mbtc|millibitcoin)]
  btc: [(of a|of|whole|full|) (bitcoin|coin)]
  percent: [percent]
  times: [(x|times)]
  blocks: [(block|confirmation)]
  exahashes: [(eh|exahash)]
  halvings: [(more|further|) halving]
  inputs: [(<word>|) input, in <number> out]
  outputs:
    [(<word>|) output, out (p2wpkh|segwit|transaction|spend|at <number> (sat|sats)|taproot|<end>)]
  other:
    - ((buy|trade|purchase) <number> (at|bitcoin)|different|lots|things|h|hour|minute|second|st|nd|rd|th|word|ema|sma|ma|dma|period|year old|am|pm)

# A currency's signs and names.
currencies:
  USD: [(usd|us dollar)]
  EUR: [(€|eur|euro)]
  GBP: [(£|gbp|pound|quid|sterling)]
  JPY: [(¥|jpy|yen)]
  INR: [(₹|inr|rupee)]
  CAD: [(cad|canadian dollar)]
  AUD: [(aud|australian dollar|aussie dollar)]
  NZD: [(nzd|new zealand dollar)]
  CHF: [(chf|swiss franc|franc)]
  CNY: [(cny|yuan|renminbi)]
  BRL: [(brl|reais)]
  MXN: [(mxn|mexican peso)]
  ZAR: [(zar|rand)]
  KRW: [(krw|korean won)]
  SEK: [sek]
  NOK: [nok]
  PLN: [(pln|zloty)]
  SGD: [sgd]
  HKD: [hkd]
  # The user's own dollar if they have one, and otherwise the US dollar.
  dollar: [(dollar|buck)]

intervals:
  4h: [4 (h|hour|hourly), h4]
  1h:
    [(1|one) (h|hour), on the hourly, hourly (rsi|macd|ema|chart|candle), (rsi|macd|ema) hourly, h1]
  1w:
    - weekly
    - 1 (with|week) (chart|candle|rsi|macd|ema)
    - on the 1 with
    - <number> week (ma|sma|ema|moving)
  1d: [daily, 1 d]

assets:
  gold: [(gold|xau|bullion|goldbug)]
  silver: [silver]
  nasdaq: [(nasdaq|tech stock|qqq)]
  sp500: [(s and p|sp 500|stock|equities|spy|index fund|wall street)]
  oil: [(oil|crude)]
  ether: [(ether|eth|ethereum)]

# Moments that people name instead of a date. The first that fits wins.
landmarks:
  - date: '2012-11-28'
    name: the first halving
    cues: [(first|1 st|2012) halving, halving (in|of|) 2012]
  - date: '2016-07-09'
    name: the second halving
    cues: [(second|2 nd|2016) halving, halving (in|of|) 2016]
  - date: '2020-05-11'
    name: the third halving
    cues: [(third|3 rd|2020) halving, halving (in|of|) 2020]
  - date: '2024-04-20'
    name: the fourth halving
    cues:
      - (fourth|4 th|2024|last|latest|recent|previous|since the) halving
      - halving (in|of|) 2024
      - (went|dropped|fell|cut) to 3.125
  - { date: '2010-05-22', name: Pizza Day, cues: [pizza] }
  - { date: '2013-10-02', name: the day Silk Road was shut, cues: [silk road] }
  - { date: '2014-02-28', name: the day Mt. Gox filed for bankruptcy, cues: [(gox|mtgox)] }
  - date: '2017-08-24'
    name: the day SegWit activated
    cues: [segwit (activated|went live|launched)]
  - date: '2020-03-12'
    name: the Covid crash
    cues: [(covid|pandemic|coronavirus|black thursday)]
  - date: '2020-08-11'
    name: the day Strategy announced its first buy
    cues: [(microstrategy|strategy|saylor) ... (first|started)]
  - { date: '2021-02-08', name: the day Tesla revealed its buy, cues: [tesla] }
  - { date: '2021-09-07', name: the day El Salvador's law took effect, cues: [salvador] }
  - date: '2021-11-14'
    name: the day Taproot activated
    cues: [taproot (activated|went live|launched)]
  - { date: '2022-05-09', name: the day Terra lost its peg, cues: [(terra|luna)] }
  - { date: '2022-11-11', name: the day FTX filed for bankruptcy, cues: [ftx] }
  - date: '2024-01-10'
    name: the day US spot ETFs were approved
    cues: [etf + (approved|approval)]
  - date: '2024-01-11'
    name: the day US spot ETFs opened
    cues: [etf + (launched|opened|started|went live|came out)]
  - date: '2024-11-05'
    name: US election day
    cues: [2024 (us|) election, election day 2024, trump (won|was elected|got elected)]
