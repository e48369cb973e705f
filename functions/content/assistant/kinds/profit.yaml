# Profit or loss from an entry price that the question gives.
cues:
  [
    (bought|got in|entry|entered|average|basis|paid|profit|loss|gain|return|roi|am i (up|down)|break even|sold|long|short|in at|purchased|picked up),
  ]

phrases:
  short: [(short|shorted)]
  sale: [(sell|sold|exit)]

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
