# How each live figure is worded. The first paragraph is the reading, which can stand beside others.

price:
  question: What is the price right now?
  topic: bitcoin-price
  alone: true
  followUps:
    [Why did the price move today?, What is the market's mood?, How far are we from the record?]
  beginner: |-
    One bitcoin costs **{{value}}**. {{#day}}That is {{day}} in 24 hours.{{/day}}

    There is no official price. Buyers and sellers agree on one all day and night, as at a market stall. Satlight shows the middle price from a few [exchanges](topic:exchange), the firms where people trade.
  intermediate: |-
    Bitcoin is at **{{value}}**{{#day}}, {{day}} on the day{{/day}}. {{#week}}Over the past week it is {{week}}.{{/week}}

    This is the median of several [exchanges](topic:exchange), so one odd quote cannot move it. Set the day's change against the week's before reading much into it, as moves of 2% or 3% a day are ordinary [volatility](topic:volatility).
  advanced: |-
    Spot is **{{exact}}**{{#exactDay}}, {{exactDay}} over 24 hours{{/exactDay}}, as the median of {{sources}}. {{#week}}On seven days it is {{week}}.{{/week}}

    The median is unweighted and uses last trades, so it says nothing about spread or [depth](topic:liquidity) and is not an executable price. The 24-hour change is a rolling window, which can shift because an old move drops out of it.

marketCap:
  question: What is the market cap today?
  topic: market-cap
  beginner: All the bitcoin in the world is worth about **{{value}}**. That is at a price of {{now}}.
  intermediate: '[Market cap](topic:market-cap) is **{{value}}**, with bitcoin at {{now}}.'
  advanced: '{{issued}} issued × {{now}} gives a capitalisation of **{{value}}**, lost coins included.'

allTimeHigh:
  question: How far are we from the record?
  topic: all-time-high
  beginner: The highest price so far is **{{value}}**, on {{date}}. At {{now}}, the price is {{gap}} that.
  intermediate: The [all-time high](topic:all-time-high) of **{{value}}** was set on {{date}}, and {{now}} stands {{gap}} it.
  advanced: '{{date}} printed the intraday all-time high, **{{value}}**. Spot of {{now}} sits {{gap}} it. {{#climb}}Regaining it takes a rise of {{climb}}.{{/climb}}'

range:
  question: What are today's high and low?
  topic: support-and-resistance
  beginner: In the last 24 hours the low was **{{low}}** and the high was **{{high}}**. The price is {{now}}.
  intermediate: Bitcoin is at {{now}}, within a 24-hour range of **{{low}}** to **{{high}}**. Over 30 days it ran from {{monthLow}} to {{monthHigh}}.
  advanced: Hourly candles give a 24-hour low of **{{low}}** and high of **{{high}}**, against spot at {{now}}. The 30-day extremes are {{monthLow}} and {{monthHigh}}, on one venue.

volume:
  question: How much was traded yesterday?
  topic: volume
  beginner: About **{{value}}** changed hands on the last full day. That counts just the [exchange](topic:exchange) behind our chart. A usual day this month saw {{usual}}.
  intermediate: Yesterday's [volume](topic:volume) was **{{value}}**, against a 30-day average of {{usual}}, on one exchange.
  advanced: The last closed daily candle has a volume of **{{value}}** (30-day mean {{usual}}). That is a single spot venue, without derivatives or ETFs.

volatility:
  question: How much has the price been swinging?
  topic: volatility
  beginner: This past month, the price moved about **{{typical}}** on a usual day. That could be up or down.
  intermediate: The average daily move over the last 30 days is **{{typical}}**, or {{yearly}} as annualised [volatility](topic:volatility).
  advanced: 30-day realised volatility is **{{yearly}}**, annualised over 365 days; the mean absolute daily return is {{typical}}.

rsi:
  question: What is RSI right now?
  topic: rsi
  followUps: [What is the daily MACD?, Why did the price move today?]
  beginner: >-
    The {{name}} [RSI](topic:rsi) reads **{{value}}** out of 100.
    {{#isHigh}}That is high. Over 70 means the price has risen fast.{{/isHigh}}
    {{#isLow}}That is low. Under 30 means the price has fallen fast.{{/isLow}}
    {{#isBetween}}That is neither high nor low. People call it high above 70 and low under 30.{{/isBetween}}
  intermediate: >-
    The {{name}} [RSI](topic:rsi) is **{{value}}**, which is
    {{#isHigh}}overbought, above the 70 line{{/isHigh}}{{#isLow}}oversold, below the 30 line{{/isLow}}{{#isBetween}}neutral: neither overbought (above 70) nor oversold (below 30){{/isBetween}}.
    It was {{earlier}} seven {{candle}}s ago.
  advanced: >-
    [RSI(14)](topic:rsi) on the open {{name}} candle stands at **{{value}}**, from {{earlier}} seven bars back:
    {{#isHigh}}overbought{{/isHigh}}{{#isLow}}oversold{{/isLow}}{{#isBetween}}neutral, neither overbought nor oversold,{{/isBetween}} by the 70/30 convention.

macd:
  question: What is the daily MACD?
  topic: macd
  followUps: [What is RSI right now?, Where are the EMAs today?]
  beginner: The {{name}} [MACD](topic:macd) reads **{{value}}**, {{side}} its slower line. So the recent push has been {{#isAbove}}upward{{/isAbove}}{{^isAbove}}downward{{/isAbove}}.
  intermediate: The {{name}} [MACD](topic:macd) is **{{value}}**, {{side}} its signal line at {{signal}}. The histogram is {{histogram}} and {{trend}}. Traders read that as {{#isAbove}}bullish{{/isAbove}}{{^isAbove}}bearish{{/isAbove}} momentum.
  advanced: '[MACD(12,26,9)](topic:macd), {{name}}: line **{{value}}**, {{side}} the signal ({{signal}}), with a {{trend}} histogram of {{histogram}}. {{#sinceCross}}This is candle {{sinceCross}} since the cross.{{/sinceCross}}'

ema:
  question: Where are the EMAs today?
  topic: ema
  followUps: [Where is the 200-day average?]
  beginner: 'The price is {{now}}. {{#averages}}Its {{length}}-{{candle}} [average](topic:ema) is **{{value}}**. The price is {{gap}} that. {{/averages}}'
  intermediate: '{{#averages}}The {{length}}-{{candle}} [EMA](topic:ema) is at **{{value}}**, and {{now}} stands {{gap}} it. {{/averages}}'
  advanced: 'On {{name}} candles, the open one included, spot of {{now}} sits {{#averages}}{{gap}} [EMA({{length}})](topic:ema), **{{value}}**; {{/averages}}each lags by about half its length.'

sma:
  question: Where is the 200-day average?
  topic: simple-moving-average
  beginner: 'The price is {{now}}. {{#averages}}Its {{length}}-{{candle}} [average](topic:simple-moving-average) is **{{value}}**. The price is {{gap}} that. {{/averages}}'
  intermediate: '{{#averages}}The {{length}}-{{candle}} [moving average](topic:simple-moving-average) is at **{{value}}**, and {{now}} stands {{gap}} it. {{/averages}}'
  advanced: 'On {{name}} candles, the open one included, spot of {{now}} sits {{#averages}}{{gap}} [SMA({{length}})](topic:simple-moving-average), **{{value}}**; {{/averages}}all closes weigh the same.'

sentiment:
  question: What is the market's mood?
  topic: sentiment
  followUps: [What is RSI right now?, Why did the price move today?]
  beginner: The [market's mood](topic:sentiment) is **{{band}}**, at **{{score}}** out of 100. A low score means fear. A high one means people are keen.
  intermediate: '[Sentiment](topic:sentiment) is **{{score}}** out of 100, in the **{{band}}** band, as of {{date}}. {{#weekAgo}}A week earlier it was {{weekAgo}}.{{/weekAgo}} Its parts range from {{highest}} down to {{lowest}}.'
  advanced: 'The [sentiment score](topic:sentiment) closed at **{{score}}** (**{{band}}**) on {{date}}{{#weekAgo}}, from {{weekAgo}} seven days before{{/weekAgo}}. Its components: {{parts}}.'

hashRate:
  question: What is the hash rate now?
  topic: hash-rate
  beginner: The [hash rate](topic:hash-rate) is about **{{value}}**. That is the power of all [miners](topic:mining) put together. Each unit is a billion billion guesses a second.
  intermediate: Miners are running at a [hash rate](topic:hash-rate) of roughly **{{value}}**. {{#trend}}That is {{trend}} in a month.{{/trend}}
  advanced: Difficulty and block times imply a [hash rate](topic:hash-rate) near **{{value}}**. {{#trend}}The daily estimate, which is noisy, is {{trend}} on 30 days earlier.{{/trend}}

activeAddresses:
  question: How many addresses are active today?
  topic: active-addresses
  beginner: About **{{rough}}** [addresses](topic:active-addresses) sent or got coins on {{date}}. One person can have lots of them.
  intermediate: There were **{{value}}** [active addresses](topic:active-addresses) on {{date}}. {{#trend}}That is {{trend}} in a month.{{/trend}}
  advanced: '{{date}} saw **{{value}}** distinct [active addresses](topic:active-addresses), unclustered{{#trend}}, {{trend}} on 30 days earlier, weekday effects included{{/trend}}.'

medianFee:
  question: Are fees high right now?
  topic: fee-rate
  alone: true
  beginner: |-
    A simple payment costs about **{{cost}}**. The network is {{state}}. The going [fee rate](topic:fee-rate) is {{value}}.

    A [sat](topic:satoshi-unit) is the smallest piece of a bitcoin. The fee depends on how busy things are, and not on how much you send. Your [wallet](topic:wallet) shows the exact fee before you pay.
  intermediate: |-
    The median [fee rate](topic:fee-rate) is **{{value}}**, so the network is {{state}}. A typical {{size}} vB payment costs about {{cost}}.

    Fee = rate × size, whatever the amount sent. Bid above the median for a quick confirmation, or below it if you can wait in the [mempool](topic:mempool). Exchanges set their own withdrawal fees.
  advanced: |-
    At a median of **{{value}}**, the [fee market](topic:fee-rate) is {{state}}. A one-input, two-output native SegWit spend of about {{size}} vB pays {{cost}}.

    A median describes recent demand and lags a sudden burst, so check the virtual size queued above your bid in the [mempool](topic:mempool). Each extra native SegWit input adds about 68 vB. A low bid can be raised later with [RBF or CPFP](topic:stuck-transaction).

blockHeight:
  question: What block are we on now?
  topic: block-height
  beginner: The newest [block](topic:block) is number **{{value}}**.
  intermediate: The [block height](topic:block-height) is **{{value}}**, with {{toHalving}} blocks to the next halving.
  advanced: 'The chain tip is at [height](topic:block-height) **{{value}}**: {{toRetarget}} short of the next retarget and {{toHalving}} short of the halving.'

retarget:
  question: When does the difficulty next change?
  topic: difficulty
  beginner: In about {{days}} days. That is when the network next resets [how hard](topic:difficulty) it is to add a [block](topic:block). There are **{{value}}** to go.
  intermediate: The next [difficulty](topic:difficulty) adjustment is **{{value}}** away, or about {{days}} days.
  advanced: '[Difficulty](topic:difficulty) retargets at height {{height}}, in **{{value}}**: {{days}} days at the ten-minute target.'

halving:
  question: When is the next halving?
  topic: halving
  followUps: [When was the last halving?]
  beginner: The next [halving](topic:halving) should come in **{{month}}**. That is {{left}} [blocks](topic:block) away, or about {{wait}}. The new coins in each block will drop from {{before}} to {{after}} BTC.
  intermediate: The next [halving](topic:halving) is due around **{{date}}**, in **{{left}} blocks** or about {{wait}}. At block {{nextHeight}} the subsidy falls from {{before}} to {{after}} BTC.
  advanced: Ten-minute blocks from height {{height}} put the [halving](topic:halving) at {{nextHeight}} on about **{{date}}** (**{{left}} blocks**, {{wait}}), when the subsidy of {{before}} BTC becomes {{after}}.

supply:
  question: How many coins have been mined so far?
  topic: supply-cap
  beginner: About **{{millions}} million** coins exist. That is {{share}} of the 21 million.
  intermediate: '**{{value}}** have been issued so far, {{share}} of the 21 million. About {{rest}} remain, arriving at {{daily}} a day.'
  advanced: Scheduled issuance at height {{height}} is **{{value}}** ({{share}} of 21 million), before unclaimed and burnt coins. {{rest}} are still to come, at {{daily}} daily.

etfFlow:
  question: What were the latest ETF flows?
  topic: etf-flows
  followUps: [How much do the ETFs hold now?]
  beginner: US bitcoin funds, called [ETFs](topic:spot-etf), {{#isOut}}lost{{/isOut}}{{^isOut}}took in{{/isOut}} about **{{rough}} BTC** on {{date}}. That is called a [net {{#isOut}}outflow{{/isOut}}{{^isOut}}inflow{{/isOut}}](topic:etf-flows).
  intermediate: US spot [ETFs](topic:spot-etf) had a **{{flow}}**{{#worth}} ({{worth}}){{/worth}} on {{date}}. The last five trading days add up to a {{week}}.
  advanced: >-
    Creations less redemptions for {{date}} came to a **{{flow}}**{{#worth}}, or {{worth}}{{/worth}}{{#timesMined}}, which is {{timesMined}} times daily issuance{{/timesMined}}.
    Five sessions sum to a {{week}}. {{#estimated}}The BTC amounts are estimated from dollar flows.{{/estimated}}

etfHoldings:
  question: How much do the ETFs hold now?
  topic: spot-etf
  beginner: US bitcoin funds, called [ETFs](topic:spot-etf), hold about **{{rough}} BTC**. That is {{share}} of all the coins there will be.
  intermediate: US spot [ETFs](topic:spot-etf) have **{{value}}** between them, or {{share}} of the 21 million. {{#largest}}The largest are {{largest}}.{{/largest}}
  advanced: '[Spot ETF](topic:spot-etf) custody in the US totals **{{value}}** ({{share}} of terminal supply). {{#largest}}Holdings reported on {{date}} were led by {{largest}}.{{/largest}}'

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
