# The arithmetic of a trade: leverage, liquidation, funding, size, and reward to risk.
unless: [(why|(when|what|which) (did|was))]

phrases:
  short: [short]
  stopThenTarget: [(stop|sl) ... (target|tp|take profit)]
  targetThenStop: [(target|tp|take profit) ... (stop|sl)]
  liquidation: [(liquidation|liquidated|liq|wiped|wipe)]
  leverage: [(leverage|margin|long|short|collateral|perp|equity)]
  exposure: [(notional|exposure|control|position size|(how big|what) is (my|the) position)]
  funding:
    - funding + (how much|cost|pay|annual|annualised|annualized|apr|(a|per) (day|year)|daily|yearly)
  basis: [spot + (basis|carry|annualised|annualized|apr)]
  spotFirst: [spot ... ... (future|futures|contract|quarterly)]
  volatility: [(vol|volatility) + (daily|day) + (annual|annualised|annualized|year|yearly)]
  toAnnual: [(daily|day) ... ... (annual|annualised|annualized|year|yearly)]
  rewardToRisk: [(risk (to|) reward|reward (to|) risk|rr|are are|are multiple)]
  size: [risk + (stop|sl) + (size|how (many|much|big)|position)]

wording:
  liquidation: In practice [liquidation](topic:liquidation) comes a little sooner, because the exchange keeps a maintenance margin and charges fees.
  stops: This is only arithmetic, and leaves out fees. A [stop](topic:order-types) can fill at a worse price than you set.

followUps: [What is leverage?, What is liquidation?]

examples:
  - liquidation price for a 10x long from 60000
  - what does a 3% drop do to my margin at 20x
  - notional of $400 at 25x
  - funding is 0.02%, what does a $30,000 position pay a day
  - risk reward from 60k with a stop at 57k and a target of 69k
  - risking $200, in at 62k, stop 60k, how many btc
  - spot 60k and a 90 day future at 61.5k, annualised basis?
  - 45% annual volatility is how much a day
