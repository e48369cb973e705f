# Someone asks why the price has moved.
cues:
  - <lead> who (just|is|) (dumped|pumped|nuked)
  - (why|how come) + (<rise>|<fall>|up|down|move|moving|flat) + (today|now|this morning|overnight|tonight|last night|yesterday|this week|suddenly|just|lately|recently|24 h|24 hour|atm)
  - (why|how come) (is|are|did|has|) (the|) (bitcoin|we|it|price|market|everything|bitcoin price) (so|) (<rise>|<fall>|up|down|move|moving) (so (much|hard|fast)|again|like this|) <end>
  - why the (sudden|big|) (<rise>|<fall>|move) <end>
  - (catalyst|reason|driver|driving|behind|cause|causing|trigger|explain|what is with|what is up with) + (today|this|sudden|current|recent|latest|overnight) (<word>|) (<rise>|<fall>|move|price action|candle|wick)
  - (what is|what are) (causing|driving|behind|pushing|moving) + (<now>|the (<rise>|<fall>|move) <end>)
  - what (caused|triggered|moved) (the|bitcoin) (<rise>|<fall>|move|price|market|) (today|) <end>
  - what (just|is|) (happened|happening|going on) (to|with) (the|) (bitcoin|price|market) (price|) (today|now|right now|overnight|this morning|last night|) <end>
unless:
  - (fee|hash rate|difficulty|reward|subsidy|balance|transaction|rsi|macd|sentiment|address|mempool|why does|why not)

likelyFrom: 0.55

wording:
  noCause: Nobody can say for sure why it moved.
  headlines: 'These are the latest headlines, which may or may not be related:'
  noHeadlines: The news is unavailable right now.
  meaning:
    beginner: Prices often move with no news at all.
    intermediate: Moves of a few percent are ordinary [volatility](topic:volatility), and explanations are often fitted afterwards. [ETF flows](topic:etf-flows), interest rates and leverage are the usual things to check.
    advanced: Timing alone does not establish a cause. Check whether the move led or followed a headline, whether equities moved with it, and whether [open interest](topic:open-interest) fell, which points to [liquidations](topic:liquidation) instead of spot demand.

followUps: [What moves the price?, What is the market's mood?, What are the latest ETF flows?]

examples:
  - Why did the price move today?
  - why is bitcoin down
  - what's behind this rally
  - why is btc dumping
  - why'd it drop
  - what caused today's pump
  - wtf just happened to the price
  - why so red today
  - any reason for the dip
  - what's moving the market
  - why is my bitcoin down today
  - did some news cause this drop
  - who is selling today
  - what's with the spike
  - explain the last 24 hours of price action
  - is this move news driven
  - what spooked the market
  - anything on the wires that explains the tape
  - whats going on, why are people freaking out
  - my alerts are going off, what happened
  - is this move news driven or just positioning
  - any story behind today's candle
  - what spooked the market
  - did something happen, it's all red
  - what's the excuse for today's drop
