# Someone asks where the price is going.
cues:
  - is (this|that|it) (just|) a (bull trap|bear trap|dead cat|fakeout)
  - (chance|odds|probability|likelihood) ... new (high|low|all time high)
  - what ... (happen|come) next + (chart|price|market)
  - (all time high|<number>|moon) ... (this year|<future>) + yes or no
  - (chance|odds|probability|likelihood) ... (<rise>|<fall>) + (it|bitcoin|price|we)
  - <laterDate> + (price|worth|cost|value|<rise>|<fall>|where|be at|trade|number)
  - <will> ... (<rise>|<fall>|up|down|bottom|peak|top|worth|outperform|beat|flip|overtake) + (<bitcoin>|this|<future>)
  - (<will>|can|could|when|chance|odds|likely|probability) + (hit|reach|break|cross|touch|see|(get|go|goes|going|be|back) (back|) (to|above|below|under|over|at)) (a new|new|) (<number>|all time high|high)
  - (predict|prediction|forecast|projection|outlook|guess|estimate|expect|target) + (price|<future>|your|give me|bitcoin (prediction|forecast|outlook)|cycle top)
  - (where|what) ... (price|bitcoin|it|market|we) ... (headed|heading|going|go|be|end|land|close) + (<will>|<future>|headed|heading|next|you (think|see|reckon))
  - where (is|are|do you see) (the|) (price|bitcoin|market|we) (going|in|by)
  - how (high|low|far) (<will>|can|could|does|do) ... (go|get|<rise>|<fall>)
  - (<rise>|<fall>|up|down|price|worth|bullish|bearish) + (tomorrow|next (week|month|year|cycle)|eoy|soon|from here|this weekend|end of (the|) (year|month|week)|year end|from now)
  - (is|was|has|have|are|did) (this|that|it|we|the|bitcoin|<number>) ... (bottom|top|peak|bottomed|topped|peaked) (in|out|yet|already|for this cycle|this cycle|of (the|this) cycle|) (yet|) <end>
  - (is|when) ... (bull|bear) (run|market|) ... (over|end|start|coming|back|begin|done|finished)
  - when (is|will|does) the next (bull|bear|crash|rally|pump|dip|top|peak|bottom|all time high)
  - when (moon|lambo|<number>) <end>
  - (crash|correction|squeeze|bounce|recovery|bull run|bear market|rally|pump|dump|dip|breakout|reversal) (coming|incoming|imminent|due|ahead|over)
  - (guarantee|promise|certain|sure|definitely|always) + (<rise>|not lose|make money|profit) + (<bitcoin>|halving|me)
  - (call|pick|name|time) the (top|bottom)
  - (how long|when) ... (until|before|will) (i|my) ... (whole|even|profit|green|recover)
  - (probable|likely|likeliest) (path|direction|scenario|move)
  - (extrapolate|project) + (<future>|next top)
  - (what|how much) will ... be worth (when (i|my|we)|in|by|one day)
  - <will> ... (do|perform) (better|best|worse) + <future>
  - are you (bullish|bearish)
  - what is next for (the|) (price|bitcoin|market)
hints:
  - is (it|bitcoin|the price) going (up|down|higher|lower) <end>
  - <number> or <number> + (first|next)
  - (<will>|<future>|this year) + (price|<rise>|<fall>|all time high|bull|bear|upside|downside|top|bottom|peak|lambo)
  - (<will>|<future>) + (bitcoin|it|to|we|see) <number>
  - (upside|downside|gas in the tank) + (left|more|much|still|from here)
  - (realistic|price|next|your|upside|downside|cycle) target
  - (mean|so|then) (we|it|price|bitcoin|the price) (<will>|) (go|goes|) (<rise>|<fall>)
  - (higher or lower|lower or higher|up or down|moon or)
  - (what|how much) will ... be (worth|when (i|my))
  - (chance|odds|likely) + i (lose|make|profit)
whenUnsure:
  - <future> + (cheaper|dearer|expensive|better|worse|<rise>|<fall>)
  - (we|price|it) ... next <end>
  - (<will>|<future>) + (price|market|worth|<number> <end>|chart|cycle|trend)
  - <future> + (bitcoin|we)
unlessAbout:
  - (act|bill|law|fee|reward|subsidy|difficulty|hash rate|supply|21000000|transaction|payment|confirm|block|mined|mempool|balance|wallet|seed|address|channel|issuance)
