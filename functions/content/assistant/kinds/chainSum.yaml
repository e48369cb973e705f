# Sums on Bitcoin's own schedule: blocks as time, coins as a share of the supply, the reward as money.
unless: [(until|left|remaining|so far)]

phrases:
  duration: [how (long|many (minutes|hours|days|weeks|years)), in (minutes|hours|days|weeks|time)]
  share: [(percent|share|fraction|portion) of + (supply|21000000|all bitcoin|all the bitcoin|total)]
  issuance:
    - (how (many|much) (new|) (bitcoin|coin)|total) + (issued|mined|minted|created|subsidy|issuance) + (<number> (block|day|week|month)|(a|per|each|every|one) (week|month))
    - (issuance|subsidy|new supply) (over|across|for|in) <number>
  blockCount: [how many blocks + (in|per|a|every|each|over) (a|one|<number>|) (day|week|month|year)]
  minersShare: [(hash rate|eh|network hash) + (how many (block|bitcoin)|expected|(a|per) day|daily)]
  subsidy: [(subsidy|reward)]
  fromNow: [(more|next|further|another|from now|from today)]
  atAHeight: [(block|height) <number>]
  rewardWorth:
    - (reward|subsidy|issuance|miners (earn|make|get)) + (worth|in (dollars|usd|euros|pounds|money|fiat)|(dollar|usd) value|at spot|at (today|the current|current|this) price)

examples:
  - how long is 1000 blocks
  - what percent of the supply is 1 btc
  - what is the block reward worth in dollars
  - how many coins are mined in 1000 blocks
  - what is the reward 3 halvings from now
  - subsidy at block 1,300,000
  - how many blocks in a week
  - how many blocks a day with 5% of the hash rate
