# Profit or loss from an entry price that the question gives.
cues:
  - (bought|if i (buy|put|invest) ... ... (goes|hits|reaches|sell|rises|drops|falls)|cost me|got in|entry|entered|average|basis|paid|profit|loss|gain|return|roi|am i (up|down)|break even|sold|long|short|in at|purchased|picked up)
  - (<bought>|got|snagged|stacked|added|filled|loaded) ... at <number>
  - at <number> + (how (bad|am i doing)|underwater|in the (red|green)|damage|up or down)
  - (spent|cost) ... <number> + (per|a|each) (coin|bitcoin) <end>
  - from <number> to <number> + (my|i (have|hold|put in)) <number>
  - <number> (bitcoin|) at <number> + sell ... at <number>
unless: [to the (all time high|record|peak)]

phrases:
  averaging:
    - (what is (my|the)|new|blended) (average|basis|cost basis)
    - (average|basis|break even) (cost|price|entry|) (now|) <end>
  short: [(short|shorted)]
  fromToday: [(buy|put|invest) + (goes to|hits|reaches|(rise|drop|fall) to|sell at) <number>]
  saleFirst: [(sell|sold) ... at <number> ... (bought|paid|entry|average|got in)]
  sale: [(sell|sold|exit|out at|closed at)]

wording:
  open:
    beginner: This leaves out fees and tax. Until you sell, it is only a gain or loss on paper.
    intermediate: That is unrealised [profit or loss](topic:profit-and-loss), before fees and tax. Record the buy in your [portfolio](screen:portfolio) to follow it.
    advanced: '[P/L](topic:profit-and-loss) = size × the price difference, unrealised and before fees, funding and tax.'
  closed: That is before fees and any [tax](topic:tax-basics) on the sale.

followUps: [What is cost basis?, How is my portfolio doing?]

examples:
  - bought 0.3 btc at 42k, how am I doing
  - profit if I buy $1000 at 50000 and sell at 80000
  - i got in at 30k how much am i up
  - bought 0.5 btc at $48,000 profit?
  - avg entry 102k, how far underwater am i
  - put 2000 in at 110k whats it worth now
  - bought at 20k sold at 65k what % gain
  - short 2 btc from 75000 pnl
  - i paid 600 for 0.01 btc am i up
  - if i buy $500 now and it goes to 150k what do i make