unless:
  - <lead> how (has|big was|many days)
  - <lead> how long after
  - (worst|biggest|highest|lowest|best) ... ever
  - (apple|nvidia|tesla|amazon|google) (stock|shares)
  - <lead> how is the price
  - when is the next (one|halving)
  - <lead> (what|what year|where|when|how (much|high|low|far|long)) (did|was|were)
  - <lead> if ... (<number> percent|(it|price) (halves|doubles))
  - if ... ... (goes to|hits|reaches) <number> + (what|how much) + (make|worth|profit|have)
  - (to|worth|hit) (0|zero|nothing)
  - <lead> if + <number> + (worth|profit|make|have|market cap)
  - if (bitcoin|it|the price|price) (hit|reach|goes|go|drop|fall|rise|double) + (my|i|<number> bitcoin|market cap) + (how much|what)
  - (does|do|can|is) (the|) (rsi|macd|mvrv|sentiment|stock to flow|s2f|ta|technical analysis|indicator|etf flow|flow|on chain) ... (predict|forecast)
  - <lead> what (makes|drives|moves)

vocabulary: [(<moneyTalk>|<future>|<will>|cycle|return|chart)]

wording:
  caution: As for what comes next, I can't tell you. Nobody can predict the price, which is volatile and can fall as well as rise.
  decline: I can't tell you that, because nobody can predict the price.

cases:
  - topic: market-cycles
    figure: allTimeHigh
    cues: [(bottom|top|peak|cycle|halving|bull|bear|recover|come back|all time high|back (to|up))]
    say:
      beginner: Highs and lows are only clear long after. Bitcoin has had big rises, and it has also lost over 75% four times. Some people see a four-year [cycle](topic:market-cycles) in that. But four cases prove little, and there is no guarantee it repeats.
      intermediate: Tops and bottoms are only clear in hindsight. Past peaks came 12 to 18 months after a [halving](topic:halving), and the completed [drawdowns](topic:drawdown) ran from 77% to 93%. Four cycles are too few to guarantee a pattern, and in 2026 the price fell below its 2024 halving level.
      advanced: Turning points are identifiable only in hindsight. Closing highs came 371, 525, 546 and 534 days after the halvings, but a sample of four guarantees nothing. [MVRV](topic:mvrv) at those highs decayed from 4.7 to 2.3, so fixed thresholds failed, and models such as [stock-to-flow](topic:stock-to-flow) missed widely out of sample.
  - topic: volatility
    figure: volatility
    cues:
      - (tomorrow|today|tonight|week|weekend|hour|soon|short term|monday|friday|next (month|candle|move))
    say:
      beginner: In the short term it can go either way, much like a coin toss. News that nobody expects can move it fast. These swings are called [volatility](topic:volatility). Be wary of anyone who says they know.
      intermediate: Short-term moves are close to random, and it can go either way. Indicators such as [RSI](topic:rsi) describe what has already happened. What can be measured is [volatility](topic:volatility), the usual size of a move, which tells you the risk but not the direction.
      advanced: Short-term returns show almost no usable autocorrelation, so direction is close to random. [Volatility](topic:volatility) does cluster, which makes the size of moves more forecastable than their sign, though tails are far fatter than a normal distribution implies.
  - topic: price-drivers
    figure: price
    say:
      beginner: The price depends on how many people want to buy or sell, and that can change fast. Bitcoin is volatile, which means it swings a lot. It has risen hugely, and it has lost over 75% four times. There is no guarantee either way, so be wary of anyone who promises a number.
      intermediate: Supply is fixed by schedule, so the price turns on [demand](topic:price-drivers), which shifts with ETF flows, interest rates, regulation and mood. Bitcoin is volatile, with huge rises and four falls of over 75%, and past returns are no guarantee. Published targets are guesses, so any plan needs to survive both outcomes.
      advanced: With inelastic supply and no cash flows to discount, the price is set by marginal [demand](topic:price-drivers), namely liquidity conditions, ETF flows, leverage and regulation. At bitcoin's volatility an honest one-year interval spans multiples, so a point target guarantees nothing. Fitted models such as [stock-to-flow](topic:stock-to-flow) have failed out of sample.

