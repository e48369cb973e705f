# A network fee from a size and a rate, or a percentage fee on an amount.
phrases:
  fee: [(fee|a year on|charge|takes|cut|commission|expense ratio|spread|ibit|gbtc|fbtc)]
  share: [(fee|charge|commission) + (what|as a|in|how many) percent]
  otherUnit: [(how many|in|to) (vb|vbyte|virtual byte|wu|weight unit)]
  bump: [(rbf|bump|extra|more|instead|versus|difference|save|from)]
  fund: [(ibit|fbtc|gbtc|arkb|bitb|ezbc|btco|btcw|brrr|msbt) + (fee|cost|charge|pay)]
  asksForASum:
    - (how much|fee for|cost|total|what (is|would|will) (the|my|it|that|i)|in (dollar|usd|sats)|calculate|how big|size|how many)
  trouble: [(stuck|pending|unconfirmed|confirm|enough|too (low|high)|mean|why|how long)]

wording:
  network:
    beginner: A [fee](topic:transaction-fees) is the payment's size times the going rate, like postage by weight. The amount that you send does not change it.
    intermediate: Fee = [fee rate](topic:fee-rate) × virtual size. Size grows with the number of inputs and outputs, and not with the amount sent.
    advanced: Fee = [rate](topic:fee-rate) × vsize, where vsize = weight ÷ 4, rounded up. With native SegWit, allow about 68 vB an input, 31 vB an output and 10.5 vB of overhead.
  percentage: An exchange takes its [fee](topic:trading-fees) on each trade. A fund takes [its fee](topic:etf-fees) every year, on whatever the holding is then worth.

followUps: [What are fees right now?, What is a fee rate?]

examples:
  - fee for 250 vbytes at 8 sat/vB
  - how much would 3 inputs and 2 outputs cost at 10 sats per byte
  - what is a 1.5% fee on $2,000
