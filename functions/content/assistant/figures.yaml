# Live figures. A question asks for one if it fits one of the figure's `cues`, or if it holds one of
# its `names` and little else. `meaning` follows the reading; without it, the topic's passage does.

figures:
  price:
    topic: bitcoin-price
    everydayName: true
    names:
      - (price|quote|24 h (change|move|delta|)|24 hour (change|move|percent)|what (a|) bitcoin costs|daily change|percent change|bitcoin exchange rate)
    cues:
      - how much (is|does|for|would) (a|one|1|) (whole|full|single|) (bitcoin|coin) (worth|cost|going for|) (me|) (in <word>|) (right now|now|today|currently|atm|these days|) (in <word>|) <end>
      - what is (a|one|1|) (bitcoin|it) (currently|) (at|worth|going for|trading at|doing|sitting at) (in <word>|) (right now|now|today|atm|this morning|) <end>
      - (where|what) ... trading (at|now|right now|today)
      - where (are we|is bitcoin|we) (at|now|today|right now|sitting) (now|today|right now|) <end>
      - how (is|are) (the|) (bitcoin|market|we|price|things) (doing|looking|today|going|holding|performing|right now|this morning)
      - (bitcoin|we|it|market) ... (up or down|down or up|green or red|red or green)
      - <lead> (is|are|did|has|) (the|) (bitcoin|we|it|market|price) (up|down|<rise>|<fall>) (today|right now|now|overnight|this morning|a lot today|much today|) <end>
      - how (much|far) ... (up|down|move|change|gain|<rise>|<fall>) ... (today|24 h|24 hour|overnight|last day|past day|since yesterday)
      - <lead> (bitcoin|) spot (and|price|please|now|<end>)
      - <lead> (btcusd|bitcoin (in|to|) (usd|eur|gbp|dollar|euro|pound|yen|cad|aud)|bitcoin (today|now|right now|value))
      - (current|today) value
      - where is spot
      - (how much|what would|what does|<start> and|about) ... (a (whole|full) one|the (actual|) coin) (cost|set me back|) <end>
      - how much is one <end>
      - what is (a|one|1) (bitcoin|coin) cost
      - (are we|is (it|bitcoin|the price)) (still|back|) (above|over|below|under) <number> (yet|now|right now|today|) <end>
      - what does (a|one|1|) bitcoin cost
      - (are we|is (it|bitcoin|the price)) (still|back|) (above|over|below|under) <number> or (above|over|below|under|not|what)
      - what (is|does) (a|one|1) (whole|full|single|) (bitcoin|coin) (going|go|sell|selling|trade|trading) (for|at)
      - where is (bitcoin|it|price) (versus|relative to|compared to) <number> <end>
    meaning:
      beginner: There is no official price. Buyers and sellers agree on one all day and night, as at a market stall. Satlight shows the middle price from several [exchanges](topic:exchange), the firms where people trade.
      intermediate: This is the median of several [exchanges](topic:exchange), so one odd quote cannot move it. Set the day's change against the week's before reading much into it, as moves of 2% or 3% a day are ordinary [volatility](topic:volatility).
      advanced: The median is unweighted and uses last trades, so it says nothing about spread or [depth](topic:liquidity) and is not an executable price. The 24-hour change is a rolling window, which can shift because an old move drops out of it.
    followUps:
      [Why did the price move today?, What is the market's mood?, How far are we from the record?]
    examples:
      - price?
      - whats bitcoin at
      - current btc value in dollars
      - whats the damage today
      - what does 1 btc cost right now
      - is bitcoin still above 60k
      - how expensive is a bitcoin these days
      - has it dropped since yesterday
      - did we break 70k yet
      - are we green today
      - last trade and daily change
      - how's the market this morning
      - how much for a whole coin today
      - where are we at
      - good day or bad day for btc
      - has it moved much today
      - whats it worth now
      - how did we do overnight
      - btc check
      - what's the number today
      - are we back under 100k
      - how bad is it today
      - current level and % on the day
      - what would one bitcoin set me back
      - is it up
      - how is bitcoin doing
      - last print on btcusd
      - what are we selling for today
      - how big is today's move
      - my brother wont stop talking about it, so what does one cost
      - havent looked in days, where is it now
      - im scared to check my app, how bad is it
      - just woke up, what did it do overnight
      - settle a bet, is it over 60k right now
      - writing a note, need spot and the daily move
      - just tell me the number, one bitcoin, in dollars
      - my mate says it crashed, did it
      - flat day or did something move
      - heard it's pumping, true?
      - any movement today
      - did i miss a big move
      - is it doing ok today
      - whats the going rate for one
      - how many dollars is a bitcoin
      - red or green
      - what's the ticker say
      - still alive today?
      - how much has it lost today
      - mark price and 24h return
      - anything exciting with the price
      - remind me what it costs
      - did it go up while i was asleep
      - first day here, how much is the actual coin
      - did it fall since this morning
      - overnight return and level
      - what's bitcoin sat at this afternoon
      - number go up today?
      - what does one fetch these days
      - above or below 65 rn
      - mark and 1d change for the sheet
      - any life in the market today
      - has it moved since last night
      - my friend says it's at 40k, is that right
      - someone told me it's over 100k now, really?
      - is it really down to 50k
      - heard it's 90k today, true
      - what's one going for, my dad wants to know
      - on the train, quick, where's btc
      - been in meetings all day, what did it do
      - much change since yesterday
      - up or down on the day
      - how's my favourite coin today
      - is it crashing right now
      - what's the tape doing
      - level check
      - how much is the thing now
      - big swing today or quiet
      - cost of a full coin this minute
      - is it still in the sixties
      - are we at six figures

  marketCap:
    topic: market-cap
    statesThePrice: true
    everydayName: true
    names: [market (cap|capitalisation|value), total value]
    cues: [all (the|) bitcoin ... worth]

  allTimeHigh:
    topic: all-time-high
    statesThePrice: true
    everydayName: true
    names: [(all time high|record high|record price|drawdown)]
    cues:
      - (highest|most|top|peak|max) + ever + (price|been|worth|cost|reached|gone|hit|traded)
      - (how (far|much|close)|percent|distance) ... (from|off|below|under|to) (the|its|) (all time high|peak|top|record|high) (are we|is it|is bitcoin|(now|right now|today|) <end>)
    followUps: [How deep have past falls been?, What is a market cycle?]

  range:
    topic: support-and-resistance
    statesThePrice: true
    cues:
      - (today|24 h|24 hour|daily|day|session|intraday) (high|low|range)
      - (high and low|low and high|high low|range) + (today|24)
      - (where|what) (is|are) (the|) (key|next|nearest|) (support|resistance) ... (now|today|currently|atm)
      - (key|nearest|next) (level|support|resistance)
      - where (is|are) (the|) (support|resistance)

  volume:
    topic: volume
    everydayName: true
    names: [(trading|24 h|) volume]

  volatility:
    topic: volatility
    cues:
      - (volatility|volatile|vol) + (now|today|current|lately|recently|this (week|month)|these days|atm|30 (d|day))

  rsi:
    topic: rsi
    names:
      - (rsi|relative strength (index|)|overbought|oversold|over bought|over sold|overheated|overextended)
    followUps: [Does MACD agree?, What is divergence?, Why did the price move today?]
    examples:
      - how hot is rsi
      - whats rsi printing
      - is btc oversold
      - rsi reading please
      - has rsi cooled off
      - is rsi stretched here
      - daily rsi level
      - is the market overheated right now
      - is it stretched to the downside on the oscillator

  macd:
    topic: macd
    names: [(macd|ema 12 ... 26|histogram|signal line)]
    followUps: [What is RSI right now?, Where are the EMAs today?]
    examples:
      - is momentum fading on the macd
      - has macd crossed
      - whats the macd histogram doing
      - macd still positive?
      - is the histogram expanding
      - give me the macd values
      - which side of zero is macd on
      - macd line versus signal today
      - is momentum turning up on the daily macd
      - histogram green or red

  ema:
    topic: ema
    statesThePrice: true
    names: [(ema|exponential (moving|) average)]
    followUps: [Where is the 200-day average?, What is a golden cross?]
    examples:
      - ema stack bullish?
      - are we holding the 50 ema
      - did we lose the 20 ema
      - have we reclaimed the emas
      - price vs the moving averages
      - spread between the 20 and 50 ema
      - pct distance to the 50d
      - is the 20 over or under the 50 rn
      - where are we vs the 20 and 50
      - are the short and long averages rising or crossed
      - which side of the 50 day are we on
      - is the trend up or down right now
      - whats the average line on my chart at
      - gap between the 20 and 50 ema in dollars
      - are the emas about to cross
      - is the 20 day sloping up
      - how far under the 50 day are we

  sma:
    topic: simple-moving-average
    statesThePrice: true
    names:
      - (sma|dma|wma|simple moving average|(100|200) (day|d|week|with|) (ma|moving average|average)|golden cross|death cross)
    examples:
      - how far under the 200 are we
      - where is the 200 day

  sentiment:
    topic: sentiment
    names:
      - (sentiment|mood|vibe|fear and greed|fear greed|gauge|speedometer|dial|blastoff|ice cold) (index|score|meter|gauge|)
    cues:
      - (people|everyone|market|traders|investors|crowd|folks) ... (feeling|feel|scared|greedy|fearful|panicking|nervous|excited|euphoric|optimistic|pessimistic|afraid|worried|hyped|freaking) + (<now>|<lead> (how|is|are))
      - (fear or greed|greed or fear|greedy or|fearful or)
      - <auxiliary> the (crowd|market) (got|gone|turned|getting|still|) (greedy|fearful|scared|euphoric)
      - market (hot|cold|temperature)
      - how (euphoric|greedy|fearful|scared|nervous|bullish|bearish|hot|cold|frothy) (is|are) (the|this|) (market|people|everyone|crowd|traders|we)
    followUps:
      - How is the sentiment score worked out?
      - What is RSI right now?
      - Why did the price move today?
    examples:
      - whats the vibe in the market
      - are people scared right now
      - what band is sentiment in
      - what's the gauge showing
      - how's everyone feeling about btc today
      - is the crowd bullish
      - read the room for me
      - is there panic out there
      - how greedy are we
      - temperature of the market
      - is everyone euphoric or depressed
      - where's the needle on the mood meter
      - how bullish is everyone
      - is the market fearful or greedy
      - on a scale of 100 how excited is the market
      - my feed is all doom, is that how the market really feels
      - are people hopeful or gloomy about it
      - how's morale out there
      - are we in fear territory
      - sentiment number and its zone
      - current composite score
      - fear and greed number today
      - what's the fear and greed at
      - is the needle on cold or hot
      - are folks nervous today
      - is it doom and gloom out there
      - how hyped is everyone
      - risk on or risk off today
      - what mood is bitcoin in
      - is everyone freaking out or is it just me
      - what's the meter on the home screen showing

  hashRate:
    topic: hash-rate
    everydayName: true
    names:
      - (hash rate|(computer|computing|mining|computational|processing) power|exahash|zettahash|eh s|network hash)
    examples:
      - whats the network hashrate
      - how strong is the network right now
      - how many exahashes are we at
      - how hard are miners working today
      - is hashrate at a record
      - how much hash is securing the chain now
      - how secure is the network today in hash terms
      - how many guesses a second are miners making
      - how much mining is going on right now
      - are miners switching off lately
      - how much power is behind the network today
      - is hashrate rising or falling at the moment
      - how is mining power doing
      - is mining power holding up

  activeAddresses:
    topic: active-addresses
    names: [(active (address|wallet|user)|address (count|activity)|daa)]
    cues:
      - how many (address|wallet) ... (active|used)
      - how many ... (using|used|on the network|transacted) + (today|now|yesterday|last day|24 h)
    examples:
      - how many wallets were active in the last day
      - how many people are using bitcoin today
      - how active is the network right now
      - latest address count
      - is on chain activity up
      - how many unique addresses transacted yesterday
      - is anyone actually using the chain today
      - how many people moved coins today
      - how many wallets were used yesterday
      - is network usage up or down lately

  medianFee:
    topic: fee-rate
    everydayName: true
    names: [(fee rate|feerate|fee|(sat|sats) (per|) (vb|vbyte|byte)|mempool|congestion|blockspace)]
    cues:
      - (a|<start>) fee estimate
      - <lead> (is|how) ... (busy|congested|clogged|backed up|quiet|crowded) + (network|chain|blockchain|mempool)
      - <lead> mempool (busy|clogged|full|empty|clear)
      - (fee|cost|charge|cheap|expensive|pricey|dear|pay) + (send|move|transfer|transaction|transact|consolidate|next block) + (now|today|currently|atm|these days|tonight)
    meaning:
      beginner: A [sat](topic:satoshi-unit) is the smallest piece of a bitcoin. The fee depends on how crowded the network is, and not on how much you send. Your wallet shows the exact fee before you pay.
      intermediate: Fee = rate × size, whatever the amount sent. Bid above the median for a quick confirmation, or below it if you can wait in the [mempool](topic:mempool). Exchanges set their own withdrawal fees.
      advanced: A median describes recent demand and lags a sudden burst, so check the virtual size queued above your bid in the [mempool](topic:mempool). Each extra native SegWit input adds about 68 vB. A low bid can be raised later with [RBF or CPFP](topic:stuck-transaction).
    examples:
      - fees rn?
      - good time to consolidate utxos?
      - is it cheap to move coins today
      - what do i pay to get in the next block
      - how full is the mempool
      - what fee should i set right now
      - going rate for blockspace
      - will it cost a lot to send today
      - how are fees looking
      - my wallet suggests 20 sat/vb, is that more than others are paying now
      - about to send some to my friend, will it be pricey today
      - need to move coins tonight, what are people paying
      - is it rush hour on the network
      - is there a backlog right now
      - would 2 sat/vb get in today
      - how clogged are things at the moment
      - what are people paying per vbyte
      - fee environment today
      - send now or wait for cheaper fees
      - about to pay someone, what's the fee like
      - what does a transfer cost at the moment
      - cheap night for a consolidation?
      - what rate clears the next block
      - is the network jammed
      - is the chain swamped today

  blockHeight:
    topic: block-height
    names:
      [(block (height|number|count)|blockheight|height|chain tip|getblockcount|tip of the chain)]
    cues:
      - (what|which) block (number|) (are we|is it|is bitcoin|we|is the (chain|network))
      - (latest|newest|current|most recent) block (number|) <end>
      - how many blocks (have been|are there|so far|exist|has|in the (chain|blockchain)|mined)
    examples:
      - what block are we on
      - how long is the chain now
      - last mined block
      - how many blocks are there so far
      - current tip
      - what number is the newest block
      - my node says 900000, am i synced
      - how tall is the chain

  retarget:
    topic: difficulty
    cues: [(next|until|till) (the|) (difficulty|retarget)]

  halving:
    topic: halving
    cues:
      - (when|what year|which year|what month|how long|how many (day|block|month|year)|how far|how close|countdown|eta|date|time|blocks) + (next|until|left|away|to go|countdown|remaining|upcoming|coming|eta|estimated|due|before the|are we|to the|to) + halving
      - (how (much longer|long|many (more|) blocks)|when) + (3.125|1.5625|current (reward|subsidy)) + (more|longer|until|left|end|last)
      - (day|block|time) (left|remaining) in (the|this) (subsidy|halving|) (epoch|era)
      - (eta|when|until|how long|to) ... 1050000
      - is there a halving (this|next|soon|coming)
      - when (is the|) halving <end>
      - <lead> next halving <end>
      - when (will|does) the (block|mining|) (reward|subsidy) ... (halve|drop|cut|change) (next|again|<end>)
      - how many (more|) blocks (before|until|to) ... (reward|subsidy)
    followUps: [When was the last halving?, What is the block reward?]
    examples:
      - days to halving
      - eta on the next subsidy cut
      - how many blocks left in this epoch
      - how far away is the next halvening
      - is the halving soon
      - when does the reward get cut next
      - how far through the halving cycle are we
      - blocks remaining until 1,050,000
      - how much longer does the current reward last
      - is there a halving this year
      - want it in my calendar, when does the reward next drop
      - blocks to 1,050,000 and the implied date
      - how long do i have to wait for this halving thing
      - which month is the next halving expected in
      - blocks still to go before the halving
      - what year is the next reward cut
      - how many sleeps until the halving
      - roughly when's the next one of those halvings

  supply:
    topic: supply-cap
    names: [(circulating|current|issued) supply]
    cues:
      - how (many|much) (more|) (bitcoin|coin) ... (out there|in circulation|circulating|mined so far|been mined|already mined|left|remain|are there (now|right now|today|currently)|exist (now|right now|today|as of|so far|already|currently))
      - percent ... (mined|issued)

  etfFlow:
    topic: etf-flows
    names: [(etf|fund|) (net|) (flow|inflow|outflow|netflow), net (creation|redemption)]
    cues:
      - etf + (buying|selling|dumping|bought|sold|take in|took in|bleeding|money|demand|numbers) + (<now>|yesterday|still|<lead> are)
      - how (are|did) the (spot|) etf do (<now>|yesterday|) <end>
      - (funds|blackrock|institutions|wall street) + (buy|bought|sell|sold|add) + (<now>|yesterday|or)
      - (etf|ibit|fbtc|funds) + (net|add|took|take|absorb|shed|buy|bought) + (yesterday|last (session|trading day)|latest|today)
      - money ... (into|out of|leaving|in or out) ... etf
    followUps: [How much do the ETFs hold?, What is a spot ETF?]
    examples:
      - are the etfs buying or selling
      - how much went into etfs
      - were there outflows from the etfs
      - did the funds add coins yesterday
      - is wall street buying lately
      - latest spot etf numbers
      - how did the etfs do last session
      - are institutions buying right now
      - how many coins did the funds net on the last trading day
      - is tradfi money coming in or leaving
      - did ibit and the rest buy or sell yesterday
      - are etfs absorbing more than miners produce lately
      - net creations or redemptions last session
      - is the etf bid still there
      - are people pulling money out of the funds
      - etfs bleeding or stacking
      - did the funds gain or lose money yesterday
      - are the big funds adding or trimming
      - more cash going into the bitcoin funds or less
      - etf tape green or red
      - are boomers still buying the etfs
      - how were flows
      - any inflows this week
      - yesterday's etf print
      - is big money buying at the moment
      - are the etfs still dumping
      - etf demand lately
      - are the funds net in or out
      - big funds buying or selling

  etfHoldings:
    topic: spot-etf
    cues:
      - how (much|many) ... (etf|ibit|fbtc|gbtc|blackrock) (hold|own|have)
      - how (much|many) ... (held|sitting|is|are) (by|in) ... etf
      - total + etf + (bitcoin|holdings|held|aum)

# Words that ask for several figures at once, where none is named by itself.
groups:
  - figures: [price, rsi, macd, ema]
    names: [(ta|technicals|technical analysis|technical|indicators|chart)]
    cues:
      - (ta|technical|technicals|indicator|chart) (rundown|summary|overview|snapshot|picture|read|breakdown|readout|setup)
      - (all|every|the) (the|) (indicators|technicals) (say|saying|show|<end>)
      - (is|are) (the|) (bitcoin|we|market|it|trend|chart) (looking|) (bullish|bearish)
      - <lead> bullish or bearish
  - figures: [ema]
    names: [(moving average|ma|trend|uptrend|downtrend|(20|50) day)]
  - figures: [rsi, macd]
    names: [momentum]
  - figures: [hashRate, activeAddresses, medianFee, blockHeight]
    cues:
      - (on chain|network) (stats|snapshot|summary|overview|health|rundown|status|numbers)
      - (on chain|how is the network) + (now|today|current|latest|lately|atm|looking <end>|doing|update|check <end>)
  - figures: [price, sentiment, rsi]
    cues:
      - market (update|summary|overview|recap|snapshot|rundown|check)
      - (state|summary|overview|rundown) of the market
  - figures: [allTimeHigh, sma]
    cues: [(are we|is bitcoin|is this|is it) (still|currently|) (in|) a (bull|bear)]

# The yes-or-no questions that a figure can settle. One that fits several gets no Yes or No.
claims:
  high: [(high|overbought|overheated|busy|congested|clogged|expensive|hot|greedy|euphoric)]
  low: [(low|oversold|quiet|cheap|cold|fearful|scared|afraid)]
  rising: [(up|rising|green|growing|pumping|bullish|buying)]
  falling: [(down|falling|red|dropping|dumping|bearish|selling)]
  above: [(above|over) (the|its|) (signal|ema|sma|<number>)]
  below: [(below|under) (the|its|) (signal|ema|sma|<number>)]
