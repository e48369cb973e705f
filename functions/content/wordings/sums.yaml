# How each sum is worded. A template can print the sum's inputs and outputs, and `live.price` tells
# that the latest price was used.

ask:
  alone: true
  beginner: 'I can work that out. What is this figure? **{{what}}**.'
  intermediate: 'One amount is missing: **{{what}}**. What is it?'
  advanced: '**{{what}}** is needed for that calculation. What value should I use?'

impossible:
  alone: true
  beginner: I can't make a sum from those figures. Please check them on the card below.
  intermediate: Those amounts don't fit together, as when more is sold than was bought. Correct them below.
  advanced: The inputs as read have no solution. You can edit each one.

convert:
  question: What is an amount worth in sats or money?
  topic: satoshi-unit
  beginner: |-
    {{#btc}}{{#worth}}{{btc}} ({{inSats}}) is worth **{{worth}}**.{{/worth}}{{^worth}}{{btc}} is **{{inSats}}**.{{/worth}}{{/btc}} {{#buys}}{{money}} buys **{{buys}}**, which is **{{buysSats}}**.{{/buys}} {{#price}}That is with one bitcoin at {{price}}.{{/price}}

    A [sat](topic:satoshi-unit) is the smallest piece of a bitcoin, as a cent is of a dollar. There are 100 million in one coin. So you never need a whole one.
  intermediate: |-
    {{#btc}}{{btc}} is **{{inSats}}**{{#worth}}, worth **{{worth}}** at {{#live.price}}the latest{{/live.price}}{{^live.price}}a{{/live.price}} price of {{price}}{{/worth}}.{{/btc}} {{#buys}}At {{price}}, {{money}} comes to **{{buys}}**, or **{{buysSats}}**.{{/buys}}

    One bitcoin is 100,000,000 [sats](topic:satoshi-unit). A real trade comes out a little worse, after the exchange's [fee and spread](topic:trading-fees).
  advanced: |-
    {{#btc}}{{btc}} = **{{inSats}}**{{#worth}}; × {{price}} = **{{worth}}**{{/worth}}.{{/btc}} {{#buys}}{{money}} ÷ {{price}} = **{{buys}}** = **{{buysSats}}**.{{/buys}}

    Amounts are rounded to a whole [sat](topic:satoshi-unit), of which a coin has 100,000,000. Money values leave out [fees, spread](topic:trading-fees) and slippage.

topUp:
  question: How much more do I need to reach my goal?
  topic: stacking-sats
  beginner: You need **{{short}}** more, which is {{shortSats}}. {{#cost}}That costs **{{cost}}**, with one bitcoin at {{price}}.{{/cost}} The cost moves with the price.
  intermediate: From {{btc}}, another **{{short}}** ({{shortSats}}) reaches the goal{{#cost}}, and costs **{{cost}}** at {{price}}{{/cost}}, before [fees](topic:trading-fees).
  advanced: The shortfall on {{btc}} is **{{short}}** = {{shortSats}}{{#cost}}; × {{price}} = **{{cost}}**{{/cost}}, gross of [fees and spread](topic:trading-fees).

profit:
  question: What is my gain or loss on these trades?
  topic: profit-and-loss
  beginner: |-
    {{#outcome}}That is a **{{outcome}}** ({{totalPct}}).{{/outcome}} You put in {{spent}}, or {{breakEven}} a coin. {{#value}}At {{price}}, your {{held}} is worth {{value}}. Until you sell, that part is only on paper.{{/value}} {{#realised}}What you sold made {{realised}}.{{/realised}}

    This leaves out tax, and any fees you did not give.
  intermediate: |-
    {{#outcome}}{{#value}}At {{price}}, that makes{{/value}}{{^value}}That makes{{/value}} a **{{outcome}}**, or {{totalPct}} on the {{spent}} spent.{{/outcome}} The average cost is {{breakEven}}. {{#value}}The {{held}} still held comes to {{value}}.{{/value}} {{#realised}}Of the total, {{realised}} is realised and {{unrealised}} unrealised.{{/realised}}

    That is [profit or loss](topic:profit-and-loss) before tax. Record the trades in your [portfolio](screen:portfolio) to follow them.
  advanced: |-
    {{#outcome}}P/L is a **{{outcome}}**: {{totalPct}} against an outlay of {{spent}}.{{/outcome}} Basis is {{breakEven}} per BTC. {{#value}}{{held}} marks to {{value}} at {{price}}.{{/value}} {{#realised}}Realised {{realised}}, unrealised {{unrealised}}.{{/realised}}

    Sales relieve [average cost](topic:cost-basis), with the given fees included. Tax rules may match lots differently.

breakEven:
  question: What is my break-even price?
  topic: cost-basis
  beginner: You break even at **{{breakEven}}** a coin. That is your average cost, as you put in {{spent}}. {{#withExitFee}}To cover the fee when you sell, you need **{{withExitFee}}**.{{/withExitFee}} {{#value}}At {{price}}, your {{held}} is worth {{value}}. That is a {{outcome}}.{{/value}}
  intermediate: The [average cost](topic:cost-basis), and so the break-even price, is **{{breakEven}}**, on {{spent}} spent. {{#withExitFee}}A sale's own fee lifts that to **{{withExitFee}}**.{{/withExitFee}} {{#value}}With bitcoin at {{price}}, {{held}} comes to {{value}}, a {{outcome}} ({{totalPct}}).{{/value}}
  advanced: Break-even = cost ÷ size = **{{breakEven}}**, a size-weighted [average](topic:cost-basis) over an outlay of {{spent}}. {{#value}}Marking {{held}} at {{price}} gives a {{outcome}}.{{/value}} A fee on the way out raises it{{#withExitFee}} to **{{withExitFee}}**{{/withExitFee}}.

newAverage:
  question: How much would move my average cost?
  topic: cost-basis
  beginner: You would need **{{more}}** more at {{price}}. That costs **{{cost}}**, and brings your average to {{goal}}. It also puts more of your money at risk.
  intermediate: Adding **{{more}}** at {{price}}, for **{{cost}}**, moves the [average cost](topic:cost-basis) from {{entry}} to {{goal}}. The position grows, and so does any further loss.
  advanced: '{{btc}} × ({{entry}} − {{goal}}) ÷ ({{goal}} − {{price}}) = **{{more}}**, or **{{cost}}**. The [basis](topic:cost-basis) moves, but the unrealised P/L does not.'

shortProfit:
  question: What is my gain or loss on a short?
  topic: short-selling
  beginner: That is a **{{outcome}}**. You bet on a fall with {{size}}, from {{entry}}. The price used is {{price}}. Such a bet is called a [short](topic:short-selling), and it loses when the price goes up.
  intermediate: At {{price}}, a [short](topic:short-selling) of {{size}} opened at {{entry}} shows a **{{outcome}}**. It breaks even at {{breakEven}}.
  advanced: '{{size}} × ({{entry}} − {{price}}), less given fees, leaves a **{{outcome}}**; break-even {{breakEven}}. That assumes a linear contract, without [funding](topic:funding-rate).'

targetPrice:
  question: What price would reach my goal?
  topic: profit-and-loss
  beginner: One bitcoin would have to cost **{{target}}**. {{#fromToday}}That is {{fromToday}} from {{price}}.{{/fromToday}} This is just a sum. Nobody knows if the price will get there.
  intermediate: It takes a price of **{{target}}**{{#fromToday}}, a move of {{fromToday}} from {{price}}{{/fromToday}}, before fees and tax. That is arithmetic, and not a forecast.
  advanced: Solving for price gives **{{target}}**{{#fromToday}} ({{fromToday}} against {{price}}){{/fromToday}}, gross of exit costs and tax. It implies no probability of getting there.

regularBuying:
  question: How would regular buys work out?
  topic: dollar-cost-averaging
  beginner: |-
    {{#buysNeeded}}It takes **{{buysNeeded}} {{every}}s** to reach {{goalBtc}}.{{/buysNeeded}} {{#each}}It takes **{{each}} a {{every}}** to reach {{goalBtc}} in {{years}}, at {{price}} a coin.{{/each}} {{#buys}}{{amount}} a {{every}} adds up to **{{putIn}}** over {{buys}} {{every}}s.{{/buys}} {{#gathered}}At {{price}} a coin, that would buy {{gathered}}.{{/gathered}} {{#worth}}At {{later}} it would be worth **{{worth}}**.{{/worth}} {{#grown}}At {{yearlyPct}} a year, it would grow to **{{grown}}**.{{/grown}}

    The price will change, so this is not a forecast.
  intermediate: |-
    {{#buysNeeded}}{{goalBtc}} is **{{buysNeeded}} {{every}}s** away.{{/buysNeeded}} {{#each}}Gathering {{goalBtc}} within {{years}} needs **{{each}} each {{every}}** if the price stays at {{price}}, or {{putIn}} in all.{{/each}} {{#buys}}{{buys}} buys of {{amount}}, one each {{every}}, put in **{{putIn}}**{{#gathered}} and gather {{gathered}} if the price stays at {{price}}{{/gathered}}.{{/buys}} {{#worth}}A price of {{later}} values that at **{{worth}}**.{{/worth}} {{#grown}}Compounding {{yearlyPct}} a year turns the buys into **{{grown}}**.{{/grown}}

    That is no forecast, and fees take a share. You can follow such buys in your [plan](screen:plan).
  advanced: |-
    {{#buysNeeded}}Reaching {{goalBtc}} needs **{{buysNeeded}} {{every}}s**.{{/buysNeeded}} {{#each}}{{goalBtc}} × {{price}} = {{putIn}}, or **{{each}} per {{every}}** for {{years}}.{{/each}} {{#buys}}{{amount}} × {{buys}} = **{{putIn}}**{{#gathered}}, or {{gathered}} at a constant {{price}}{{/gathered}}{{#worth}}, marking to **{{worth}}** at {{later}}{{/worth}}.{{/buys}} {{#grown}}As an annuity at {{yearlyPct}} effective, the future value is **{{grown}}**.{{/grown}}

    A year counts as 365 days, 52 weeks or 12 months. The real cost is the harmonic mean of the prices paid, plus fees, so this is no forecast.

growth:
  question: How does steady yearly growth work out?
  topic: profit-and-loss
  beginner: '{{#becomes}}{{start}} would grow to **{{becomes}}** in {{years}}, at {{yearlyPct}} a year.{{/becomes}}{{#rate}}That is **{{rate}}** a year, to go from {{start}} to {{end}}{{^end}}{{times}} that{{/end}} in {{years}}.{{/rate}}{{#takes}}It would take **{{takes}}** to go from {{start}} to {{end}}{{^end}}{{times}} that{{/end}}, at {{yearlyPct}} a year.{{/takes}} This is a sum, not a forecast. Real prices jump up and down.'
  intermediate: '{{#becomes}}Compounding {{yearlyPct}} for {{years}} turns {{start}} into **{{becomes}}**.{{/becomes}}{{#rate}}The compound yearly rate between {{start}} and {{end}}{{^end}}{{times}} that{{/end}} over {{years}} is **{{rate}}**.{{/rate}}{{#takes}}Compounding {{yearlyPct}} turns {{start}} into {{end}}{{^end}}{{times}} that{{/end}} after **{{takes}}**.{{/takes}} Each year builds on the last. That is no forecast.'
  advanced: '{{#becomes}}{{start}} × (1 + {{yearlyPct}}) over {{years}} = **{{becomes}}**.{{/becomes}}{{#rate}}CAGR = ({{end}}{{^end}}{{times}} that{{/end}} ÷ {{start}})^(1/t) − 1 = **{{rate}}**, with t = {{years}}.{{/rate}}{{#takes}}t = ln({{end}}{{^end}}{{times}} that{{/end}} ÷ {{start}}) ÷ ln(1 + {{yearlyPct}}) = **{{takes}}**.{{/takes}} A constant rate hides [drawdowns](topic:drawdown), and predicts nothing.'

priceMove:
  question: What is left after a rise or a fall?
  topic: volatility
  beginner: '{{start}} would become **{{end}}**. That is a change of {{difference}}, or {{overall}}. This is a sum, not a forecast.'
  intermediate: From {{start}}, that ends at **{{end}}** ({{overall}}, {{difference}}). Moves do not simply add up, since each starts where the last ended. That is only arithmetic.
  advanced: Compounded on {{start}}, the result is **{{end}}**, a net {{overall}} or {{difference}}. Returns multiply, so an equal rise and fall leave a loss.

percentChange:
  question: What percent is the move between two prices?
  topic: volatility
  beginner: Going from {{start}} to {{end}} is a change of **{{overall}}**. This is a sum, not a forecast.
  intermediate: '{{end}} is **{{overall}}** against {{start}}, or {{multiple}}. That is only arithmetic.'
  advanced: '{{end}} ÷ {{start}} − 1 = **{{overall}}** ({{multiple}}), as a simple and not a log return.'

recovery:
  question: What rise would undo a fall?
  topic: drawdown
  beginner: It takes a rise of **{{rise}}** to undo a fall of {{fallPct}}. The rise has to be bigger, because it starts from less.
  intermediate: After a {{fallPct}} [drawdown](topic:drawdown), breaking even needs a gain of **{{rise}}**, since it is earned on a smaller base.
  advanced: Required return = d ÷ (1 − d) = **{{rise}}** for d = {{fallPct}}. It is convex, so deep [drawdowns](topic:drawdown) cost disproportionately.

networkFee:
  question: What is this payment's fee or its rate?
  topic: fee-rate
  beginner: |-
    {{#paidRate}}You paid a [rate](topic:fee-rate) of **{{paidRate}}**, for a size of {{size}}.{{/paidRate}}{{#fee}}The fee is **{{fee}}**{{#worth}}, or about {{worth}}{{/worth}}. That is for a size of {{size}}, at a [rate](topic:fee-rate) of {{rate}}.{{/fee}} {{#extra}}It is **{{extra}}** more than before.{{/extra}}

    It works like postage by weight. The amount that you send does not change it.
  intermediate: '{{#paidRate}}Spread over {{size}}, that fee is **{{paidRate}}**.{{/paidRate}}{{#fee}}{{size}} × {{#live.rate}}the median of {{/live.rate}}{{rate}} comes to **{{fee}}**{{#worth}} ({{worth}}){{/worth}}{{#extra}}, which is **{{extra}}** more than at {{oldRate}}{{/extra}}.{{/fee}} Size grows with the number of inputs and outputs, and not with the amount sent.'
  advanced: '{{#paidRate}}Fee ÷ {{size}} = **{{paidRate}}**.{{/paidRate}}{{#fee}}Fee = [rate](topic:fee-rate) × vsize = {{rate}} × {{size}} = **{{fee}}**{{#worth}}, {{worth}} at {{price}}{{/worth}}{{#extra}}: **{{extra}}** over {{oldRate}}{{/extra}}.{{/fee}} With native SegWit, allow about 68 vB an input, 31 vB an output and 10.5 vB of overhead.'

percentFee:
  question: What is this fee in money and in percent?
  topic: trading-fees
  beginner: The fee costs **{{cost}}{{costBtc}}**{{#years}} over {{years}}{{/years}}. That is **{{share}}** of {{#cost}}{{amount}}{{/cost}}{{^cost}}{{btc}}{{/cost}}. It leaves you {{left}}{{leftBtc}}.
  intermediate: On {{#cost}}{{amount}}{{/cost}}{{^cost}}{{btc}}{{/cost}}, that comes to **{{cost}}{{costBtc}}** (**{{share}}**){{#years}} in {{years}}{{/years}}, leaving {{left}}{{leftBtc}}. An exchange takes its [fee](topic:trading-fees) on each trade, and a fund takes [its fee](topic:etf-fees) every year.
  advanced: Cost is **{{cost}}{{costBtc}}**, a drag of **{{share}}** that nets {{left}}{{leftBtc}} from {{#cost}}{{amount}}{{/cost}}{{^cost}}{{btc}}{{/cost}}{{#years}}, compounded for {{years}} at a constant price{{/years}}. [Spread](topic:trading-fees) and slippage come on top.

leverage:
  question: Where would this position be liquidated?
  topic: liquidation
  beginner: |-
    {{#totalPct}}At {{exit}}, your money changes by **{{totalPct}}**{{#outcome}}, a **{{outcome}}**{{/outcome}}.{{/totalPct}} {{#swingPct}}A {{movePct}} move wins or loses **{{swingPct}}** of your money{{#swing}}, or {{swing}}{{/swing}}.{{/swingPct}} At {{times}}, you lose it all if the price goes **{{wipeOut}}** the wrong way. {{#liquidation}}From {{entry}}, that is **{{liquidation}}**.{{/liquidation}}

    This is called [liquidation](topic:liquidation). In real life it comes a bit sooner.
  intermediate: |-
    {{#totalPct}}Closing at {{exit}} returns **{{totalPct}}** on the margin{{#outcome}}, a **{{outcome}}** before fees{{/outcome}}.{{/totalPct}} {{#swingPct}}At {{times}}, a {{movePct}} move changes the margin by **{{swingPct}}**{{#swing}} ({{swing}}){{/swing}}.{{/swingPct}} A {{times}} {{side}} is wiped out by a move of about **{{wipeOut}}** against it{{#liquidation}}, near **{{liquidation}}** from an entry at {{entry}}{{/liquidation}}. {{#position}}The position is {{position}}.{{/position}}

    [Liquidation](topic:liquidation) comes a little sooner, because the exchange keeps a maintenance margin.
  advanced: |-
    {{#totalPct}}Return on margin at {{exit}} is **{{totalPct}}**{{#outcome}}: a gross **{{outcome}}**{{/outcome}}.{{/totalPct}} {{#swingPct}}{{movePct}} × {{times}} = **{{swingPct}}** of margin{{#swing}}, {{swing}}{{/swing}}.{{/swingPct}} Bankruptcy distance for an isolated {{side}} is 1 ÷ {{times}} = **{{wipeOut}}**{{#liquidation}}: **{{liquidation}}** on an entry of {{entry}}{{/liquidation}}. {{#position}}Notional is {{position}}.{{/position}}

    Maintenance margin, fees and funding pull the real [liquidation](topic:liquidation) price closer, and it triggers on the mark price.

tradeRisk:
  question: What are this trade's risk and size?
  topic: position-sizing
  beginner: '{{#ratio}}You could gain **{{ratio}}** times what you risk, or {{ratio}}:1.{{/ratio}} {{#size}}With **{{size}}**, you lose {{atRisk}} if the price hits your stop.{{/size}} Your [stop](topic:order-types) is {{distance}} from {{entry}}. This is just a sum. The real loss can be bigger.'
  intermediate: '{{#ratio}}Reward to risk is **{{ratio}}:1**.{{/ratio}} {{#size}}A position of **{{size}}** ({{position}}) loses {{atRisk}} at the stop.{{/size}} An entry at {{entry}} leaves {{distance}} to {{stop}}. That leaves out fees, and a [stop](topic:order-types) can fill at a worse price.'
  advanced: '{{#ratio}}(Target − entry) ÷ (entry − stop) = **{{ratio}}:1**.{{/ratio}} {{#size}}Size = {{atRisk}} ÷ stop distance = **{{size}}**, {{position}} notional.{{/size}} {{stop}} lies {{distance}} off {{entry}}. Gaps, slippage and fees widen the realised risk.'

funding:
  question: What would funding cost this position?
  topic: funding-rate
  beginner: '{{#each}}That is {{each}} each time, or **{{daily}}** a day.{{/each}} {{#overall}}Over {{years}} it adds up to **{{overall}}**.{{/overall}} This [charge](topic:funding-rate) is paid three times a day. Over a year it makes {{yearly}}.'
  intermediate: '{{#each}}On {{position}}, {{ratePct}} every eight hours costs {{each}} a payment and **{{daily}}** daily{{#overall}}, so **{{overall}}** in {{years}}{{/overall}}.{{/each}} As a yearly rate, that [funding](topic:funding-rate) is {{yearly}}.'
  advanced: '{{ratePct}} × 3 × 365 = **{{yearly}}** simple. {{#each}}Notional of {{position}} pays {{each}} per interval, **{{daily}}** per day{{#overall}}, **{{overall}}** for {{years}}{{/overall}}.{{/each}} The [rate](topic:funding-rate) resets each interval.'

blocks:
  question: How many blocks or coins is that?
  topic: block-time
  beginner: That is about **{{found}} [blocks](topic:block)** in **{{takes}}**. {{#issued}}They bring **{{issued}}** in new coins.{{/issued}} A new block comes about every ten minutes.
  intermediate: '{{#sharePct}}{{sharePct}} of the hash rate finds{{/sharePct}}{{^sharePct}}Miners find{{/sharePct}} **{{found}} blocks** over **{{takes}}** on average{{#issued}}, earning **{{issued}}** before fees{{/issued}}.'
  advanced: At the 600-second target, expect **{{found}} blocks** per **{{takes}}**{{#issued}}, or **{{issued}}** at the present subsidy{{/issued}}. [Arrivals](topic:block-time) are Poisson, so short spans vary widely.

subsidy:
  question: What is the reward at a given block?
  topic: block-reward
  beginner: Each [block](topic:block) then brings **{{subsidy}}** in new coins. The amount is cut in half about every four years.
  intermediate: The [subsidy](topic:block-reward) {{#halvings}}{{halvings}} halvings after{{/halvings}}{{^halvings}}at{{/halvings}} block {{height}} is **{{subsidy}}**. Fees come on top.
  advanced: 50 BTC shifted right once per 210,000 blocks gives **{{subsidy}}** for height {{height}}{{#halvings}} plus {{halvings}} eras{{/halvings}}.

supplyShare:
  question: What share of all bitcoin is that?
  topic: supply-cap
  beginner: '{{btc}} is **{{share}}** of all 21 million coins. At most {{people}} people could each have that much.'
  intermediate: Against the [cap](topic:supply-cap) of 21 million, {{btc}} makes up **{{share}}**, which leaves room for {{people}} such holders.
  advanced: '{{btc}} ÷ 21,000,000 = **{{share}}**, or 1 in {{people}}. [Lost](topic:lost-coins) and unissued coins make the effective share larger.'

marketCapAt:
  question: What price and market cap go together?
  topic: market-cap
  beginner: '{{#whole}}At {{price}} each, all coins would be worth **{{whole}}**.{{/whole}} {{#each}}If all coins were worth {{cap}}, one would cost **{{each}}**.{{/each}} There are {{coins}} so far. This is a sum, not a forecast.'
  intermediate: 'With {{coins}} issued, {{#whole}}a price of {{price}} means a [market cap](topic:market-cap) of **{{whole}}**.{{/whole}} {{#each}}a [market cap](topic:market-cap) of {{cap}} means a price of **{{each}}**.{{/each}} That is only arithmetic.'
  advanced: '{{#whole}}{{price}} × {{coins}} = **{{whole}}**.{{/whole}} {{#each}}{{cap}} ÷ {{coins}} = **{{each}}**.{{/each}} Capitalisation is set at the margin, so it is not the inflow required.'

mvrvFrom:
  question: What is MVRV at these prices?
  topic: mvrv
  beginner: '[MVRV](topic:mvrv) is **{{mvrv}}**. It is the price, {{price}}, split by {{realised}}. Over 1 means that coins are up on the whole.'
  intermediate: A price of {{price}} over a realised price of {{realised}} gives an [MVRV](topic:mvrv) of **{{mvrv}}**.
  advanced: '[MVRV](topic:mvrv) = {{price}} ÷ {{realised}} = **{{mvrv}}**, since supply cancels out of both caps.'

macdFrom:
  question: What is MACD from these two averages?
  topic: macd
  beginner: The [MACD](topic:macd) line is **{{line}}**. It is the fast average less the slow one.
  intermediate: An EMA 12 of {{fast}} against an EMA 26 of {{slow}} puts [MACD](topic:macd) at **{{line}}**.
  advanced: '{{fast}} − {{slow}} = **{{line}}**. The [signal](topic:macd) is a 9-period EMA of that, so it needs history.'

rsiFrom:
  question: What is RSI from this gain and loss?
  topic: rsi
  beginner: '[RSI](topic:rsi) is **{{rsi}}** out of 100. It is the gain as a share of all the moves.'
  intermediate: An average gain of {{gain}} against an average loss of {{loss}} gives an [RSI](topic:rsi) of **{{rsi}}**.
  advanced: With RS = {{gain}} ÷ {{loss}}, [RSI](topic:rsi) = 100 − 100 ÷ (1 + RS) = **{{rsi}}**.

basis:
  question: What is this future's premium?
  topic: futures
  beginner: The [future](topic:futures) is **{{premium}}** from the plain price of {{price}}. {{#yearly}}Over a full year, that would be **{{yearly}}**.{{/yearly}}
  intermediate: '{{future}} against spot at {{price}} is a [basis](topic:futures) of **{{premium}}**{{#yearly}}, or **{{yearly}}** a year with {{years}} to run{{/yearly}}.'
  advanced: F ÷ S − 1 = **{{premium}}**{{#yearly}}, annualising simply to **{{yearly}}** over {{years}}{{/yearly}}, before margin costs and counterparty risk.

yearlyVolatility:
  question: What is this daily volatility a year?
  topic: volatility
  beginner: Swings of {{dailyPct}} a day come to about **{{yearly}}** over a year. Ups and downs partly cancel out.
  intermediate: Daily [volatility](topic:volatility) of {{dailyPct}} annualises to **{{yearly}}**, as bitcoin trades on all 365 days.
  advanced: '{{dailyPct}} × √365 = **{{yearly}}**. That assumes independent returns, and understates clustered, fat-tailed risk.'
