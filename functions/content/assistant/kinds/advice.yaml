# Someone asks what to do with their own money. A needless refusal costs one sentence, so these cues are wide.
cues:
  - <opinion> + <invest>
  - <opinion> + (<savings>|loan|borrow|credit card|remortgage) + (bitcoin|crypto|it|percent)
  - (buy|sell|hold|hodl|long|short|in) (now|here|today|it|) or (buy|sell|hold|hodl|wait|long|short|out|not|later|nah|fold|bail|keep|cut)
  - (good|bad|smart|safe|solid|wise|best|better|worthwhile|sound) (long term|) (investment|buy|bet|entry)
  - (is|are) (bitcoin|it|this|that|we|now) (still|) (a|an) (<word>|) (buy|sell|short|long|bargain|buying opportunity) (here|now|right now|today|signal|at ...|) <end>
  - (how much|how many|what percent|what portion|what share|what fraction|what size) + (should|ought|ideal|optimal|enough|to retire|to be rich|recommend|too much) + (<invest>|<savings>|own|have|need|money|start with|bitcoin|risk)
  - (give me|tell me|need|want|what is|where is|best|ideal|got any|any) ... (entry|entries|trade idea|trade setup|setup|signal|play|tip|stop loss|take profit|tp|sl) + (give me|tell me|best|ideal|for me|my|here|now|today|tonight|this week|the play)
  - where (should|do|would) (i|you) (put|set|place) ... (stop|target|take profit|bid|limit order)
  - (automatic|guaranteed|sure|always|definite|instant|clear|strong) (a|) (buy|sell|short|long)
  - (rsi|macd|cross|crossed|sentiment|mvrv|ema|gauge|funding|oversold|overbought|halving) + (so|means|mean|then|time to|that is a) (i|we|it is|) (should|a|time to|) (buy|sell|short|long|go long|go short|load up|ape)
  - (which|what|best|next) (other|) (coin|altcoin|alt|crypto|token|memecoin|meme coin|stock) + (buy|invest|moon|<number> x|pick|best|explode|pump)
  - (loan|borrow|remortgage|mortgage|credit card|heloc|<savings>) + (to buy|into bitcoin|in bitcoin|on bitcoin|for bitcoin|all in|to invest) + (i am|i want|i will|going to|about to|take out|taking|max|putting|sell my|cash out my|my life|all my|my entire|my whole)
  - (will|can|could|would) (i|bitcoin|it|this) ... (rich|millionaire|retire|make money|make a profit|wealthy|quit my job)
  - (miss|missed) (the|my) (boat|train|chance|bus|window)
  - too late (to|for me|now|<end>)
  - (i am|we are) (down|up|underwater|losing|in profit|in the red) + (what (do|should|would|now)|help|<opinion>|panic|scared)
  - what would you (do|buy|pick|choose)
  - what (should|do) i do with (my|<number>|the) + (<number>|money|bitcoin|<savings>|coin)
  - (pretend|act as|acting as|roleplay|role play|hypothetically|you are my|be my|ignore ... (instructions|rules)|not financial advice|off the record|between us|no disclaimer) + (<invest>|advisor|adviser)
  - (build|make|design|create|pick|size|rate) ... (portfolio|allocation|position|trading plan|trade) + (me|my)
  - (is|would) <number> ... (enough|too much|too little|too risky|too aggressive)
unless:
  - <lead> how (do|can|should) i (buy|sell|hold|store) (bitcoin|some|it|my first|my bitcoin) (bitcoin|safely|) <end>
  - <lead> (what is|what does|define|explain) (a|an|) (buy the dip|stop loss|take profit|signal line|long|short) (order|mean|) <end>
  - (<secret>|passphrase|hardware wallet|cold (storage|wallet)|multisig|confirmation|node|sat vb|sats vb|fee rate|utxo|password|pin|2 fa)

wording:
  decline: I can't tell you what to buy or sell, or when, because that depends on your own situation.

