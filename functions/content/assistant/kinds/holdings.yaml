# Someone asks about their own holdings, which only their phone knows.
cues:
  - (how|what) (is|are|much is|much are) my (portfolio|stack|holdings|bitcoin|coin|bag|investment|position|sats) (doing|worth|looking|performing|value|at|up|down|now|today|<end>)
  - (what is|what are|<lead> (show|check|tell me)|you (see|check|show|tell)) (me|) my (total|current|overall|unrealised|realised|wallet|) (portfolio|balance|holdings|profit|loss|gain|return|average|cost basis|break even|stack|net worth)
  - how (much|many) (bitcoin|sats|coin|money|profit|) (do i|have i|did i) (have|own|hold|got|made|make|lost|invested|gained) (so far|now|today|in total|right now|in my (wallet|portfolio)|) <end>
  - (am i|how much am i) (up|down|in profit|in the (red|green|black)|at a loss|making money|losing money|underwater|profitable)
  - <lead> my (portfolio|holdings|balance|stack) (value|) <end>
  - how (is|am i doing (on|with)) my (dca|plan|daily plan)
unless: [<number>, <lead> why]

likelyFrom: 0.6

wording:
  answer: I can't see your holdings, because your [portfolio](screen:portfolio) never leaves your phone. The card below is filled in on the phone, from the trades that you have recorded.
  meaning:
    beginner: Your profit or loss is what your bitcoin is worth now, less what you paid for it.
    intermediate: Unrealised [profit or loss](topic:profit-and-loss) is today's value less the remaining [cost basis](topic:cost-basis), fees included.
    advanced: Unrealised P/L = holdings × price − remaining [cost basis](topic:cost-basis), on the average cost method with fees included. [Realised P/L](topic:profit-and-loss) from sells is kept apart.

followUps: [What is cost basis?, What is the price right now?]

examples:
  - How is my portfolio doing?
  - am i in profit
  - how much btc do i have
  - what's my stack worth
  - show my pnl
  - how much have i made
  - check my balance
  - what's my average buy price
  - have i lost money
  - how many sats do i own
  - what did i pay for my coins
  - when did i last buy
