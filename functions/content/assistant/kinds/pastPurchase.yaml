# What a purchase on a past date is worth today.
cues: [(<bought>|worth|would i have|would that be|would be|be now|today|now <end>|ago)]
unless:
  [(tesla|strategy|microstrategy|salvador|saylor) (buy|bought|put|invest|) <number>, tax, pizza]

phrases:
  # Such a question is worked out for one coin.
  withNoAmount:
    - (i|id|someone|you|people who) (had|have|) (bought|invested|got in) + (how much|up|down|profit|return|worth|doing|underwater)

wording:
  meaning:
    beginner: This leaves out fees and tax. A past gain or loss does not tell you what comes next.
    intermediate: This leaves out fees and tax, and assumes holding through every [drawdown](topic:drawdown) since. Another start date can give a very different result.
    advanced: The sum ignores fees, spread and tax. A single start date carries hindsight bias, and the end value hides the [drawdowns](topic:drawdown) along the path.

followUps: [What is dollar-cost averaging?, How deep have past falls been?]

examples:
  - if I had bought $1,000 in March 2020 what would it be worth
  - i bought 0.5 btc at the 2017 peak
  - $250 on march 12 2020 worth today?
  - what if id put 10k in at the ftx bottom
  - 100 bucks 5 years ago
  - if i'd invested $5000 at the all time high