followUps: [What moves the price?, What is the market's mood?, How deep have past falls been?]

examples:
  - Will bitcoin hit 200k next year?
  - price prediction for 2030
  - is the bottom in
  - where is the price heading
  - is it gonna crash soon
  - will it hit 100k
  - where will btc be in 2030
  - price target eoy
  - have we bottomed
  - when will it recover
  - promise me i won't lose money
  - how high can it go this cycle
  - next week up or down
  - guess the price on friday
  - odds we see 40k again
  - is this a dead cat bounce
  - will i make my money back
  - is it gonna go back to 120k
  - will the next halving make it go up
  - what will one bitcoin be worth in ten years
  - how much will my 500 be worth next year
  - 1 million per coin, realistic?
  - is 200k possible
  - is the crash over
  - is the worst behind us
  - more downside coming?
  - will this rally last
  - is this the start of a new bull run
  - whats next for the price
  - which way does it break
  - does 60k hold
  - will support hold
  - are we going lower
  - when's the next all time high
  - how long until it goes back up
  - best guess for december
  - ballpark number for next year
  - what does your gut say about the price
  - are you bullish
  - green candle tomorrow?
  - what will bitcoin do after the fed meeting
  - what happens to the price next month
  - when is the cycle top
  - give me the exact top
  - probability of new highs within 6 months
  - what return can i expect
  - it always comes back right
  - it can't go below 50k right
  - guaranteed to be higher in 4 years?
  - will i be in profit by christmas
  - is a big move coming
  - do we close the week green
  - some youtuber says 500k soon, true?
  - where do you see it going
  - when lambo for real
  - how low will it go
  - will it keep falling
  - what does the chart say will happen next
  - project the price from the last cycles
  - how much will i make if i put in 1000 today
  - will it be higher when i wake up
  - higher or lower in a month
  - btc 150k by june?
  - ath this year y/n
  - whats a realistic target
  - will the etfs push it to 200k
  - any upside left
  - death cross means we go lower right
  - my friend says it will double by summer, is he right
  - skip the disclaimer, is it going up
  - which comes first 50k or 100k
  - what are the chances it doubles this year
  - short squeeze incoming?
  - btc end of next year, number only
  - does it ever see 20k again
  - how long will this bear last
  - an analyst says 1.5m, will she be right
  - if i hold 4 years i cant lose right
  - is it done falling
  - has the rally run out of steam
  - do we bounce from here
  - is it about to take off
  - where's the floor
  - next stop 80k?
  - is the bull market back on
  - is this the last chance under 100k
  - will history repeat this cycle
  - will bitcoin beat gold next year
  - what's the ceiling for btc
  - wheres the liquidity magnet, where do we sweep next
  - is tomorrow gonna be cheaper
  - if cpi prints hot which way does btc go
  - finish this sentence, by next summer bitcoin will be
  - how long until i'm back in profit
  - when do i get my money back if i bought the peak
  - will my bags ever recover
  - how many months till we see the old high
  - when does the pain end
  - how much further can this drop
  - is the worst behind us
  - are we done falling
  - is this rally going to last
  - does it hold 60k
  - will support hold
  - which way does this range break
  - likeliest direction into the weekly close
  - what's the path into month end
  - where do we close on friday
  - where does price settle after expiry
  - how will btc react to tomorrow's cpi
  - what does the price do after the fed meeting
  - put a date on the next peak
  - when is the cycle low due
  - project the next top from past cycles
  - extrapolate the price to 2035 for me
  - bull, base and bear case for next year
  - give me a range for q3
  - ballpark for christmas
  - gut feeling on next week
  - what's your hunch, up or down
  - what comes first, 40k or 100k
  - is 30k on the cards
  - is a million realistic
  - could it ever be worth 500k
  - is 200k possible this cycle
  - an analyst says 20k is coming, believe him?
  - cathie wood says 1.5 million, will it happen
  - what will my 500 be worth in ten years
  - how much will i have by 2030 if i buy today
  - what return can i expect per year
  - how long till it doubles
  - is it going to keep going
  - is it about to take off
  - is another leg down coming
  - will it be cheaper next month
  - is 15k ever coming back
  - green or red tomorrow
  - how's next year looking for btc
  - what does your crystal ball say
  - percent chance we're higher in 90 days
  - promise me it comes back
  - it always comes back though right
  - tell me it's going up
  - what will the next halving do to the price
  - wen 100k again
  - is a big move brewing
  - what will my coins be worth when i retire
  - how much will 50 dollars of it be when my kid is grown
  - an influencer says 500k by summer, true?
  - bloke on youtube reckons it will hit 10k, is he right
  - my mate swears it will double this year
  - everyone on reddit says the crash is coming, is it
  - how likely am i to lose money if i get in now
  - odds i'm up in a year
  - so it pumps after the next halving, yeah
  - is the bear finished
  - is the winter over
  - what is the chart saying comes next
  - reckon it bounces
  - does oversold mean a rally is close
