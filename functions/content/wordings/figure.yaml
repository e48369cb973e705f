# How each live figure is worded. The first paragraph is the reading, which can stand beside others.
# `{{high | money}}` prints a fact in one of the FORMATS of src/assistant/wording.js.

price:
  question: What is the price right now?
  topic: bitcoin-price
  alone: true
  followUps:
    [Why did the price move today?, What is the market's mood?, How far are we from the record?]
  card: { label: Bitcoin price, value: '{{now | money}}', screen: markets }
  beginner: |-
    One bitcoin costs **{{now | money}}**. {{#day}}That is {{day | move}} in 24 hours.{{/day}}

    There is no official price. Buyers and sellers agree on one all day and night, as at a market stall. Satlight shows the middle price from a few [exchanges](topic:exchange), the firms where people trade.
  intermediate: |-
    Bitcoin is at **{{now | money}}**{{#day}}, {{day | move}} on the day{{/day}}. {{#week}}Over the past week it is {{week | move}}.{{/week}}

    This is the median of several [exchanges](topic:exchange), so one odd quote cannot move it. Set the day's change against the week's before reading much into it, as moves of 2% or 3% a day are ordinary [volatility](topic:volatility).
  advanced: |-
    Spot is **{{now | exactMoney}}**{{#day}}, {{day | exactMove}} over 24 hours{{/day}}, as the median of {{sources}}. {{#week}}On seven days it is {{week | move}}.{{/week}}

    The median is unweighted and uses last trades, so it says nothing about spread or [depth](topic:liquidity) and is not an executable price. The 24-hour change is a rolling window, which can shift because an old move drops out of it.

marketCap:
  question: What is the market cap today?
  topic: market-cap
  card: { label: Market cap, value: '{{cap | largeMoney}}', screen: markets }
  beginner: All the bitcoin in the world is worth about **{{cap | largeMoney}}**. That is at a price of {{now | money}}.
  intermediate: '[Market cap](topic:market-cap) is **{{cap | largeMoney}}**, with bitcoin at {{now | money}}.'
  advanced: '{{issued | number}} BTC issued × {{now | money}} gives a capitalisation of **{{cap | largeMoney}}**, lost coins included.'

allTimeHigh:
  question: How far are we from the record?
  topic: all-time-high
  card: { label: All-time high, value: '{{high | money}}', screen: markets }
  beginner: The highest price so far is **{{high | money}}**, on {{date | day}}. At {{now | money}}, the price is {{gap | gap}} that.
  intermediate: The [all-time high](topic:all-time-high) of **{{high | money}}** was set on {{date | day}}, and {{now | money}} stands {{gap | gap}} it.
  advanced: '{{date | day}} printed the intraday all-time high, **{{high | money}}**. Spot of {{now | money}} sits {{gap | gap}} it. {{#climb}}Regaining it takes a rise of {{climb | percent}}.{{/climb}}'

range:
  question: What are the recent highs and lows?
  topic: support-and-resistance
  card: { label: 24-hour high, value: '{{high | money}}', screen: markets }
  beginner: In the last 24 hours the low was **{{low | money}}** and the high was **{{high | money}}**. In the past week it ran from {{weekLow | money}} to {{weekHigh | money}}. The price is {{now | money}}.
  intermediate: Bitcoin is at {{now | money}}, within a 24-hour range of **{{low | money}}** to **{{high | money}}**. Over 7 days it ran from {{weekLow | money}} to {{weekHigh | money}}, and over 30 from {{monthLow | money}} to {{monthHigh | money}}.
  advanced: Hourly candles give a 24-hour low of **{{low | money}}** and high of **{{high | money}}**, against spot at {{now | money}}. The 7-day extremes are {{weekLow | money}} and {{weekHigh | money}}, and the 30-day ones {{monthLow | money}} and {{monthHigh | money}}, on one venue.

volume:
  question: How much is being traded in a day?
  topic: volume
  card: { label: Volume · daily, value: '{{btc | rough}} BTC', screen: markets }
  beginner: About **{{btc | rough}} BTC** changed hands on the last full day. That counts just the [exchange](topic:exchange) behind our chart. A usual day this month saw {{usual | rough}} BTC.
  intermediate: The last full day's [volume](topic:volume) was **{{btc | rough}} BTC**, against a 30-day average of {{usual | rough}} BTC, on one exchange.
  advanced: The last closed daily candle has a volume of **{{btc | rough}} BTC** (30-day mean {{usual | rough}} BTC). That is a single spot venue, without derivatives or ETFs.

volatility:
  question: How much has the price been swinging?
  topic: volatility
  card: { label: Average daily move, value: '{{typical | percent}}', screen: markets }
  beginner: This past month, the price moved about **{{typical | percent}}** on a usual day. That could be up or down.
  intermediate: The average daily move over the last 30 days is **{{typical | percent}}**, or {{yearly | percent}} as annualised [volatility](topic:volatility).
  advanced: 30-day realised volatility is **{{yearly | percent}}**, annualised over 365 days; the mean absolute daily return is {{typical | percent}}.

rsi:
  question: What is RSI right now?
  topic: rsi
  followUps: [What is MACD right now?, Why did the price move today?]
  card: { label: 'RSI 14 · {{name}}', value: '{{rsi | tenths}}', screen: markets }
  beginner: >-
    The {{name}} [RSI](topic:rsi) reads **{{rsi | tenths}}** out of 100.
    {{#isHigh}}That is high. Over 70 means the price has risen fast.{{/isHigh}}
    {{#isLow}}That is low. Under 30 means the price has fallen fast.{{/isLow}}
    {{#isBetween}}That is neither high nor low. People call it high above 70 and low under 30.{{/isBetween}}
  intermediate: >-
    The {{name}} [RSI](topic:rsi) is **{{rsi | tenths}}**, which is
    {{#isHigh}}overbought, above the 70 line{{/isHigh}}{{#isLow}}oversold, below the 30 line{{/isLow}}{{#isBetween}}neutral: neither overbought (above 70) nor oversold (below 30){{/isBetween}}.
    It was {{earlier | tenths}} seven {{candle}}s ago.
  advanced: >-
    [RSI(14)](topic:rsi) on the open {{name}} candle stands at **{{rsi | tenths}}**, from {{earlier | tenths}} seven bars back:
    {{#isHigh}}overbought{{/isHigh}}{{#isLow}}oversold{{/isLow}}{{#isBetween}}neutral, neither overbought nor oversold,{{/isBetween}} by the 70/30 convention.

macd:
  question: What is MACD right now?
  topic: macd
  followUps: [What is RSI right now?, Where are the EMAs today?]
  card: { label: 'MACD · {{name}}', value: '{{line | signed}}', screen: markets }
  beginner: The {{name}} [MACD](topic:macd) reads **{{line | signed}}**, {{side}} its slower line. So the recent push has been {{#isAbove}}upward{{/isAbove}}{{^isAbove}}downward{{/isAbove}}.
  intermediate: The {{name}} [MACD](topic:macd) is **{{line | signed}}**, {{side}} its signal line at {{signal | signed}}. The histogram is {{histogram | signed}} and {{trend}}. Traders read that as {{#isAbove}}bullish{{/isAbove}}{{^isAbove}}bearish{{/isAbove}} momentum.
  advanced: '[MACD(12,26,9)](topic:macd), {{name}}: line **{{line | signed}}**, {{side}} the signal ({{signal | signed}}), with a {{trend}} histogram of {{histogram | signed}}. {{#sinceCross}}This is candle {{sinceCross}} since the cross.{{/sinceCross}}'

ema:
  question: Where are the EMAs today?
  topic: ema
  followUps: [Where is the 200-day average?]
  card: { label: 'EMA {{length}} · {{name}}', value: '{{average | money}}', screen: markets }
  beginner: 'The price is {{now | money}}. {{#averages}}Its {{length}}-{{candle}} [average](topic:ema) is **{{average | money}}**. The price is {{gap | gap}} that. {{/averages}}'
  intermediate: '{{#averages}}The {{length}}-{{candle}} [EMA](topic:ema) is at **{{average | money}}**, and {{now | money}} stands {{gap | gap}} it. {{/averages}}'
  advanced: 'On {{name}} candles, the open one included, spot of {{now | money}} sits {{#averages}}{{gap | gap}} [EMA({{length}})](topic:ema), **{{average | money}}**; {{/averages}}each lags by about half its length.'

sma:
  question: Where is the moving average now?
  topic: simple-moving-average
  card: { label: 'SMA {{length}} · {{name}}', value: '{{average | money}}', screen: markets }
  beginner: 'The price is {{now | money}}. {{#averages}}Its {{length}}-{{candle}} [average](topic:simple-moving-average) is **{{average | money}}**. The price is {{gap | gap}} that. {{/averages}}'
  intermediate: '{{#averages}}The {{length}}-{{candle}} [moving average](topic:simple-moving-average) is at **{{average | money}}**, and {{now | money}} stands {{gap | gap}} it. {{/averages}}'
  advanced: 'On {{name}} candles, the open one included, spot of {{now | money}} sits {{#averages}}{{gap | gap}} [SMA({{length}})](topic:simple-moving-average), **{{average | money}}**; {{/averages}}all closes weigh the same.'

sentiment:
  question: What is the market's mood?
  topic: sentiment
  followUps: [What is RSI right now?, Why did the price move today?]
  card: { label: 'Sentiment · {{band}}', value: '{{score}}', screen: sentiment }
  beginner: The [market's mood](topic:sentiment) is **{{band}}**, at **{{score}}** out of 100. A low score means fear. A high one means people are keen.
  intermediate: '[Sentiment](topic:sentiment) is **{{score}}** out of 100, in the **{{band}}** band, as of {{date | day}}. {{#weekAgo}}A week earlier it was {{weekAgo}}.{{/weekAgo}} Its parts range from {{highest}} down to {{lowest}}.'
  advanced: 'The [sentiment score](topic:sentiment) closed at **{{score}}** (**{{band}}**) on {{date | day}}{{#weekAgo}}, from {{weekAgo}} seven days before{{/weekAgo}}. Its components: {{parts}}.'

hashRate:
  question: What is the hash rate now?
  topic: hash-rate
  card: { label: Hash rate, value: '{{value | number}} EH/s', screen: onchain }
  beginner: The [hash rate](topic:hash-rate) is about **{{value | number}} EH/s**. That is the power of all [miners](topic:mining) put together. Each [EH/s](topic:hash-rate) is a billion billion guesses a second.
  intermediate: Miners are running at a [hash rate](topic:hash-rate) of roughly **{{value | number}} EH/s**. {{#trend}}That is {{trend | move}} in a month.{{/trend}}
  advanced: Difficulty and block times imply a [hash rate](topic:hash-rate) near **{{value | number}} EH/s**. {{#trend}}The daily estimate, which is noisy, is {{trend | move}} on 30 days earlier.{{/trend}}

activeAddresses:
  question: How many addresses are active today?
  topic: active-addresses
  card: { label: Active addresses, value: '{{value | number}}', screen: onchain }
  beginner: About **{{value | rough}}** [addresses](topic:active-addresses) sent or got coins on {{date}}. One person can have lots of them.
  intermediate: There were **{{value | number}}** [active addresses](topic:active-addresses) on {{date}}. {{#trend}}That is {{trend | move}} in a month.{{/trend}}
  advanced: '{{date}} saw **{{value | number}}** distinct [active addresses](topic:active-addresses), unclustered{{#trend}}, {{trend | move}} on 30 days earlier, weekday effects included{{/trend}}.'

medianFee:
  question: Are fees high right now?
  topic: fee-rate
  alone: true
  card: { label: Median fee, value: '{{median | feeRate}}', screen: onchain }
  beginner: |-
    {{#verdict}}**{{verdict}}.**{{/verdict}} A usual payment costs about **{{cost}}**{{#goingRate}}, at the going [rate](topic:fee-rate) of {{goingRate}}{{/goingRate}}. {{#median}}The [median](topic:fee-rate), or middle, fee is {{median | feeRate}}.{{/median}} {{^verdict}}I can't tell just now if that is high or low.{{/verdict}}

    A [sat](topic:satoshi-unit) is the smallest piece of a bitcoin. The fee depends on how busy things are, and not on how much you send. Your [wallet](topic:wallet) shows the exact fee before you pay.
  intermediate: |-
    {{#verdict}}**{{verdict}}.**{{/verdict}} A typical {{size}} vB payment costs about **{{cost}}**{{#goingRate}}, at the half-hour [rate](topic:fee-rate) of {{goingRate}}{{/goingRate}}. {{#median}}The median [fee rate](topic:fee-rate) is **{{median | feeRate}}**.{{/median}} {{^verdict}}The last month's fees are unavailable, so I can't say whether that is high.{{/verdict}}

    Fee = rate × size, whatever the amount sent. Bid more for a quick confirmation, or less if you can wait in the [mempool](topic:mempool). Exchanges set their own withdrawal fees.
  advanced: |-
    {{#verdict}}**{{verdict}}**, against the last 30 days.{{/verdict}} A one-input, two-output native SegWit spend of {{size}} vB pays **{{cost}}**{{#goingRate}} at the three-block estimate of {{goingRate}}{{/goingRate}}. {{#median}}The median [fee rate](topic:fee-rate) stands at **{{median | feeRate}}**.{{/median}} {{^verdict}}The 30-day history is unavailable, so there is no verdict.{{/verdict}}

    A median describes recent demand and lags a sudden burst, so check the virtual size queued above your bid in the [mempool](topic:mempool). Each extra native SegWit input adds about 68 vB. A low bid can be raised later with [RBF or CPFP](topic:stuck-transaction).

blockHeight:
  question: What block are we on now?
  topic: block-height
  card: { label: Block height, value: '{{height | number}}', screen: onchain }
  beginner: The newest [block](topic:block) is number **{{height | number}}**.
  intermediate: The [block height](topic:block-height) is **{{height | number}}**, with {{toHalving | number}} blocks to the next halving.
  advanced: 'The chain tip is at [height](topic:block-height) **{{height | number}}**: {{toRetarget | number}} short of the next retarget and {{toHalving | number}} short of the halving.'

retarget:
  question: When does the difficulty next change?
  topic: difficulty
  card:
    { label: Next difficulty adjustment, value: '{{toRetarget | number}} blocks', screen: onchain }
  beginner: In about {{retargetDays | tenths}} days. That is when the network next resets [how hard](topic:difficulty) it is to add a [block](topic:block). There are **{{toRetarget | number}} blocks** to go.
  intermediate: The next [difficulty](topic:difficulty) adjustment is **{{toRetarget | number}} blocks** away, or about {{retargetDays | tenths}} days.
  advanced: '[Difficulty](topic:difficulty) retargets at height {{retargetHeight | number}}, in **{{toRetarget | number}} blocks**: {{retargetDays | tenths}} days at the ten-minute target.'

halving:
  question: When is the next halving?
  topic: halving
  followUps: [When was the last halving?]
  card: { label: Next halving, value: '{{halvingDays | number}} days', screen: onchain }
  beginner: The next [halving](topic:halving) should come in **{{halvingDate | month}}**. That is {{toHalving | number}} [blocks](topic:block) away, or about {{halvingDays | number}} days. The new coins in each block will drop from {{subsidy | exact}} to {{nextSubsidy | exact}} BTC.
  intermediate: The next [halving](topic:halving) is due around **{{halvingDate | day}}**, in **{{toHalving | number}} blocks** or about {{halvingDays | number}} days. At block {{halvingHeight | number}} the subsidy falls from {{subsidy | exact}} to {{nextSubsidy | exact}} BTC.
  advanced: Ten-minute blocks from height {{height | number}} put the [halving](topic:halving) at {{halvingHeight | number}} on about **{{halvingDate | day}}** (**{{toHalving | number}} blocks**, {{halvingDays | number}} days), when the subsidy of {{subsidy | exact}} BTC becomes {{nextSubsidy | exact}}.

supply:
  question: How many coins have been mined so far?
  topic: supply-cap
  card: { label: Issued so far, value: '{{issued | number}} BTC', screen: onchain }
  beginner: About **{{millions | tenths}} million** coins exist. That is {{issued | ofSupply}} of the 21 million. About {{unissued | rough}} are left to be made.
  intermediate: '**{{issued | number}} BTC** have been issued so far, {{issued | ofSupply}} of the 21 million. About {{unissued | number}} remain, arriving at {{minedDaily | number}} a day.'
  advanced: Scheduled issuance at height {{height | number}} is **{{issued | number}} BTC** ({{issued | ofSupply}} of 21 million), before unclaimed and burnt coins. {{unissued | number}} are still to come, at {{minedDaily | number}} daily.

etfFlow:
  question: What were the latest ETF flows?
  topic: etf-flows
  followUps: [How much do the ETFs hold now?]
  card: { label: ETF net flow, value: '{{net | signed}} BTC', screen: etf }
  beginner: US bitcoin funds, called [ETFs](topic:spot-etf), {{#isOut}}lost{{/isOut}}{{^isOut}}took in{{/isOut}} about **{{size | rough}} BTC** on {{date | day}}. That is called a [net {{#isOut}}outflow{{/isOut}}{{^isOut}}inflow{{/isOut}}](topic:etf-flows).
  intermediate: US spot [ETFs](topic:spot-etf) had a **{{net | flow}}**{{#worth}} ({{worth | largeMoney}}){{/worth}} on {{date | day}}. The last five trading days add up to a {{week | flow}}.
  advanced: >-
    US spot ETF creations less redemptions for {{date | day}} came to a **{{net | flow}}**{{#worth}}, or {{worth | largeMoney}}{{/worth}}{{#timesMined}}, which is {{timesMined | tenths}} times daily issuance{{/timesMined}}.
    Five sessions sum to a {{week | flow}}. {{#estimated}}The BTC amounts are estimated from dollar flows.{{/estimated}}

etfHoldings:
  question: How much do the ETFs hold now?
  topic: spot-etf
  card: { label: Held by US spot ETFs, value: '{{btc | number}} BTC', screen: etf }
  beginner: US bitcoin funds, called [ETFs](topic:spot-etf), hold about **{{btc | rough}} BTC**. That is {{btc | ofSupply}} of all the coins there will be.
  intermediate: US spot [ETFs](topic:spot-etf) have **{{btc | number}} BTC** between them, or {{btc | ofSupply}} of the 21 million. {{#largest}}The largest are {{largest}}.{{/largest}}
  advanced: '[Spot ETF](topic:spot-etf) custody in the US totals **{{btc | number}} BTC** ({{btc | ofSupply}} of terminal supply). {{#largest}}Holdings reported on {{date | day}} were led by {{largest}}.{{/largest}}'

# These close an answer that gives several figures.
overview:
  question: How is the market today?
  beginner: These tell you what has happened, and not what comes next.
  intermediate: Readings that point the same way describe a firmer trend, and mixed ones a pause. None of them predicts the price.
  advanced: These share their inputs, so their agreement confirms less than it seems to.

technicals:
  question: What do the indicators show today?
  beginner: These sum up past prices. They do not tell you what comes next.
  intermediate: When they agree, the trend has been firm, and when they differ it has paused. None of them predicts the price.
  advanced: All three are functions of the same closes, so they are not independent, and all of them lag.

network:
  question: How is the network doing today?
  beginner: These show how much the network is used. They do not tell you where the price will go.
  intermediate: Hash rate shows what miners commit, while addresses and fees show demand. Read them over weeks, not days.
  advanced: Each is a noisy daily proxy, blind to Lightning and to trades inside custodians.