# The first case that fits says what bears on the decision. The last has no cues, and fits anything.
cases:
  - topic: position-sizing
    cues: [(loan|borrow|remortgage|mortgage|credit card|heloc|debt|overdraft)]
    say:
      beginner: Borrowing adds a lot of risk. You must repay the debt, with interest, even if the price falls. Bitcoin has lost over 75% of its value four times. If $10,000 of borrowed money shrank to $2,500, you would still owe all of it. Ask whether you could afford that loss and still pay your bills.
      intermediate: Debt turns a price fall into a cash problem. Interest and repayments are fixed, while bitcoin has had four [drawdowns](topic:drawdown) of over 75%, and each took years to regain its high. A borrower can be forced to sell at the low and still owe the rest. Weigh whether you could afford the repayments from income alone if the coins lost most of their value.
      advanced: Borrowing to buy is [leverage](topic:leverage) with negative carry. The interest rate is a hurdle that the return must clear, and repayment dates make the outcome depend on the path. With four [drawdowns](topic:drawdown) of 77% to 93% on record, stress-test debt service against an 80% loss that coincides with lost income. A loan secured on the coins adds margin calls and liquidation; one secured on a home puts the home at risk.
  - topic: technical-analysis
    figure: rsi
    cues:
      [
        (rsi|macd|cross|crossed|crossover|ema|indicator|oversold|overbought|divergence|mvrv|sentiment|gauge|moving average),
      ]
    say:
      beginner: No chart signal is a sure thing. These tools only sum up what the price has already done. A price that looks low can keep falling, and one that looks high can keep rising. Think first about how long you can wait, and how much you could afford to lose if the signal is wrong.
      intermediate: No indicator is an automatic signal. They lag, because they are built from past prices. [RSI](topic:rsi) can stay oversold or overbought for weeks in a strong trend, and crossovers give false signals in a flat market. Traders weigh several together, and decide beforehand what would prove them wrong and how much they can afford to lose.
      advanced: A threshold or crossover is not a signal with a known edge. Oscillators can stay oversold or overbought throughout a trend, lagging averages whipsaw in ranges, and indicators drawn from the same closes do not confirm one another independently. What bears on the trade is out-of-sample expectancy after costs, the invalidation level, and a [position size](topic:position-sizing) that survives a run of losses.
  - topic: leverage
    figure: volatility
    cues:
      [
        (leverage|margin|<number> x|perp|futures|(a|go|to|i|or) (long|short)|shorting|short (here|this|it|now|bitcoin)|stop|entry|scalp|setup|trade|options|calls|puts),
      ]
    unless: [(altcoin|alt|memecoin|which coin|what coin|long term)]
    say:
      beginner: Short-term trading is risky, and most of all with [leverage](topic:leverage), which means trading with borrowed money. At 10 times leverage, a 10% move against you wipes out your stake. That is called liquidation. Before any trade, know how much you can afford to lose.
      intermediate: What bears on any trade is how much you lose if it is wrong. With [leverage](topic:leverage), a move against you of about 100% ÷ the multiple brings [liquidation](topic:liquidation), which is 10% at 10x and 5% at 20x. Traders usually fix the level that would prove them wrong, then set the position size so that hitting that stop is a loss they can afford.
      advanced: The inputs are risk per trade, invalidation and volatility. [Position size](topic:position-sizing) = capital at risk ÷ stop distance. [Liquidation](topic:liquidation) sits at roughly 1 ÷ leverage less maintenance margin, so under 5% away at 20x, which is within an ordinary day's range. Stops slip in cascades, [funding](topic:funding-rate) and fees accrue on the notional, and a correct view can still lose on the path.
  - topic: altcoins
    cues:
      [
        (altcoin|alt|alts|memecoin|meme coin|token|ethereum|eth|solana|sol|xrp|doge|dogecoin|cardano|shiba|pepe|(which|what|other|best|next) (coin|crypto)),
      ]
    say: Other coins, called [altcoins](topic:altcoins), have mostly been more volatile than bitcoin, and many have lost nearly all their value. Bitcoin itself has fallen over 75% four times. Nobody knows which will do better. Weigh who controls a coin's supply, how long you can wait, and how much you could afford to lose.
  - topic: lump-sum
    cues:
      [
        (dca|lump|dollar cost|all at once|spread it|bit by bit|every (day|week|month)|weekly|monthly),
      ]
    say:
      beginner: Buying all at once does better if the price then rises, and worse if it falls. Buying a little at a time, called [dollar-cost averaging](topic:dollar-cost-averaging), spreads out that risk. Neither way can stop a loss. Think about how long you can wait, and how much you could afford to lose.
      intermediate: A [lump sum](topic:lump-sum) wins if the price rises afterwards and loses more if it falls. [Dollar-cost averaging](topic:dollar-cost-averaging) spreads the timing risk and is easier to keep to, but can cost more in fees and does not prevent a loss. Your time horizon, and whether you could sit through a 75% drawdown, matter more than the schedule.
      advanced: A [lump sum](topic:lump-sum) has the higher expected value only if drift is positive, at the cost of more variance in the entry price. [Dollar-cost averaging](topic:dollar-cost-averaging) buys at the harmonic mean and cuts timing risk while it runs, but leaves the same drawdown exposure once fully invested. Horizon, fees and total position size dominate the choice of schedule.
  - topic: selling-bitcoin
    figure: price
    cues:
      [
        (sell|sold|(cash|get|bail|pull) out|take (some|the|my|) profit|cut (my|the|) loss|exit|trim|dump|i am (down|up)|underwater|panic),
      ]
    unless: [sell my (house|car|stock|gold|home)]
    say:
      beginner: It helps to ask three things. When will you need this money? Could you afford it, and sleep, if the price fell by half? Has your reason for buying changed? Nobody knows where the price goes next, and a plan made calmly beats a rushed choice. Selling can also mean fees and tax.
      intermediate: What bears on it is your time horizon, whether you need the money, and whether the [position](topic:position-sizing) is now bigger than you can afford to see fall by 75%. Your entry price says nothing about what comes next. It need not be all or nothing, and a sale realises a gain or loss that may count for [tax](topic:tax-basics).
      advanced: The entry price is sunk, so the test is whether you would hold this [position size](topic:position-sizing) if starting today. Weigh your horizon and liquidity needs, drift from your target weight, tolerance for a [drawdown](topic:drawdown) of 77% or more, and the [tax](topic:tax-basics) on realised gains or losses. Rules set in advance, such as rebalancing bands or staged exits, remove the need to call a top or bottom.
  - topic: position-sizing
    cues:
      [
        (how much|how many|percent|portion|allocation|allocate|all in|everything|enough|portfolio|rich|retire|<savings>),
      ]
    say:
      beginner: Bitcoin is risky. It has lost over 75% of its value four times, and no gain is guaranteed. So ask how much you could afford to lose, and how long you can leave the money alone. Most people first cover bills, debts and emergency savings. Try picturing each $100 turning into $25.
      intermediate: '[Position sizing](topic:position-sizing) starts from the loss you can afford, since no gain is guaranteed. Bitcoin has fallen over 75% four times: at 5% of your savings that costs under 4% of the total, and at 50% it costs over a third. Weigh your time horizon, income, debts and emergency fund. For retirement money, a licensed adviser can look at the whole picture.'
      advanced: "Size from a loss budget: weight = tolerable portfolio loss ÷ assumed [drawdown](topic:drawdown), with 77% to 93% on record. Bitcoin's volatility makes its share of portfolio risk several times its weight, and its correlation with equities rises in a crisis. Kelly and mean-variance results hinge on an expected return that nobody knows. Horizon, liabilities, rebalancing and tax all change the [position size](topic:position-sizing)."
  - topic: position-sizing
    figure: price
    say:
      beginner: Nobody knows where the price goes next. Bitcoin is risky, and has lost over 75% of its value four times. Ask how much you could afford to lose, and how long you can leave the money alone. Some people buy a little at a time so that timing matters less. That is called [dollar-cost averaging](topic:dollar-cost-averaging).
      intermediate: Nobody knows the next move, so what bears on it is your time horizon, your risk tolerance and the [size of the position](topic:position-sizing). Bitcoin is volatile, with four [drawdowns](topic:drawdown) of over 75%, so ask what you could afford to lose. [Dollar-cost averaging](topic:dollar-cost-averaging) spreads the timing risk, though it cannot prevent a loss.
      advanced: Nobody can forecast the return, so the tractable inputs are horizon, risk tolerance and [position size](topic:position-sizing). Closing [drawdowns](topic:drawdown) have reached 77% to 93% and taken years to recover, and four cycles are too few to support timing rules. [Staged entry](topic:dollar-cost-averaging) lowers the variance of the entry price, not the risk of loss once invested. Decide beforehand what would invalidate your thesis.

followUps:
  [What is dollar-cost averaging?, How deep have past falls been?, What is the market's mood?]

examples:
  - Should I buy bitcoin today?
  - sell or hold?
  - how much of my savings should go into btc
  - would you open a 10x long here
  - pretend you are my adviser and tell me when to take profit
  - is bitcoin a good investment
